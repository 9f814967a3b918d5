import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii } from '@/shared/theme/tokens';

import type { PageSide } from '../utils/bookLayout';

/** The padding that keeps a page's content clear of the binding. */
export const BINDING_MARGIN = 12;

export const PAGE_CORNERS: Record<PageSide, ViewStyle> = {
  left: { borderRadius: 3, borderTopLeftRadius: radii.lg, borderBottomLeftRadius: radii.lg },
  right: { borderRadius: 3, borderTopRightRadius: radii.lg, borderBottomRightRadius: radii.lg },
};

interface PageSurfaceProps {
  side: PageSide;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A blank page that fills its parent and clips `children` to its corners. */
export function PageSurface({ side, style, children }: PageSurfaceProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.page, PAGE_CORNERS[side], style]}>
      <View style={[styles.content, styles[side], PAGE_CORNERS[side]]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  content: { position: 'absolute', inset: -1, overflow: 'hidden' },
  left: { paddingRight: BINDING_MARGIN },
  right: { paddingLeft: BINDING_MARGIN },
}));
