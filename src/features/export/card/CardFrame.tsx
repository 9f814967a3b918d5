import type { ComponentProps, ComponentPropsWithRef, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { CornerSun } from '@/shared/components/CornerSun';
import { lightColors, spacing } from '@/shared/theme/tokens';
import { ColorsContext } from '@/shared/theme/useColors';

/** In points. A capture is 1,080 × 1,350 pixels on a 2x screen. */
export const CARD_SIZE = { width: 540, height: 675 };

const PADDING = spacing.xl;
export const CARD_CONTENT_WIDTH = CARD_SIZE.width - 2 * PADDING;

const SUN_SIZE = 84;

/** The background of an exported picture. It is light in both system appearances. */
export function CardFrame({
  children,
  ...viewProps
}: ComponentPropsWithRef<typeof View>): ReactElement {
  return (
    <View collapsable={false} style={styles.frame} {...viewProps}>
      <ColorsContext value={lightColors}>
        <CornerSun size={SUN_SIZE} />
        {children}
      </ColorsContext>
    </View>
  );
}

/** Text in an exported picture, which ignores Dynamic Type. */
export function CardText(textProps: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} isCentered {...textProps} />;
}

const styles = StyleSheet.create({
  frame: {
    ...CARD_SIZE,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: PADDING,
    backgroundColor: lightColors.background,
  },
});
