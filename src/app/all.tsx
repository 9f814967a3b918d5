import type { ReactElement } from 'react';

import { GalleryScreen } from '@/features/gallery';

export default function GalleryRoute(): ReactElement {
  return <GalleryScreen />;
}
