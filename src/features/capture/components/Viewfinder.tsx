import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { CameraInterruption } from '@/lib/services/camera';
import { EmptyState } from '@/shared/components/EmptyState';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { captureStrings } from '@/shared/strings/capture';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import type { Quadrilateral } from '@/shared/types/geometry';

import { usePreviewRotation } from '../hooks/useCamera';
import { getPreviewSize, projectCorners } from '../utils/previewGeometry';
import { PaperOutline } from './PaperOutline';

interface ViewfinderProps {
  /** The detected paper, normalized to the sensor. */
  corners: Quadrilateral | undefined;
  isShotNeeded: boolean;
  /** Covers the preview with its reason. */
  interruption: CameraInterruption | undefined;
  notice: ReactNode;
  hint: ReactNode;
  /** The camera preview. */
  children: ReactNode;
}

export function Viewfinder({
  corners,
  isShotNeeded,
  interruption,
  notice,
  hint,
  children,
}: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const rotation = usePreviewRotation();
  const [bounds, handleLayout] = useLayoutSize();
  const interruptionText = interruption && captureStrings.interruptions[interruption];
  useAnnouncement(interruptionText?.title ?? null);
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
            isHighlighted={isShotNeeded}
          />
        )}
        {interruptionText ? (
          <View style={styles.interruption}>
            <EmptyState {...interruptionText} />
          </View>
        ) : (
          <View style={styles.overlay}>
            <View style={styles.notice}>{notice}</View>
            {hint}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  preview: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.surface },
  overlay: {
    flex: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 12,
  },
  notice: { width: '100%' },
  interruption: { flex: 1, backgroundColor: colors.surface },
}));
