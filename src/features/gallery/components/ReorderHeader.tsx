import type { ReactElement } from 'react';

import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { TextButton } from '@/shared/components/TextButton';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';

import type { Reorder } from '../hooks/useReorder';
import { HintBar } from './HintBar';

interface ReorderHeaderProps {
  reorder: Reorder;
}

export function ReorderHeader({ reorder }: ReorderHeaderProps): ReactElement {
  const isBusy = reorder.isSaving || reorder.draggedId !== null;

  return (
    <>
      <NavigationHeader
        title={galleryStrings.reorderTitle}
        leading={
          <TextButton
            label={commonStrings.cancel}
            weight="medium"
            disabled={isBusy}
            onPress={reorder.discardMoves}
          />
        }
        trailing={
          <TextButton label={commonStrings.done} disabled={isBusy} onPress={reorder.saveOrder} />
        }
      />
      <HintBar text={galleryStrings.reorderHint} />
    </>
  );
}
