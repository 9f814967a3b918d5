import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAccess } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { presentErrorWithRetry } from '@/shared/feedback/presentError';
import { albumStrings } from '@/shared/strings/album';
import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';

import { AlbumForm, type AlbumFormProps } from '../components/AlbumForm';
import { SpreadPager } from '../components/SpreadPager';
import { layOutAlbum } from '../layout/layOutAlbum';
import { shareAlbum } from '../services/shareAlbum';
import type { AlbumLayout, AlbumPurpose } from '../types';
import { MAX_DRAWING_COUNT } from '../utils/formats';
import { estimateMegabytes } from '../utils/resolution';

/** The fraction of the window's height that a spread can take. */
const MAX_SPREAD_HEIGHT_RATIO = 0.3;

export function AlbumOverview(formProps: AlbumFormProps): ReactElement {
  const { album, selection, onEditDrawings } = formProps;
  const services = useServices();
  const isLocked = useAccess()?.isPremium === false;
  const windowHeight = useWindowDimensions().height;
  const layout = layOutAlbum(album);
  const summary = formatSummary(layout, album.purpose);
  const hasTooManyDrawings = selection.ids.length > MAX_DRAWING_COUNT;
  const creation = useMutation({
    mutationFn: () => shareAlbum(services, album),
    onError: (error): void => presentErrorWithRetry(error, () => creation.mutate()),
  });

  return (
    <Screen>
      <NavigationHeader title={albumStrings.title} />
      <ScrollView>
        <SpreadPager layout={layout} maxHeight={windowHeight * MAX_SPREAD_HEIGHT_RATIO} />
        <View style={styles.column}>
          <AlbumForm {...formProps} />
        </View>
      </ScrollView>
      <View style={[styles.column, styles.footer]}>
        {hasTooManyDrawings ? (
          <Notice
            message={albumStrings.formatTooMany(MAX_DRAWING_COUNT)}
            actionLabel={albumStrings.chooseFewer}
            onPress={onEditDrawings}
          />
        ) : (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.bar}
            isCentered
          >
            {isLocked ? albumStrings.formatWithPremium(summary) : summary}
          </AppText>
        )}
        <Button
          label={albumStrings.create}
          disabled={hasTooManyDrawings}
          isBusy={creation.isPending}
          onPress={() => creation.mutate()}
        />
      </View>
    </Screen>
  );
}

function formatSummary(layout: AlbumLayout, purpose: AlbumPurpose): string {
  const megabytes = estimateMegabytes(layout, purpose);
  return purpose === 'printShop'
    ? albumStrings.formatTwoFiles(megabytes)
    : albumStrings.formatOneFile(megabytes);
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
