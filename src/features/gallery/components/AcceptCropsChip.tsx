import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { useServices } from '@/lib/services/context';
import { Chip } from '@/shared/components/Chip';
import { galleryStrings } from '@/shared/strings/gallery';

import { useBulkEdit } from '../hooks/useBulkEdit';
import { setDrawingFields } from '../services/bulkActions';

interface AcceptCropsChipProps {
  ids: string[];
}

/** Keeps the current crop of every drawing in `ids`. */
export function AcceptCropsChip({ ids }: AcceptCropsChipProps): ReactElement {
  const services = useServices();
  const { mutate, isPending } = useBulkEdit();

  function acceptCrops(): void {
    mutate({
      applyEdit: () => setDrawingFields(services, ids, { needsReview: false }),
      formatMessage: galleryStrings.formatCropsAccepted,
    });
  }

  return (
    <Chip
      icon={CheckCheck}
      label={galleryStrings.acceptCrops}
      disabled={isPending}
      onPress={acceptCrops}
    />
  );
}
