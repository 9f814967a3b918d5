import BookLock from 'lucide-react-native/icons/book-lock';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useServices } from '@/lib/services/context';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { captureStrings } from '@/shared/strings/capture';
import { commonStrings } from '@/shared/strings/common';
import { premiumStrings } from '@/shared/strings/premium';

import type { Availability } from '../utils/getAvailability';

interface UnavailableStateProps {
  availability: Exclude<Availability, 'available'>;
  hasDefectiveShot: boolean;
  onRequestPermission: () => void;
  onRequestPremium: () => void;
  onRetryCamera: () => void;
  onImport: () => void;
  /** Opens the session's shots. Absent if there are none. */
  onReview?: () => void;
}

export function UnavailableState({
  availability,
  hasDefectiveShot,
  onRequestPermission,
  onRequestPremium,
  onRetryCamera,
  onImport,
  onReview,
}: UnavailableStateProps): ReactElement | null {
  const { system } = useServices();
  if (availability === 'loading') return null;

  const text = captureStrings.unavailable[availability];
  const premiumButton = <Button label={premiumStrings.getPremium} onPress={onRequestPremium} />;
  const importButton = (
    <Button variant="outlined" icon={Images} label={commonStrings.import} onPress={onImport} />
  );

  switch (availability) {
    case 'readOnlyArtist':
      return (
        <EmptyState icon={BookLock} {...text}>
          {premiumButton}
        </EmptyState>
      );
    case 'drawingLimit':
      return (
        <EmptyState icon={BookOpenCheck} {...text}>
          {premiumButton}
          {onReview && (
            <Button
              variant="outlined"
              icon={hasDefectiveShot ? TriangleAlert : undefined}
              label={hasDefectiveShot ? captureStrings.reviewDefect : captureStrings.review}
              onPress={onReview}
            />
          )}
        </EmptyState>
      );
    case 'permissionUndetermined':
      return (
        <EmptyState icon={Camera} {...text}>
          <Button label={commonStrings.continue} onPress={onRequestPermission} />
          {importButton}
        </EmptyState>
      );
    case 'permissionDenied':
      return (
        <EmptyState icon={CameraOff} {...text}>
          <Button label={commonStrings.openSettings} onPress={system.openAppSettings} />
          {importButton}
        </EmptyState>
      );
    case 'cameraFailed':
      return (
        <EmptyState icon={CameraOff} {...text}>
          <Button label={commonStrings.retry} onPress={onRetryCamera} />
          {importButton}
        </EmptyState>
      );
  }
}
