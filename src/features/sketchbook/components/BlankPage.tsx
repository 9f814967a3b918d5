import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';
import { CornerSun } from '@/shared/components/CornerSun';
import { EmptyState } from '@/shared/components/EmptyState';
import { useHasLargeText } from '@/shared/hooks/accessibility';
import { commonStrings } from '@/shared/strings/common';
import { sketchbookStrings } from '@/shared/strings/sketchbook';

const SUN_TO_PAGE_HEIGHT_RATIO = 0.22;

interface BlankPageProps {
  title: string;
  artistName: string;
  height: number;
  onCapture: () => void;
  onImport: () => void;
}

/** The content of a page that has no drawing yet. */
export function BlankPage({
  title,
  artistName,
  height,
  onCapture,
  onImport,
}: BlankPageProps): ReactElement {
  // Large text fills the page, and would be unreadable over the sun.
  const hasLargeText = useHasLargeText();

  return (
    <>
      {!hasLargeText && <CornerSun size={height * SUN_TO_PAGE_HEIGHT_RATIO} />}
      <EmptyState title={title} message={sketchbookStrings.formatEmptyMessage(artistName)}>
        <Button icon={Camera} label={sketchbookStrings.capture} onPress={onCapture} />
        <Button variant="outlined" icon={Images} label={commonStrings.import} onPress={onImport} />
      </EmptyState>
    </>
  );
}
