import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Drawing } from '@/lib/database/schema/records';
import { CornerSun } from '@/shared/components/CornerSun';
import { IconButton } from '@/shared/components/IconButton';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { useHasTwoColumns, useIsWindowWide } from '@/shared/hooks/windowSize';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { spacing } from '@/shared/theme/tokens';
import { navigateBack } from '@/shared/utils/navigation';

import { DrawingFan } from './DrawingFan';

const MIN_CONTENT_HEIGHT = 96;

interface PaywallHeaderProps {
  drawings: Drawing[];
}

/** Takes the space that the offer leaves, and extends its background to the window's edges. */
export function PaywallHeader({ drawings }: PaywallHeaderProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isWindowWide = useIsWindowWide();
  const hasTwoColumns = useHasTwoColumns();
  const [fanBounds, handleFanLayout] = useLayoutSize();

  return (
    <View
      style={[
        styles.header,
        { marginTop: -top, paddingTop: top, flexBasis: top + MIN_CONTENT_HEIGHT },
        isWindowWide && styles.wideHeader,
        hasTwoColumns && { marginBottom: -bottom, paddingBottom: bottom },
      ]}
    >
      {drawings.length > 0 && <CornerSun size={76} />}
      <View style={styles.content}>
        <IconButton
          icon={X}
          label={commonStrings.close}
          onPress={navigateBack}
          style={styles.closeButton}
        />
        <View onLayout={handleFanLayout} style={[styles.fan, isWindowWide && styles.wideFan]}>
          {fanBounds && <DrawingFan drawings={drawings} bounds={fanBounds} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexGrow: 1, backgroundColor: colors.surfaceInset },
  wideHeader: { marginBottom: spacing.md },
  content: { flex: 1, isolation: 'isolate' },
  fan: { position: 'absolute', inset: spacing.md, alignItems: 'center', justifyContent: 'center' },
  wideFan: { inset: spacing.xl },
  closeButton: { position: 'absolute', top: 0, left: spacing.sm, zIndex: 1 },
}));
