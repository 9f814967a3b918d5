import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { DatabaseCorruptError } from '@/lib/database/sqliteErrors';
import { getUserMessage } from '@/shared/errors';
import { commonStrings } from '@/shared/strings/common';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Shown for a failed render or read. Retry checks the database and runs the failed queries again. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  const queryErrors = useQueryErrorResetBoundary();

  useEffect(() => SplashScreen.hide(), []);

  // The layout's next mount offers the recovery of a corrupt database.
  useEffect(() => {
    if (error instanceof DatabaseCorruptError) void retry();
  }, [error, retry]);

  function handleRetry(): void {
    queryErrors.reset();
    void retry();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon={CircleAlert}
        title={commonStrings.errorTitle}
        message={getUserMessage(error)}
      >
        <Button label={commonStrings.retry} onPress={handleRetry} />
      </EmptyState>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
