import { useLocales } from 'expo-localization';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Artist } from '@/lib/database/schema/records';
import { Button } from '@/shared/components/Button';
import { albumStrings } from '@/shared/strings/export';
import { spacing } from '@/shared/theme/tokens';

import type { AlbumScope } from '../album/albumQueries';
import { getDefaultPaperFormat } from '../album/paper';
import type { AlbumOptions } from '../album/types';
import { useAlbumPreview } from '../hooks/useExportPreviews';
import { AlbumSummary } from './AlbumSummary';
import { ChipGroup } from './ChipGroup';

interface AlbumFormProps {
  artist: Artist;
  onSubmit: (options: AlbumOptions) => void;
}

export function AlbumForm({ artist, onSubmit }: AlbumFormProps): ReactElement | null {
  const [{ regionCode }] = useLocales();
  const [scope, setScope] = useState<AlbumScope>('all');
  const [paperFormat, setPaperFormat] = useState(getDefaultPaperFormat(regionCode));
  const preview = useAlbumPreview(artist.id, scope);
  const options = { artist, scope, paperFormat };

  if (!preview) return null;

  return (
    <>
      <AlbumSummary options={options} preview={preview} />
      <ChipGroup
        label={albumStrings.scopeLabel}
        options={['all', 'favorites', ...preview.drawnYears]}
        selectedOption={scope}
        formatOption={albumStrings.formatScope}
        onSelect={setScope}
      />
      <ChipGroup
        label={albumStrings.paperLabel}
        options={['a4', 'letter']}
        selectedOption={paperFormat}
        formatOption={(format) => albumStrings.paperNames[format]}
        onSelect={setPaperFormat}
      />
      <Button
        icon={BookOpen}
        label={albumStrings.create}
        disabled={preview.drawingCount === 0}
        onPress={() => onSubmit(options)}
        style={styles.submitButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginTop: spacing.lg },
});
