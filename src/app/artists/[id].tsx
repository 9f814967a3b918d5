import type { ReactElement } from 'react';

import { EditArtistScreen } from '@/features/artists';

export default function EditArtistRoute(): ReactElement {
  return <EditArtistScreen />;
}
