import { Image } from 'expo-image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { UserFacingError } from '@/shared/errors';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { captureStrings } from '@/shared/strings/capture';
import { premiumStrings } from '@/shared/strings/premium';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

import type { RecoveryAction } from '../hooks/useCaptureSession';
import type { FailedShot } from '../types';
import type { AccessBlocker } from '../utils/getAvailability';

const PHOTO_TO_WINDOW_HEIGHT_RATIO = 0.33;

interface FailedShotStateProps {
  shot: FailedShot;
  /** Set if no photo can be saved without Premium. */
  accessBlocker: AccessBlocker | null;
  pendingRecovery: RecoveryAction | undefined;
  onRecover: (action: RecoveryAction) => void;
}

/** Replaces the camera. It shows the photo, because the next paper may already be on the table. */
export function FailedShotState({
  shot: { photo, error, isRetry },
  accessBlocker,
  pendingRecovery,
  onRecover,
}: FailedShotStateProps): ReactElement {
  const styles = useStyles();
  const photoSize = useWindowDimensions().height * PHOTO_TO_WINDOW_HEIGHT_RATIO;
  const title = isRetry ? captureStrings.repeatedFailureTitle : captureStrings.failureTitle;
  useAnnouncement(pendingRecovery ? null : `${title}. ${captureStrings.keepPaper}`);

  return (
    <View style={styles.container}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.details}
      >
        <View style={styles.banner}>
          <Icon icon={TriangleAlert} size={32} color="textInverse" />
          <AppText role="heading" variant="heading" color="textInverse" isCentered>
            {title}
          </AppText>
          <AppText variant="body" weight="medium" color="textInverse" isCentered>
            {captureStrings.keepPaper}
          </AppText>
        </View>
        <AppText color="textSecondary" isCentered>
          {accessBlocker ? captureStrings.accessFailures[accessBlocker] : getFailureReason(error)}
        </AppText>
        {photo && (
          <Image
            source={{ uri: photo.sourceUri }}
            contentFit="contain"
            cachePolicy="none"
            accessibilityLabel={captureStrings.failedPhoto}
            accessibilityIgnoresInvertColors
            style={{
              width: photoSize,
              height: photoSize,
              alignSelf: 'center',
              transform: [{ rotate: `${photo.rotation}deg` }],
            }}
          />
        )}
      </ScrollView>
      <View style={styles.actions}>
        {(photo || accessBlocker) && (
          <Button
            label={accessBlocker ? premiumStrings.getPremium : captureStrings.retrySave}
            isBusy={pendingRecovery === 'saveAgain'}
            disabled={pendingRecovery === 'captureAgain'}
            onPress={() => onRecover('saveAgain')}
          />
        )}
        {!accessBlocker && (
          <Button
            variant={photo ? 'outlined' : 'filled'}
            label={captureStrings.captureAgain}
            isBusy={pendingRecovery === 'captureAgain'}
            disabled={pendingRecovery === 'saveAgain'}
            onPress={() => onRecover('captureAgain')}
          />
        )}
      </View>
    </View>
  );
}

/** The app's generic error message says that every drawing is safe, which is untrue here. */
function getFailureReason(error: unknown): string {
  return error instanceof UserFacingError ? error.userMessage : captureStrings.unexpectedFailure;
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.lg,
  },
  scrollView: { flexGrow: 0 },
  details: { gap: spacing.md },
  banner: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.destructive,
  },
  actions: { gap: 10 },
}));
