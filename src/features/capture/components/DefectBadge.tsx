import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

/** Marks a blurred or covered shot, in the bottom left corner of its parent. */
export function DefectBadge(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.badge}>
      <Icon icon={TriangleAlert} size={14} color="textInverse" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.destructive,
  },
}));
