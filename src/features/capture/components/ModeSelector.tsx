import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/lib/services/context';
import { TextButton } from '@/shared/components/TextButton';
import { captureStrings } from '@/shared/strings/capture';
import { spacing } from '@/shared/theme/tokens';

import type { CaptureMode } from '../types';

const MODES: CaptureMode[] = ['auto', 'manual'];

interface ModeSelectorProps {
  mode: CaptureMode;
  onChange: (mode: CaptureMode) => void;
}

export function ModeSelector({ mode, onChange }: ModeSelectorProps): ReactElement {
  const { system } = useServices();

  function selectMode(option: CaptureMode): void {
    system.playHaptic('selection');
    onChange(option);
  }

  return (
    <View role="radiogroup" aria-label={captureStrings.modeGroup} style={styles.group}>
      {MODES.map((option) => (
        <TextButton
          key={option}
          role="radio"
          aria-checked={option === mode}
          label={captureStrings.modes[option]}
          color={option === mode ? 'highlight' : 'textSecondary'}
          weight={option === mode ? 'semibold' : 'medium'}
          onPress={() => selectMode(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
});
