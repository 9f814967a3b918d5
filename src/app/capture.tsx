import type { ReactElement } from 'react';

import { CaptureScreen } from '@/features/capture';

export default function CaptureRoute(): ReactElement {
  return <CaptureScreen />;
}
