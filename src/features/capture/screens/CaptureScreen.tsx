import type { ReactElement } from 'react';

import { useActiveArtist } from '@/features/artists';
import { Screen } from '@/shared/components/Screen';

import { CaptureContent } from '../components/CaptureContent';

export function CaptureScreen(): ReactElement {
  const artist = useActiveArtist();

  return <Screen appearance="viewer">{artist && <CaptureContent artist={artist} />}</Screen>;
}
