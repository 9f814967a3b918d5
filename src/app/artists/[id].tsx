import type { ReactElement } from 'react';

import { EditArtistScreen } from '@/features/artists';
import { MergeSketchbookRow } from '@/features/sketchbook-merge';

export default function EditArtistRoute(): ReactElement {
  return <EditArtistScreen MergeRow={MergeSketchbookRow} />;
}
