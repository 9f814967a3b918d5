import { throttle } from 'es-toolkit/function';
import { type ComponentType, type ReactElement, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { useWakeLock } from '@/shared/hooks/useWakeLock';
import { commonStrings } from '@/shared/strings/common';
import { spacing } from '@/shared/theme/tokens';

import { progressStore, type RunningTask } from './progress';

/** A render for each of thousands of copied files would cost as much as the copies. */
const MIN_RENDER_INTERVAL_MS = 100;

function subscribeToProgress(listener: () => void): () => void {
  return progressStore.subscribe(throttle(listener, MIN_RENDER_INTERVAL_MS));
}

export interface TaskProgressProps {
  task: RunningTask;
}

interface ProgressSheetProps {
  /** Shows the `resultIds` of a task that reports them. */
  Results: ComponentType<TaskProgressProps>;
}

/** Shows the task that `runWithProgress` is running, and keeps the screen on until it ends. */
export function ProgressSheet({ Results }: ProgressSheetProps): ReactElement {
  const task = useSyncExternalStore(subscribeToProgress, () =>
    progressStore.getState().tasks.at(-1),
  );
  // The last task stays visible while the sheet closes.
  const [visibleTask, setVisibleTask] = useState(task);
  if (task && task !== visibleTask) setVisibleTask(task);

  useWakeLock(task !== undefined);

  return (
    <BottomSheet isOpen={task !== undefined} title={visibleTask?.title}>
      {visibleTask?.resultIds && <Results task={visibleTask} />}
      {visibleTask && <TaskProgress task={visibleTask} />}
    </BottomSheet>
  );
}

function TaskProgress({ task }: TaskProgressProps): ReactElement {
  const { completedCount, totalCount, abortController } = task;
  const [abortedController, setAbortedController] = useState<AbortController | null>(null);

  function handleCancel(): void {
    abortController.abort();
    setAbortedController(abortController);
  }

  return (
    <View style={styles.content}>
      <AppText color="textSecondary" style={styles.count}>
        {totalCount === 0
          ? commonStrings.preparing
          : commonStrings.formatProgress(completedCount, totalCount)}
      </AppText>
      <ProgressBar fraction={totalCount === 0 ? 0 : completedCount / totalCount} />
      <Button
        variant="outlined"
        label={commonStrings.cancel}
        isBusy={abortedController === abortController}
        onPress={handleCancel}
        style={styles.cancelButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  count: { fontVariant: ['tabular-nums'] },
  cancelButton: { marginTop: spacing.md },
});
