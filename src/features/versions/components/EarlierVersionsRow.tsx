import { type ReactElement, useState } from 'react';

import type { Drawing } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListItem } from '@/shared/components/ListItem';
import { versionStrings } from '@/shared/strings/versions';

import { useEarlierVersions } from '../hooks/useEarlierVersions';
import { VersionList } from './VersionList';

interface EarlierVersionsRowProps {
  drawing: Drawing;
}

/** The row that opens the drawing's earlier versions. It is absent while there are none. */
export function EarlierVersionsRow({ drawing }: EarlierVersionsRowProps): ReactElement {
  const versions = useEarlierVersions(drawing.id) ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && versions.length === 0) setIsSheetOpen(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <>
      {versions.length > 0 && (
        <ListItem
          title={versionStrings.title}
          trailing={<AppText color="textSecondary">{versions.length.toLocaleString()}</AppText>}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <BottomSheet isOpen={isSheetOpen} title={versionStrings.title} onDismiss={closeSheet}>
        <VersionList versions={versions} onReverted={closeSheet} />
      </BottomSheet>
    </>
  );
}
