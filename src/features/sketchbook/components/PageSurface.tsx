import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii } from '@/shared/theme/tokens';

export const PAGE_CORNERS = {
  borderTopLeftRadius: 3,
  borderBottomLeftRadius: 3,
  borderTopRightRadius: radii.lg,
  borderBottomRightRadius: radii.lg,
};

interface PageSurfaceProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A blank page that fills its parent and clips `children` to its corners. */
export function PageSurface({ style, children }: PageSurfaceProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.page, style]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    ...PAGE_CORNERS,
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  content: { ...PAGE_CORNERS, position: 'absolute', inset: -1, overflow: 'hidden' },
}));
