import type { ReactElement } from 'react';

import { artistStrings } from '@/shared/strings/artists';

import { ArtistFormLayout } from '../components/ArtistFormLayout';
import { useArtistForm } from '../hooks/useArtistForm';

export function NewArtistScreen(): ReactElement {
  const form = useArtistForm();
  return <ArtistFormLayout title={artistStrings.addArtist} form={form} />;
}
