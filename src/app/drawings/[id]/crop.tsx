import type { ReactElement } from 'react';

import { CropScreen } from '@/features/editor';

export default function CropRoute(): ReactElement {
  return <CropScreen />;
}
