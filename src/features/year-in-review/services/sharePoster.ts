import { preparePages } from '@/features/drawings';
import { createFileName, resetStagingDirectory } from '@/features/export';
import type { Drawing } from '@/lib/database/schema/records';
import { joinUri } from '@/lib/files/fileUris';
import type { Services } from '@/lib/services/types';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';

import type { YearSummary } from '../types';
import { listCoverIds } from '../utils/yearSummary';

/** Shares the JPEG that `capturePoster` resolves to. A cover that cannot be repaired is left out. */
export async function sharePoster(
  services: Services,
  artistName: string,
  summary: YearSummary,
  capturePoster: (covers: Drawing[]) => Promise<string>,
): Promise<void> {
  const { files, shareSheet } = services;
  const { available } = await preparePages(services, listCoverIds(summary));
  const baseName = yearInReviewStrings.formatPosterName(artistName, summary.year);
  const stagedUri = joinUri(await resetStagingDirectory(files), createFileName(baseName, '.jpg'));
  await files.moveFile(await capturePoster(available), stagedUri);
  await shareSheet.shareFiles([stagedUri]);
}
