import { useMutation } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';
import { useServices } from '@/lib/services/context';
import type { Confirmation } from '@/lib/services/system';
import { showToast } from '@/shared/feedback/toast';
import { commonStrings } from '@/shared/strings/common';
import { versionStrings } from '@/shared/strings/versions';

import { versionQueryKeys } from '../queryKeys';
import {
  type EarlierVersion,
  listEarlierVersions,
  purgeVersion,
  revertToVersion,
} from '../services/earlierVersions';

const PURGE_CONFIRMATION: Confirmation = {
  title: versionStrings.purgeTitle,
  message: versionStrings.purgeMessage,
  confirmLabel: commonStrings.delete,
  cancelLabel: commonStrings.cancel,
  isDestructive: true,
};

interface VersionActions {
  isPending: boolean;
  revertToVersion: () => void;
  confirmPurge: () => void;
}

export function useEarlierVersions(drawingId: string): EarlierVersion[] | undefined {
  const { files } = useServices();
  return useDatabaseQuery({
    queryKey: versionQueryKeys.list(drawingId),
    dependencies: [
      { table: 'drawings', id: drawingId, fields: ['note', 'voiceNoteId'] },
      { table: 'storyVersions' },
      { table: 'voiceNotes' },
      { table: 'syncFiles' },
    ],
    read: (context) => listEarlierVersions(context, files, drawingId),
  });
}

export function useVersionActions(version: EarlierVersion, onReverted: () => void): VersionActions {
  const services = useServices();

  const revertMutation = useMutation({
    mutationFn: () => revertToVersion(services, version),
    onSuccess() {
      onReverted();
      services.system.playHaptic('success');
      showToast(
        version.kind === 'story' ? versionStrings.storyReturned : versionStrings.voiceNoteReturned,
      );
    },
  });

  const purgeMutation = useMutation({
    async mutationFn() {
      if (!(await services.system.requestConfirmation(PURGE_CONFIRMATION))) return;
      await purgeVersion(services, version);
    },
  });

  return {
    isPending: revertMutation.isPending || purgeMutation.isPending,
    revertToVersion: () => revertMutation.mutate(),
    confirmPurge: () => purgeMutation.mutate(),
  };
}
