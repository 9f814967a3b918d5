import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Drawing } from '@/lib/database/schema/records';
import { pageDetailStrings } from '@/shared/strings/editor';

import { ZoomableDrawing } from './ZoomableDrawing';

/** Leaves room for the drawing's shadow inside the clipping viewport. */
export const PREVIEW_INSET = 10;

interface PagePreviewProps {
  drawing: Drawing;
  pendingRotation: number;
  onOpenViewer: () => void;
}

export function PagePreview({
  drawing,
  pendingRotation,
  onOpenViewer,
}: PagePreviewProps): ReactElement {
  return (
    <View
      accessible
      role="button"
      aria-label={pageDetailStrings.viewFullScreen}
      onAccessibilityTap={onOpenViewer}
      style={styles.preview}
    >
      <ZoomableDrawing
        drawing={drawing}
        inset={PREVIEW_INSET}
        pendingRotation={pendingRotation}
        onTap={onOpenViewer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
