import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import type { Artist } from '@/lib/database/schema/records';
import { Screen } from '@/shared/components/Screen';
import { artistStrings } from '@/shared/strings/artists';
import { navigateBack } from '@/shared/utils/navigation';

import { ArtistFormLayout } from '../components/ArtistFormLayout';
import { DeleteArtistRow } from '../components/DeleteArtistRow';
import { useArtistForm } from '../hooks/useArtistForm';
import { useArtist } from '../hooks/useArtists';

/** Closes when the artist is deleted, on this device or by a sync. */
export function EditArtistScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const artist = useArtist(id);
  const isMissing = artist === null || artist?.deleted === true;

  useEffect(() => {
    if (isMissing) navigateBack();
  }, [isMissing]);

  return artist && !isMissing ? <EditArtistForm artist={artist} /> : <Screen />;
}

interface EditArtistFormProps {
  artist: Artist;
}

function EditArtistForm({ artist }: EditArtistFormProps): ReactElement {
  const form = useArtistForm({ artist });

  return (
    <ArtistFormLayout title={artistStrings.editArtist} form={form}>
      <DeleteArtistRow artist={artist} />
    </ArtistFormLayout>
  );
}
