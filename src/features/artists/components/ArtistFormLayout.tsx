import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SidePanelLayout, useHasTwoColumns } from '@/shared/components/SidePanelLayout';
import { TextButton } from '@/shared/components/TextButton';
import { commonStrings } from '@/shared/strings/common';
import { sizes, spacing } from '@/shared/theme/tokens';
import { navigateBack } from '@/shared/utils/navigation';

import type { ArtistForm } from '../hooks/useArtistForm';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { ArtistFields } from './ArtistFields';
import { AvatarPreview } from './AvatarPreview';

interface ArtistFormLayoutProps {
  title: string;
  form: ArtistForm;
  /** Shown above the form. */
  notice?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** The screen that Add artist and Edit artist share. It closes after a save. */
export function ArtistFormLayout({
  title,
  form,
  notice,
  children,
}: ArtistFormLayoutProps): ReactElement {
  const isWindowWide = useWindowDimensions().width > sizes.maxContentWidth;
  const hasTwoColumns = useHasTwoColumns();
  useDiscardConfirmation(form.hasUnsavedChanges);

  useEffect(() => {
    if (form.isSaved) navigateBack();
  }, [form.isSaved]);

  return (
    <Screen hasBottomInset={false}>
      <NavigationHeader
        title={title}
        leading={<TextButton label={commonStrings.cancel} weight="medium" onPress={navigateBack} />}
        trailing={
          <TextButton
            label={commonStrings.save}
            disabled={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      />
      <SidePanelLayout panel={<AvatarPreview form={form} size={280} />}>
        <ScrollContent contentContainerStyle={isWindowWide && styles.centered}>
          {notice}
          {!hasTwoColumns && (
            <View style={styles.preview}>
              <AvatarPreview form={form} size={isWindowWide ? 176 : 104} />
            </View>
          )}
          <ArtistFields form={form} />
          {children}
        </ScrollContent>
      </SidePanelLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  preview: { alignItems: 'center', marginTop: spacing.md },
});
