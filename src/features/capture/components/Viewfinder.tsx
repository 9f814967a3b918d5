import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { spacing } from '@/shared/theme/tokens';
import type { Quadrilateral } from '@/shared/types/geometry';

import { usePreviewRotation } from '../hooks/usePreviewRotation';
import type { CaptureStatus } from '../utils/autoCapture';
import { getPreviewSize, projectCorners } from '../utils/previewGeometry';
import { PaperOutline } from './PaperOutline';
import { StatusHint } from './StatusHint';

const UNCAPTURED_STATUSES: CaptureStatus[] = ['holding', 'manual', 'exposing'];

interface ViewfinderProps {
  status: CaptureStatus;
  /** The detected sheet, normalized to the sensor. */
  corners: Quadrilateral | undefined;
  notice: ReactNode;
  /** The camera preview. */
  children: ReactNode;
}

export function Viewfinder({ status, corners, notice, children }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const rotation = usePreviewRotation();
  const [bounds, handleLayout] = useLayoutSize();
  if (!bounds || rotation === undefined) {
    return <View onLayout={handleLayout} style={styles.container} />;
  }

  const size = getPreviewSize(rotation, bounds);
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View style={[styles.preview, size]}>
        {children}
        {corners && (
          <PaperOutline
            points={projectCorners(corners, rotation, size)}
            size={size}
            isHighlighted={UNCAPTURED_STATUSES.includes(status)}
          />
        )}
        <View style={styles.overlay}>
          <View style={styles.notice}>{notice}</View>
          <StatusHint status={status} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  preview: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.surface },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'space-between', padding: spacing.sm },
  notice: { width: '100%', maxWidth: 380 },
}));
