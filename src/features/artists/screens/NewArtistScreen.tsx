import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';
import { artistStrings } from '@/shared/strings/artists';

import { ArtistFormLayout } from '../components/ArtistFormLayout';
import { useArtistForm } from '../hooks/useArtistForm';
import { useArtists } from '../hooks/useArtists';

export function NewArtistScreen(): ReactElement {
  const usedAvatarRefs = useArtists()?.map(({ avatarRef }) => avatarRef);
  return usedAvatarRefs ? <NewArtistForm usedAvatarRefs={usedAvatarRefs} /> : <Screen />;
}

interface NewArtistFormProps {
  usedAvatarRefs: string[];
}

function NewArtistForm({ usedAvatarRefs }: NewArtistFormProps): ReactElement {
  const form = useArtistForm({ usedAvatarRefs });
  return <ArtistFormLayout title={artistStrings.addArtist} form={form} />;
}
