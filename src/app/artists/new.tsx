import type { ReactElement } from 'react';

import { NewArtistScreen } from '@/features/artists';

export default function NewArtistRoute(): ReactElement {
  return <NewArtistScreen />;
}
