import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { renderLightPreviews } from '@/features/drawings';
import type { LightMode } from '@/features/scanner';
import type { Drawing } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { getUserMessage } from '@/shared/errors';
import { lightStrings } from '@/shared/strings/lighting';
import { maxFontScales, spacing } from '@/shared/theme/tokens';

import { lightingQueryKeys } from '../queryKeys';
import { LightPreview } from './LightPreview';

interface LightFormProps {
  drawing: Drawing;
  initialMode: LightMode;
  formatSubmitLabel: (modeLabel: string) => string;
  isSubmitting?: boolean;
  onSubmit: (lightMode: LightMode) => void;
}

/** Previews `drawing` in each light mode. It changes nothing by itself. */
export function LightForm({
  drawing,
  initialMode,
  formatSubmitLabel,
  isSubmitting = false,
  onSubmit,
}: LightFormProps): ReactElement {
  const services = useServices();
  const [lightMode, setLightMode] = useState(initialMode);
  const {
    data: previews,
    error,
    isPending,
  } = useQuery({
    queryKey: lightingQueryKeys.previews(drawing),
    queryFn: () => renderLightPreviews(services, drawing.id),
    // The next drawing's previews replace these files.
    gcTime: 0,
  });

  function selectMode(selectedMode: LightMode): void {
    if (!isSubmitting) setLightMode(selectedMode);
  }

  return (
    <View style={styles.form}>
      <LightPreview
        drawing={drawing}
        lightMode={lightMode}
        previews={previews}
        isLoading={isPending}
      />
      <SegmentedControl
        labels={lightStrings.modeLabels}
        value={lightMode}
        onChange={selectMode}
        style={styles.modes}
      />
      <AppText
        color={error ? 'destructive' : 'textSecondary'}
        isCentered
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {error ? getUserMessage(error) : lightStrings.modeHints[lightMode]}
      </AppText>
      <Button
        label={formatSubmitLabel(lightStrings.modeLabels[lightMode])}
        isBusy={isSubmitting}
        onPress={() => onSubmit(lightMode)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingTop: spacing.sm },
  modes: { marginTop: spacing.xs },
});
