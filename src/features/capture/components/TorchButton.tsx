import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';

import { useServices } from '@/lib/services/context';
import { IconButton } from '@/shared/components/IconButton';
import { captureStrings } from '@/shared/strings/capture';

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({ isOn, onChange }: TorchButtonProps): ReactElement | null {
  const { camera } = useServices();
  if (!camera.hasTorch()) return null;

  return (
    <IconButton
      icon={isOn ? Zap : ZapOff}
      variant={isOn ? 'filled' : 'plain'}
      label={isOn ? captureStrings.turnTorchOff : captureStrings.turnTorchOn}
      onPress={() => onChange(!isOn)}
    />
  );
}
