import type { ReactElement } from 'react';

import { SketchbookScreen } from '@/features/sketchbook';

export default function SketchbookRoute(): ReactElement {
  return <SketchbookScreen />;
}
