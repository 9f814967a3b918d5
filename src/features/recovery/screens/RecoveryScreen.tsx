import { useMutation } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { getUserMessage } from '@/shared/errors';
import { useWakeLock } from '@/shared/hooks/useWakeLock';
import { commonStrings } from '@/shared/strings/common';
import { recoveryStrings } from '@/shared/strings/recovery';

import { RecoveryLayout } from '../components/RecoveryLayout';
import { RecoverySummary } from '../components/RecoverySummary';
import type { DatabaseFault } from '../services/findDatabaseFault';
import { recoverDatabase } from '../services/recoverDatabase';

interface RecoveryScreenProps {
  fault: DatabaseFault;
  onFinish: () => void;
}

export function RecoveryScreen({ fault, onFinish }: RecoveryScreenProps): ReactElement {
  const { kind, originalCount, thumbPaths } = fault;
  const services = useServices();
  const [progress, setProgress] = useState<{ count: number; totalCount: number } | null>(null);
  const recovery = useMutation({
    mutationFn: () =>
      recoverDatabase(services, (count, totalCount) => setProgress({ count, totalCount })),
    onError: (error) => console.warn('recoverDatabase failed', error),
  });

  useEffect(() => SplashScreen.hide(), []);
  useWakeLock(recovery.isPending);

  switch (recovery.status) {
    case 'idle':
      return (
        <RecoveryLayout
          thumbPaths={thumbPaths}
          title={recoveryStrings.offerTitle}
          message={`${recoveryStrings.causes[kind]} ${recoveryStrings.formatOffer(originalCount)}`}
        >
          <Button label={recoveryStrings.repair} onPress={() => recovery.mutate()} />
          <AppText variant="caption" color="textSecondary" isCentered>
            {recoveryStrings.nothingDeleted}
          </AppText>
        </RecoveryLayout>
      );
    case 'pending':
      return (
        <RecoveryLayout
          thumbPaths={thumbPaths}
          title={recoveryStrings.repairing}
          message={recoveryStrings.keepOpen}
        >
          <ProgressBar fraction={progress ? progress.count / progress.totalCount : 0} />
          <AppText color="textSecondary" isCentered>
            {progress
              ? commonStrings.formatProgress(progress.count, progress.totalCount)
              : commonStrings.preparing}
          </AppText>
        </RecoveryLayout>
      );
    case 'error':
      return (
        <RecoveryLayout
          thumbPaths={thumbPaths}
          title={recoveryStrings.failedTitle}
          message={getUserMessage(recovery.error)}
        >
          <Button label={recoveryStrings.tryAgain} onPress={() => recovery.mutate()} />
        </RecoveryLayout>
      );
    case 'success':
      return (
        <RecoveryLayout thumbPaths={thumbPaths} title={recoveryStrings.doneTitle}>
          <RecoverySummary result={recovery.data} />
          <Button label={commonStrings.continue} onPress={onFinish} />
        </RecoveryLayout>
      );
  }
}
