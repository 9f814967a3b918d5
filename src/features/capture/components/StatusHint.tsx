import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { captureStrings } from '@/shared/strings/capture';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

import type { CaptureStatus } from '../utils/autoCapture';

/** `ShotCounter` announces each save. Announcing the other statuses would interrupt it. */
const ANNOUNCED_STATUSES: CaptureStatus[] = ['holding', 'noPaper', 'noFrames'];

interface StatusHintProps {
  status: CaptureStatus;
}

export function StatusHint({ status }: StatusHintProps): ReactElement {
  const styles = useStyles();
  const hint = captureStrings.hints[status];
  useAnnouncement(ANNOUNCED_STATUSES.includes(status) ? hint : null);

  return (
    <View style={styles.pill}>
      {status === 'saved' && <Icon icon={Check} size={sizes.smallIcon} color="highlight" />}
      <AppText
        weight="semibold"
        isCentered
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.text}
      >
        {hint}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.lg,
    backgroundColor: colors.background,
    opacity: 0.92,
  },
  text: { flexShrink: 1 },
}));
