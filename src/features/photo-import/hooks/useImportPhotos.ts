import { useMutation, useQueryClient } from '@tanstack/react-query';

import { findActiveArtist } from '@/features/artists';
import { type DrawnDate, openPage } from '@/features/drawings';
import { assertCanAddDrawing, requestPremium, useAccessGuard } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { getUserMessage } from '@/shared/errors';
import { photoStrings } from '@/shared/strings/photos';

import { photoImportQueryKeys } from '../queryKeys';
import { importPhotos } from '../services/importPhotos';
import { reportImport } from '../services/reportImport';

interface ImportOptions {
  /** Defaults to the saved date. */
  drawnDate?: DrawnDate;
}

/** Returns the function that imports photos for the active artist and opens the first new page. */
export function useImportPhotos(): (options?: ImportOptions) => void {
  const services = useServices();
  const queryClient = useQueryClient();
  const checkAccess = useAccessGuard();

  async function runImport({ drawnDate }: ImportOptions): Promise<void> {
    const artist = await services.database.read(findActiveArtist);
    if (!artist) throw new Error('import requires an active artist');
    if (!(await checkAccess((access) => assertCanAddDrawing(access, artist.id)))) return;

    const result = await importPhotos(services, { artistId: artist.id, drawnDate, requestPremium });
    if (result.imported.length > 0) openPage(result.imported[0].drawing.id);
    await reportImport(services, result);
  }

  const { mutate } = useMutation({
    mutationKey: photoImportQueryKeys.import,
    mutationFn: runImport,
    onError: (error) => services.system.showAlert(photoStrings.importFailed, getUserMessage(error)),
  });

  return (options = {}) => {
    if (queryClient.isMutating({ mutationKey: photoImportQueryKeys.import }) === 0) mutate(options);
  };
}
