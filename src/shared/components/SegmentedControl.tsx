import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, radii, shadows, sizes, spacing } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** The label of each value, in display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  labels,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={[styles.track, style]}>
      {(Object.keys(labels) as Value[]).map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        >
          {option === value && <View style={styles.thumb} />}
          <AppText
            weight={option === value ? 'semibold' : 'medium'}
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.bar}
            isCentered
          >
            {labels[option]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.sm + THUMB_INSET,
    backgroundColor: colors.surfaceInset,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', padding: spacing.xs },
  thumb: {
    position: 'absolute',
    inset: THUMB_INSET,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.image,
  },
}));
