import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useActiveArtist } from '@/features/artists';
import { useAccessGuard } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { useActionAfterClose } from '@/shared/hooks/useActionAfterClose';
import { exportStrings } from '@/shared/strings/export';

import { assertCanCreateAlbum } from '../album/shareAlbum';
import { type ExportDestination, exportImages } from '../services/exportImages';
import { AlbumSheet } from './AlbumSheet';
import { ExportOptions } from './ExportOptions';

interface ExportSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Must stay mounted while closed, because an export starts when the sheet has closed. */
export function ExportSheet({ isOpen, onClose }: ExportSheetProps): ReactElement | null {
  const services = useServices();
  const artist = useActiveArtist();
  const checkAccess = useAccessGuard();
  const [isAlbumSheetOpen, setIsAlbumSheetOpen] = useState(false);
  const { closeAndRun, handleClosed } = useActionAfterClose(onClose);
  const { mutate: exportAllImages } = useMutation({
    mutationFn: (destination: ExportDestination) => exportImages(services, 'all', destination),
  });

  async function openAlbumSheet(): Promise<void> {
    setIsAlbumSheetOpen(await checkAccess(assertCanCreateAlbum));
  }

  if (!artist) return null;

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        title={exportStrings.title}
        onDismiss={onClose}
        onClosed={handleClosed}
      >
        <ExportOptions
          artist={artist}
          onSelectImages={(destination) => closeAndRun(() => exportAllImages(destination))}
          onSelectAlbum={() => closeAndRun(openAlbumSheet)}
        />
      </BottomSheet>
      <AlbumSheet
        artist={artist}
        isOpen={isAlbumSheetOpen}
        onClose={() => setIsAlbumSheetOpen(false)}
      />
    </>
  );
}
