import FolderDown from 'lucide-react-native/icons/folder-down';
import ImageDown from 'lucide-react-native/icons/image-down';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useArtists } from '@/features/artists';
import { useDrawingIds } from '@/features/drawings';
import { useAccess } from '@/features/premium';
import type { Artist } from '@/lib/database/schema/records';
import { ListItem } from '@/shared/components/ListItem';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { albumStrings } from '@/shared/strings/album';
import { exportStrings } from '@/shared/strings/export';
import { spacing } from '@/shared/theme/tokens';

import { useAllImagesPreview } from '../hooks/useAllImagesPreview';
import type { ExportDestination } from '../services/exportImages';
import { CoverPreview } from './CoverPreview';
import { PremiumBadge } from './PremiumBadge';
import { PreviewOption } from './PreviewOption';
import { ThumbnailGrid } from './ThumbnailGrid';

interface ExportOptionsProps {
  artist: Artist;
  onSelectImages: (destination: ExportDestination) => void;
  onSelectAlbum: () => void;
}

export function ExportOptions({
  artist,
  onSelectImages,
  onSelectAlbum,
}: ExportOptionsProps): ReactElement {
  const access = useAccess();
  const artistCount = useArtists()?.length ?? 1;
  const allImages = useAllImagesPreview();
  const drawingIds = useDrawingIds(artist.id);
  const lastDrawingId = drawingIds?.at(-1);
  const isSketchbookEmpty = drawingIds?.length === 0;

  if (allImages?.drawingCount === 0) {
    return (
      <StatusMessage
        icon={Images}
        title={exportStrings.emptyTitle}
        message={exportStrings.emptyMessage}
      />
    );
  }

  return (
    <>
      <View style={styles.options}>
        <PreviewOption
          title={exportStrings.allImages}
          subtitle={
            allImages ? exportStrings.formatAllImagesHint(allImages.drawingCount, artistCount) : ''
          }
          renderPreview={(bounds) =>
            allImages && <ThumbnailGrid drawings={allImages.latestDrawings} bounds={bounds} />
          }
          onPress={() => onSelectImages('shareSheet')}
        />
        <PreviewOption
          title={albumStrings.title}
          subtitle={isSketchbookEmpty ? albumStrings.emptySketchbook : albumStrings.hint}
          badge={access?.isPremium === false && <PremiumBadge />}
          disabled={isSketchbookEmpty}
          renderPreview={(bounds) =>
            lastDrawingId && (
              <CoverPreview
                artistName={artist.name}
                drawingId={lastDrawingId}
                width={bounds.width}
              />
            )
          }
          onPress={onSelectAlbum}
        />
      </View>
      <ListItem
        icon={ImageDown}
        title={exportStrings.saveAllToPhotos}
        onPress={() => onSelectImages('photos')}
      />
      <ListItem
        icon={FolderDown}
        title={exportStrings.saveAllToFiles}
        subtitle={exportStrings.saveToFilesHint}
        hasSeparator={false}
        onPress={() => onSelectImages('directory')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.sm },
});
