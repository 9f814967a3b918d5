import { useLocalSearchParams } from 'expo-router';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { AccessNotice, useIsArtistReadOnly } from '@/features/premium';
import type { Artist } from '@/lib/database/schema/records';
import { Screen } from '@/shared/components/Screen';
import { artistStrings } from '@/shared/strings/artists';
import { spacing } from '@/shared/theme/tokens';
import { navigateBack } from '@/shared/utils/navigation';

import { ArtistFormLayout } from '../components/ArtistFormLayout';
import { DeleteArtistRow } from '../components/DeleteArtistRow';
import { useArtistForm } from '../hooks/useArtistForm';
import { useArtist } from '../hooks/useArtists';

interface EditArtistScreenProps {
  /** The route supplies this row, because merging depends on features above this one. */
  MergeRow: ComponentType<{ artist: Artist }>;
}

/** Closes when the artist is deleted or merged, on this device or by a sync. */
export function EditArtistScreen({ MergeRow }: EditArtistScreenProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const artist = useArtist(id);
  const isMissing = artist === null || artist?.deleted === true;

  useEffect(() => {
    if (isMissing) navigateBack();
  }, [isMissing]);

  return artist && !isMissing ? <EditArtistForm artist={artist} MergeRow={MergeRow} /> : <Screen />;
}

interface EditArtistFormProps extends EditArtistScreenProps {
  artist: Artist;
}

function EditArtistForm({ artist, MergeRow }: EditArtistFormProps): ReactElement {
  const form = useArtistForm({ artist });
  const isReadOnly = useIsArtistReadOnly(artist.id);

  return (
    <ArtistFormLayout
      title={artistStrings.editArtist}
      form={form}
      notice={isReadOnly && <AccessNotice artistId={artist.id} style={styles.notice} />}
    >
      <MergeRow artist={artist} />
      <DeleteArtistRow artist={artist} />
    </ArtistFormLayout>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.md },
});
