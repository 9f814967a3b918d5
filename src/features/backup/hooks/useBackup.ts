import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';

import { runBackupFlow, runRestoreBackupFlow } from '../services/backupFlows';

export function useCreateBackup(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => runBackupFlow(services) });
}

export function useRestoreBackup(): UseMutationResult<void, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => runRestoreBackupFlow(services) });
}
