import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';
import type { Confirmation } from '@/lib/services/system';
import { commonStrings } from '@/shared/strings/common';
import { voiceNoteStrings } from '@/shared/strings/voiceNotes';

import { deleteVoiceNote } from '../services/voiceNoteMutations';

const DELETE_CONFIRMATION: Confirmation = {
  title: voiceNoteStrings.deleteTitle,
  message: voiceNoteStrings.deleteMessage,
  confirmLabel: commonStrings.delete,
  cancelLabel: commonStrings.cancel,
  isDestructive: true,
};

/** Returns the mutation that deletes the drawing's voice note after a confirmation. */
export function useDeleteVoiceNote(drawingId: string): UseMutationResult<void, Error, void> {
  const services = useServices();

  return useMutation({
    async mutationFn() {
      if (!(await services.system.requestConfirmation(DELETE_CONFIRMATION))) return;
      await deleteVoiceNote(services, drawingId);
    },
  });
}
