import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Mic from 'lucide-react-native/icons/mic';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { paywallStrings } from '@/shared/strings/premium';
import { sizes, spacing } from '@/shared/theme/tokens';

/** Below this window height, the row gap shrinks so that the products fit without scrolling. */
const MIN_REGULAR_WINDOW_HEIGHT = 800;

const BENEFITS = [
  { icon: InfinityIcon, label: paywallStrings.benefits.drawings },
  { icon: Users, label: paywallStrings.benefits.artists },
  { icon: Mic, label: paywallStrings.benefits.voiceNotes },
  { icon: Cloud, label: paywallStrings.benefits.sync },
  { icon: BookOpen, label: paywallStrings.benefits.albums },
];

export function BenefitList(): ReactElement {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;

  return (
    <View style={isCompact ? styles.compactList : styles.regularList}>
      {BENEFITS.map(({ icon, label }) => (
        <View key={label} style={styles.row}>
          <Icon icon={icon} size={sizes.smallIcon} />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  regularList: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: 12 },
  compactList: { gap: 2, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flexShrink: 1 },
});
