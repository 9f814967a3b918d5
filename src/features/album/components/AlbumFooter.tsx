import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccess } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { presentErrorWithRetry } from '@/shared/feedback/presentError';
import { albumStrings } from '@/shared/strings/album';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { maxFontScales, spacing } from '@/shared/theme/tokens';

import { shareAlbum } from '../services/shareAlbum';
import type { Album, AlbumLayout, AlbumPurpose } from '../types';
import { MAX_DRAWING_COUNT } from '../utils/formats';
import { estimateMegabytes } from '../utils/resolution';

interface AlbumFooterProps {
  album: Album;
  layout: AlbumLayout;
  selectedCount: number;
  onEditDrawings: () => void;
}

export function AlbumFooter({
  album,
  layout,
  selectedCount,
  onEditDrawings,
}: AlbumFooterProps): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const isLocked = useAccess()?.isPremium === false;
  const summary = formatSummary(layout, album.purpose);
  const hasTooManyDrawings = selectedCount > MAX_DRAWING_COUNT;
  const creation = useMutation({
    mutationFn: () => shareAlbum(services, album),
    onError: (error): void => presentErrorWithRetry(error, () => creation.mutate()),
  });

  return (
    <View style={styles.footer}>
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
  );
}

function formatSummary(layout: AlbumLayout, purpose: AlbumPurpose): string {
  const megabytes = estimateMegabytes(layout, purpose);
  return purpose === 'printShop'
    ? albumStrings.formatTwoFiles(megabytes)
    : albumStrings.formatOneFile(megabytes);
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
}));
