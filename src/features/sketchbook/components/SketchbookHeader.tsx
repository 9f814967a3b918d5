import Camera from 'lucide-react-native/icons/camera';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/features/artists';
import type { Artist } from '@/lib/database/schema/records';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Touchable } from '@/shared/components/Touchable';
import { sketchbookStrings } from '@/shared/strings/sketchbook';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

import { SketchbookMenu } from './SketchbookMenu';

interface SketchbookHeaderProps {
  artist: Artist;
  onOpenSwitcher: () => void;
  onOpenGallery: () => void;
  onCapture: () => void;
  onImport: () => void;
  onExport: () => void;
}

export function SketchbookHeader({
  artist,
  onOpenSwitcher,
  onOpenGallery,
  onCapture,
  onImport,
  onExport,
}: SketchbookHeaderProps): ReactElement {
  const styles = useStyles();

  return (
    <View testID="sketchbook-header" style={styles.header}>
      <Touchable
        aria-label={sketchbookStrings.formatSwitcherLabel(artist.name)}
        onPress={onOpenSwitcher}
        style={[styles.button, styles.artistButton]}
      >
        <Avatar artist={artist} size={36} />
        <AppText
          variant="body"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.bar}
          style={styles.name}
        >
          {artist.name}
        </AppText>
        <Icon icon={ChevronDown} size={sizes.smallIcon} />
      </Touchable>
      <Touchable onPress={onOpenGallery} style={[styles.button, styles.allButton]}>
        <Icon icon={LayoutGrid} size={sizes.smallIcon} />
        <AppText weight="semibold" maxFontSizeMultiplier={maxFontScales.bar}>
          {sketchbookStrings.all}
        </AppText>
      </Touchable>
      <IconButton
        variant="filled"
        icon={Camera}
        label={sketchbookStrings.capture}
        onPress={onCapture}
      />
      <SketchbookMenu artistName={artist.name} onImport={onImport} onExport={onExport} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
  },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surface,
  },
  artistButton: { flexShrink: 1, paddingLeft: 5, paddingRight: 10, borderRadius: radii.md },
  name: { flexShrink: 1 },
  allButton: { marginLeft: 'auto', paddingHorizontal: 14, borderRadius: radii.full },
}));
