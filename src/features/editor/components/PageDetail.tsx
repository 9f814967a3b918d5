import { Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useArtists } from '@/features/artists';
import { getImageSize } from '@/features/drawings';
import { useIsArtistReadOnly } from '@/features/premium';
import type { Drawing } from '@/lib/database/schema/records';
import { Screen } from '@/shared/components/Screen';
import { rotateSize } from '@/shared/utils/imageSize';

import { usePageNavigation } from '../hooks/usePageNavigation';
import { usePageRotation } from '../hooks/usePageRotation';
import type { PageAction } from '../types';
import { FullScreenViewer } from './FullScreenViewer';
import { PageDetailLayout } from './PageDetailLayout';
import { PageFields } from './PageFields';
import { PageHeader } from './PageHeader';
import { PagePreview } from './PagePreview';
import { PageToolbar } from './PageToolbar';

interface PageDetailProps {
  /** Changes to another drawing while the component stays mounted. */
  drawing: Drawing;
  action?: PageAction;
  onDelete: () => void;
}

export function PageDetail({ drawing, action, onDelete }: PageDetailProps): ReactElement {
  // Unlike `useArtist`, the list has no loading state after a move, which would unmount the fields.
  const artist = useArtists()?.find(({ id }) => id === drawing.artistId);
  const pageNavigation = usePageNavigation(drawing);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { pendingRotation, rotatePage } = usePageRotation(drawing);
  const isEditable = !useIsArtistReadOnly(drawing.artistId);

  function openViewer(): void {
    Keyboard.dismiss();
    setIsViewerOpen(true);
  }

  return (
    <View style={styles.container}>
      <Stack.Screen options={{ gestureEnabled: !isViewerOpen }} />
      <Screen>
        <PageHeader drawing={drawing} pageNavigation={pageNavigation} />
        <PageDetailLayout
          drawingId={drawing.id}
          imageSize={rotateSize(getImageSize(drawing), pendingRotation)}
          preview={
            <PagePreview
              key={drawing.id}
              drawing={drawing}
              pendingRotation={pendingRotation}
              pageNavigation={pageNavigation}
              onOpenViewer={openViewer}
            />
          }
        >
          {artist && (
            <PageFields drawing={drawing} artist={artist} isEditable={isEditable} action={action} />
          )}
        </PageDetailLayout>
        <PageToolbar
          key={drawing.id}
          drawing={drawing}
          isEditable={isEditable}
          onRotate={rotatePage}
          onDelete={onDelete}
        />
      </Screen>
      {isViewerOpen && (
        <FullScreenViewer drawing={drawing} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
