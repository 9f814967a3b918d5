import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { DrawingImage } from '@/features/drawings';
import { AppText } from '@/shared/components/AppText';
import { Spinner } from '@/shared/components/Spinner';
import { Touchable } from '@/shared/components/Touchable';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { captureStrings } from '@/shared/strings/capture';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii } from '@/shared/theme/tokens';

import type { SavedShot } from '../types';
import { DefectBadge } from './DefectBadge';

const THUMBNAIL_BOUNDS = { width: 62, height: 62 };

interface ShotCounterProps {
  keptShots: SavedShot[];
  isSaving: boolean;
  onPress: () => void;
}

/** The last saved shot, with the number of shots that have been committed in this session. */
export function ShotCounter({ keptShots, isSaving, onPress }: ShotCounterProps): ReactElement {
  const styles = useStyles();
  const lastShot = keptShots.at(-1);
  const hasDefect = keptShots.some(({ defect }) => defect !== null);
  const label = captureStrings.formatShotCount(keptShots.length);
  useAnnouncement(lastShot ? label : null);

  return (
    <View style={styles.container}>
      {lastShot && (
        <Touchable
          aria-label={label}
          accessibilityHint={
            hasDefect ? captureStrings.reviewDefectHint : captureStrings.reviewHint
          }
          disabled={isSaving}
          onPress={onPress}
          style={styles.container}
        >
          <Animated.View key={lastShot.id} entering={ZoomIn.duration(200)}>
            <DrawingImage
              drawing={lastShot.drawing}
              resolution="thumbnail"
              bounds={THUMBNAIL_BOUNDS}
              style={styles.thumbnail}
            />
            <View style={styles.badge}>
              <AppText
                variant="caption"
                weight="bold"
                color="textOnHighlight"
                maxFontSizeMultiplier={maxFontScales.bar}
              >
                {keptShots.length}
              </AppText>
            </View>
          </Animated.View>
          {hasDefect && <DefectBadge />}
        </Touchable>
      )}
      {isSaving && <Spinner aria-hidden color="paper" style={styles.spinner} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center' },
  thumbnail: { transform: [{ rotate: '-4deg' }] },
  badge: {
    position: 'absolute',
    top: -9,
    right: -10,
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
  spinner: { position: 'absolute' },
}));
