import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { captureStrings } from '@/shared/strings/capture';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

import { type CaptureStatus, isDefectiveShot } from '../utils/autoCapture';

/** `ShotCounter` announces each save, and announcing these statuses would interrupt it. */
const SILENT_STATUSES: CaptureStatus[] = ['searching', 'exposing', 'saving', 'saved'];
const ACTION_INSET = 6;

export interface HintAction {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

interface StatusHintProps {
  status: CaptureStatus;
  action: HintAction | null;
}

export function StatusHint({ status, action }: StatusHintProps): ReactElement {
  const styles = useStyles();
  const { title, detail }: { title: string; detail?: string } = captureStrings.hints[status];
  const isActionBelow = action !== null && detail !== undefined;
  const isActionBeside = action !== null && detail === undefined;
  useAnnouncement(SILENT_STATUSES.includes(status) ? null : `${title}. ${detail ?? ''}`);

  return (
    <View
      style={[
        styles.bar,
        isActionBeside && styles.barWithAction,
        isActionBelow && styles.verticalBar,
      ]}
    >
      {status === 'saved' && <Icon icon={CircleCheck} size={20} color="highlight" />}
      {isDefectiveShot(status) && <Icon icon={TriangleAlert} size={20} color="highlight" />}
      <View style={[styles.text, isActionBeside && styles.textWithAction]}>
        <AppText
          weight="semibold"
          isCentered={!isActionBeside}
          maxFontSizeMultiplier={maxFontScales.bar}
        >
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText
            variant="caption"
            isCentered={!isActionBeside}
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Icon icon={action.icon} size={sizes.smallIcon} color="textOnHighlight" />
          <AppText
            weight="semibold"
            color="textOnHighlight"
            maxFontSizeMultiplier={maxFontScales.bar}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: ACTION_INSET,
    borderRadius: sizes.touchTarget / 2 + ACTION_INSET,
    backgroundColor: colors.background,
  },
  barWithAction: { width: '100%', paddingRight: ACTION_INSET },
  verticalBar: { flexDirection: 'column', paddingVertical: spacing.sm },
  text: { flexShrink: 1 },
  textWithAction: { flexGrow: 1 },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
}));
