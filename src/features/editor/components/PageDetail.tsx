import { Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useArtist } from '@/features/artists';
import { FavoriteButton, getImageSize, useDrawingIds } from '@/features/drawings';
import { useIsArtistReadOnly } from '@/features/premium';
import type { Drawing } from '@/lib/database/schema/records';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { useKeyboardHeight } from '@/shared/hooks/useKeyboardHeight';
import { commonStrings } from '@/shared/strings/common';
import { pageDetailStrings } from '@/shared/strings/editor';
import { rotateSize } from '@/shared/utils/imageSize';

import { usePageRotation } from '../hooks/usePageRotation';
import { FullScreenViewer } from './FullScreenViewer';
import { PageDetailLayout } from './PageDetailLayout';
import { PageFields } from './PageFields';
import { PagePreview } from './PagePreview';
import { PageToolbar } from './PageToolbar';

interface PageDetailProps {
  drawing: Drawing;
  onDelete: () => void;
}

export function PageDetail({ drawing, onDelete }: PageDetailProps): ReactElement {
  const artist = useArtist(drawing.artistId);
  const pageIndex = useDrawingIds(drawing.artistId)?.indexOf(drawing.id) ?? -1;
  const isKeyboardVisible = useKeyboardHeight() > 0;
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { pendingRotation, rotatePage } = usePageRotation(drawing);
  const isEditable = !useIsArtistReadOnly(drawing.artistId);

  function openViewer(): void {
    Keyboard.dismiss();
    setIsViewerOpen(true);
  }

  return (
    <View style={styles.container}>
      {/* The back swipe, which iOS 26 starts anywhere, would take over a pan of the drawing. */}
      <Stack.Screen options={{ gestureEnabled: !isViewerOpen, fullScreenGestureEnabled: false }} />
      <Screen>
        <NavigationHeader
          title={pageIndex >= 0 ? pageDetailStrings.formatTitle(pageIndex + 1) : undefined}
          trailing={
            isKeyboardVisible ? (
              <TextButton label={commonStrings.done} onPress={() => Keyboard.dismiss()} />
            ) : (
              <FavoriteButton drawing={drawing} />
            )
          }
        />
        <PageDetailLayout
          imageSize={rotateSize(getImageSize(drawing), pendingRotation)}
          preview={
            <PagePreview
              drawing={drawing}
              pendingRotation={pendingRotation}
              onOpenViewer={openViewer}
            />
          }
        >
          {artist && <PageFields drawing={drawing} artist={artist} isEditable={isEditable} />}
        </PageDetailLayout>
        <PageToolbar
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
