import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useAccessGuard } from '@/features/premium';
import type { Artist } from '@/lib/database/schema/records';
import { useServices } from '@/lib/services/context';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { useActionAfterClose } from '@/shared/hooks/useActionAfterClose';
import { albumStrings } from '@/shared/strings/export';

import { assertCanCreateAlbum, shareAlbum } from '../album/shareAlbum';
import type { AlbumOptions } from '../album/types';
import { AlbumForm } from './AlbumForm';

interface AlbumSheetProps {
  artist: Artist;
  isOpen: boolean;
  onClose: () => void;
}

export function AlbumSheet({ artist, isOpen, onClose }: AlbumSheetProps): ReactElement {
  const services = useServices();
  const checkAccess = useAccessGuard();
  const { closeAndRun, handleClosed } = useActionAfterClose(onClose);
  const { mutate: createAlbum } = useMutation({
    async mutationFn(options: AlbumOptions) {
      // Premium can end while the sheet is open.
      if (await checkAccess(assertCanCreateAlbum)) await shareAlbum(services, options);
    },
  });

  return (
    <BottomSheet
      isOpen={isOpen}
      title={albumStrings.title}
      onDismiss={onClose}
      onClosed={handleClosed}
    >
      <AlbumForm artist={artist} onSubmit={(options) => closeAndRun(() => createAlbum(options))} />
    </BottomSheet>
  );
}
