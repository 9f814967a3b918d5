import type { ReactElement } from 'react';

import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { TextButton } from '@/shared/components/TextButton';
import { commonStrings } from '@/shared/strings/common';
import { galleryStrings } from '@/shared/strings/gallery';

import type { Selection } from '../hooks/useSelection';
import { HintBar } from './HintBar';

interface SelectionHeaderProps {
  selection: Selection;
}

export function SelectionHeader({ selection }: SelectionHeaderProps): ReactElement {
  const { selectedIds, isAllSelected, toggleAll, exitMode } = selection;

  return (
    <>
      <NavigationHeader
        title={galleryStrings.formatSelectedCount(selectedIds.length)}
        leading={
          <TextButton
            label={isAllSelected ? galleryStrings.deselectAll : galleryStrings.selectAll}
            weight="medium"
            onPress={toggleAll}
          />
        }
        trailing={<TextButton label={commonStrings.done} onPress={exitMode} />}
      />
      <HintBar text={galleryStrings.selectHint} />
    </>
  );
}
