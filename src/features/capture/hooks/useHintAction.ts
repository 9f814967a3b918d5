import { router, useNavigation } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import { useStore } from 'zustand';

import { useAccess } from '@/features/premium';
import { captureStrings } from '@/shared/strings/capture';
import { commonStrings } from '@/shared/strings/common';

import type { HintAction } from '../components/StatusHint';
import type { CaptureSession } from '../services/createCaptureSession';
import { isKeptShot } from '../utils/shots';

/** Returns the next step for the last shot. It has none while a new drawing is in view. */
export function useHintAction(session: CaptureSession, isShotNeeded: boolean): HintAction | null {
  const access = useAccess();
  const navigation = useNavigation();
  const { shots, retakeShot } = useStore(session.store);
  const lastShot = shots.at(-1);

  function openPageDetail(id: string, action: 'record' | 'story'): void {
    // The second tap of a double tap arrives after this screen has lost the focus.
    if (navigation.isFocused()) router.push({ pathname: '/drawings/[id]', params: { id, action } });
  }

  if (isShotNeeded) return null;
  if (retakeShot) {
    return { icon: X, label: commonStrings.cancel, onPress: () => session.setRetakeShot(null) };
  }
  if (!access || !lastShot || !isKeptShot(lastShot)) return null;
  if (lastShot.defect) {
    const onPress = (): void => session.setRetakeShot(lastShot);
    return { icon: Camera, label: captureStrings.retake, onPress };
  }

  const { id, voiceNoteId } = lastShot.drawing;
  return access.isPremium && voiceNoteId === null
    ? { icon: Mic, label: captureStrings.record, onPress: () => openPageDetail(id, 'record') }
    : { icon: PenLine, label: captureStrings.addStory, onPress: () => openPageDetail(id, 'story') };
}
