import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { premiumStrings } from '@/shared/strings/premium';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, sizes, spacing } from '@/shared/theme/tokens';

import { useAccess, usePremiumStatus } from '../hooks/useAccess';
import { openStorePage } from '../services/links';
import { requestPremium } from '../services/paywall';
import { getAccessNotice } from '../utils/getAccessNotice';

interface AccessNoticeProps {
  artistId: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows the last free pages, a failed payment, or why the artist is read-only. */
export function AccessNotice({ artistId, style }: AccessNoticeProps): ReactElement | null {
  const styles = useStyles();
  const { system } = useServices();
  const access = useAccess();
  const status = usePremiumStatus();
  const notice = access && status && getAccessNotice(access, status, artistId);
  const hasPaymentFailed = status?.renewal === 'paymentFailed';

  if (!notice) return null;

  return (
    <View style={style}>
      <Touchable
        onPress={() =>
          hasPaymentFailed ? openStorePage(system, 'paymentMethods') : requestPremium(notice.reason)
        }
        style={styles.notice}
      >
        <View style={styles.message}>
          <AppText variant="caption" maxFontSizeMultiplier={maxFontScales.bar}>
            {notice.message}
          </AppText>
          {notice.detail !== undefined && (
            <AppText variant="caption" maxFontSizeMultiplier={maxFontScales.bar}>
              {notice.detail}
            </AppText>
          )}
        </View>
        <AppText variant="caption" weight="semibold" maxFontSizeMultiplier={maxFontScales.bar}>
          {hasPaymentFailed ? premiumStrings.updatePayment : premiumStrings.getPremium}
        </AppText>
        <Icon icon={ChevronRight} size={16} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.md,
    paddingRight: 12,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceInset,
  },
  message: { flex: 1, marginRight: spacing.sm },
}));
