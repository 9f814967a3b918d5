import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListItem } from '@/shared/components/ListItem';
import { commonStrings } from '@/shared/strings/common';
import { exportStrings } from '@/shared/strings/export';
import { settingsStrings } from '@/shared/strings/settings';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';

interface MenuSheetProps {
  isOpen: boolean;
  artistName: string;
  onImport: () => void;
  onExport: () => void;
  /** Called before an item's action, and when the user dismisses the sheet. */
  onClose: () => void;
}

export function MenuSheet({
  isOpen,
  artistName,
  onImport,
  onExport,
  onClose,
}: MenuSheetProps): ReactElement {
  function selectItem(runAction: () => void): void {
    onClose();
    runAction();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={sketchbookStrings.formatMenuTitle(artistName)}
      onDismiss={onClose}
    >
      <ListItem icon={Images} title={commonStrings.import} onPress={() => selectItem(onImport)} />
      <ListItem
        icon={ChartColumn}
        title={yearInReviewStrings.title}
        hasChevron
        onPress={() => selectItem(() => router.navigate('/year-in-review'))}
      />
      <ListItem icon={Share} title={exportStrings.title} onPress={() => selectItem(onExport)} />
      <ListItem
        icon={Settings}
        title={settingsStrings.title}
        hasChevron
        hasSeparator={false}
        onPress={() => selectItem(() => router.navigate('/settings'))}
      />
    </BottomSheet>
  );
}
