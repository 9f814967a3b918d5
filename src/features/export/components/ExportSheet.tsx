import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useActiveArtist } from '@/features/artists';
import { useServices } from '@/lib/services/context';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { useActionAfterClose } from '@/shared/hooks/useActionAfterClose';
import { exportStrings } from '@/shared/strings/export';

import { type ExportDestination, exportImages } from '../services/exportImages';
import { openAlbumBuilder } from '../utils/albumRoute';
import { ExportOptions } from './ExportOptions';

interface ExportSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Must stay mounted while closed, because an export starts when the sheet has closed. */
export function ExportSheet({ isOpen, onClose }: ExportSheetProps): ReactElement | null {
  const services = useServices();
  const artist = useActiveArtist();
  const { closeAndRun, handleClosed } = useActionAfterClose(onClose);
  const { mutate: exportAllImages } = useMutation({
    mutationFn: (destination: ExportDestination) => exportImages(services, 'all', destination),
  });

  if (!artist) return null;

  return (
    <BottomSheet
      isOpen={isOpen}
      title={exportStrings.title}
      onDismiss={onClose}
      onClosed={handleClosed}
    >
      <ExportOptions
        artist={artist}
        onSelectImages={(destination) => closeAndRun(() => exportAllImages(destination))}
        onSelectAlbum={() => closeAndRun(openAlbumBuilder)}
      />
    </BottomSheet>
  );
}
