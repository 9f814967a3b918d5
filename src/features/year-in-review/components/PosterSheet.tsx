import type { ReactElement } from 'react';

import { getDrawings } from '@/features/drawings';
import { type CaptureCard, CardPreview, PreviewArea, SharePreviewSheet } from '@/features/export';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';
import { useServices } from '@/lib/services/context';
import { yearInReviewStrings } from '@/shared/strings/yearInReview';

import { yearInReviewQueryKeys } from '../queryKeys';
import { sharePoster } from '../services/sharePoster';
import type { YearReview } from '../types';
import { listCoverIds } from '../utils/yearSummary';
import { Poster } from './Poster';

interface PosterSheetProps extends YearReview {
  isOpen: boolean;
  onClose: () => void;
}

/** Must stay mounted while closed, because sharing starts when the sheet has closed. */
export function PosterSheet({ isOpen, onClose, ...review }: PosterSheetProps): ReactElement {
  const services = useServices();

  function handleShare(captureCard: CaptureCard): Promise<void> {
    return sharePoster(services, review.artistName, review.summary, (covers) => {
      const coverIds = covers.map(({ id }) => id);
      return captureCard(<Poster {...review} covers={covers} />, coverIds);
    });
  }

  return (
    <SharePreviewSheet
      isOpen={isOpen}
      title={yearInReviewStrings.sharePoster}
      onClose={onClose}
      renderContent={(renderShareButton) => (
        <>
          <PosterPreview {...review} />
          {renderShareButton(handleShare)}
        </>
      )}
    />
  );
}

function PosterPreview(review: YearReview): ReactElement {
  const coverIds = listCoverIds(review.summary);
  const covers = useDatabaseQuery({
    queryKey: yearInReviewQueryKeys.covers(coverIds),
    dependencies: [{ table: 'drawings' }],
    read: (context) => getDrawings(context, coverIds),
  });

  return (
    <PreviewArea
      renderPreview={(bounds) => (
        <CardPreview bounds={bounds}>
          <Poster {...review} covers={covers ?? []} />
        </CardPreview>
      )}
    />
  );
}
