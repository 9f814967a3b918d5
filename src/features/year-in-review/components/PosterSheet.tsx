import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getDrawings } from '@/features/drawings';
import { CardPreview, PreviewArea, useCardCapture } from '@/features/export';
import type { Drawing } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';
import { useServices } from '@/lib/services/context';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { useActionAfterClose } from '@/shared/hooks/useActionAfterClose';
import { commonStrings } from '@/shared/strings/common';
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
  const { captureCard, offscreenCard } = useCardCapture();
  const { closeAndRun, handleClosed } = useActionAfterClose(onClose);

  function capturePoster(covers: Drawing[]): Promise<string> {
    const coverIds = covers.map(({ id }) => id);
    return captureCard(<Poster {...review} covers={covers} />, coverIds);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => sharePoster(services, review.artistName, review.summary, capturePoster),
  });

  return (
    <>
      <BottomSheet
        isOpen={isOpen}
        title={yearInReviewStrings.sharePoster}
        onDismiss={onClose}
        onClosed={handleClosed}
      >
        <PosterPreview {...review} />
        <Button
          label={commonStrings.share}
          isBusy={isPending}
          onPress={() => closeAndRun(mutate)}
        />
      </BottomSheet>
      {offscreenCard}
    </>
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
