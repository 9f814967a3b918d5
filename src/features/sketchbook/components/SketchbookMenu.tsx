import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { IconButton } from '@/shared/components/IconButton';
import { Menu, type MenuItem } from '@/shared/components/Menu';
import { commonStrings } from '@/shared/strings/common';
import { exportStrings } from '@/shared/strings/export';
import { settingsStrings } from '@/shared/strings/settings';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';

interface SketchbookMenuProps {
  artistName: string;
  onImport: () => void;
  onExport: () => void;
}

export function SketchbookMenu({
  artistName,
  onImport,
  onExport,
}: SketchbookMenuProps): ReactElement {
  const items: MenuItem[] = [
    { icon: Images, title: commonStrings.import, onPress: onImport },
    {
      icon: ChartColumn,
      title: yearInReviewStrings.title,
      hasChevron: true,
      onPress: () => router.navigate('/year-in-review'),
    },
    { icon: Share, title: exportStrings.title, onPress: onExport },
    {
      icon: Settings,
      title: settingsStrings.title,
      hasChevron: true,
      onPress: () => router.navigate('/settings'),
    },
  ];

  return (
    <Menu
      title={sketchbookStrings.formatTitle(artistName)}
      items={items}
      renderButton={(openMenu) => (
        <IconButton
          variant="surface"
          icon={Ellipsis}
          label={sketchbookStrings.menu}
          onPress={openMenu}
        />
      )}
    />
  );
}
