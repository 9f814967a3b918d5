import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { ListSection } from '@/shared/components/ListSection';
import { Touchable } from '@/shared/components/Touchable';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/shared/theme/tokens';

interface ChipGroupProps<Option> {
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  formatOption: (option: Option) => string;
  onSelect: (option: Option) => void;
}

export function ChipGroup<Option extends string | number>({
  label,
  options,
  selectedOption,
  formatOption,
  onSelect,
}: ChipGroupProps<Option>): ReactElement {
  const styles = useStyles();
  const { system } = useServices();

  function handlePress(option: Option): void {
    system.playHaptic('selection');
    onSelect(option);
  }

  return (
    <ListSection title={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option === selectedOption;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => handlePress(option)}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              <AppText weight="semibold" color={isSelected ? 'textInverse' : 'textPrimary'}>
                {formatOption(option)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ListSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  chip: {
    minWidth: 56,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInset,
  },
  selectedChip: { backgroundColor: colors.textPrimary },
}));
