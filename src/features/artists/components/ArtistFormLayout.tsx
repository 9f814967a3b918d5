import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { PictureLayout } from '@/shared/components/PictureLayout';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';
import { navigateBack } from '@/shared/utils/navigation';

import type { ArtistForm } from '../hooks/useArtistForm';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { ArtistFields } from './ArtistFields';
import { AvatarPreview } from './AvatarPreview';

const MAX_AVATAR_SIZE = 300;

interface ArtistFormLayoutProps {
  title: string;
  form: ArtistForm;
  /** Shown above the fields. */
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
      <PictureLayout
        hasSun
        heightFractions={{ narrow: 0.16, wide: 0.48 }}
        renderPicture={({ width, height }) => (
          <AvatarPreview form={form} size={Math.min(width, height, MAX_AVATAR_SIZE)} />
        )}
      >
        {notice}
        <ArtistFields form={form} />
        <View style={styles.footer}>{children}</View>
      </PictureLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
});
