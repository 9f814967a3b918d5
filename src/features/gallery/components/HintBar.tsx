import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { maxFontScales, sizes } from '@/shared/theme/tokens';

/** Every bar above the grid has this height, so a change of mode never moves the grid. */
export const BAR_HEIGHT = 48;

interface HintBarProps {
  text: string;
}

export function HintBar({ text }: HintBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, justifyContent: 'center', paddingHorizontal: sizes.screenMargin },
});
