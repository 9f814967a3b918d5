import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button with the app's pressed and disabled appearance and no other styling. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
