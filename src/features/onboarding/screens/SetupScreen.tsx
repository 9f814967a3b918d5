import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArtistFields, useArtistForm } from '@/features/artists';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { Illustration } from '@/shared/components/Illustration';
import { PictureLayout } from '@/shared/components/PictureLayout';
import { Screen } from '@/shared/components/Screen';
import { ToastSlot } from '@/shared/feedback/ToastSlot';
import { artistStrings } from '@/shared/strings/artists';
import { spacing } from '@/shared/theme/tokens';

import { ExistingSketchbookButton } from '../existing-sketchbook/ExistingSketchbookButton';

export function SetupScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const form = useArtistForm();

  return (
    <Screen>
      <PictureLayout hasSun renderPicture={(bounds) => <Illustration bounds={bounds} />}>
        <AppText variant="title" weight="light" style={styles.tagline}>
          {artistStrings.setupTagline}
        </AppText>
        <AppText role="heading" variant="title">
          {artistStrings.setupQuestion}
        </AppText>
        <ArtistFields form={form} />
        <View style={styles.privacyNote}>
          <Icon icon={Lock} size={14} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
            {artistStrings.setupPrivacy}
          </AppText>
        </View>
        <Button
          label={artistStrings.formatStartLabel(form.profile.name.trim())}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <ExistingSketchbookButton />
      </PictureLayout>
      {/* Over the illustration, because a row would push the Start button off a small phone. */}
      <ToastSlot style={[styles.toast, { top: insets.top }]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tagline: { marginTop: spacing.md },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginBottom: 10,
  },
  privacyText: { flexShrink: 1 },
  toast: { position: 'absolute', left: 0, right: 0 },
});
