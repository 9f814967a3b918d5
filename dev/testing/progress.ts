import { noop } from 'es-toolkit/function';

import { progressStore, type TaskControl } from '@/shared/feedback/progress';

export const NOOP_TASK_CONTROL: TaskControl = {
  signal: new AbortController().signal,
  reportProgress: noop,
};

/** Aborts the running task, as the progress sheet's Cancel button does. */
export function cancelRunningTask(): void {
  progressStore.getState().tasks[0].abortController.abort();
}

/** Cancels the next task that reports `completedCount`. */
export function cancelTaskAtCount(completedCount: number): void {
  const unsubscribe = progressStore.subscribe(({ tasks: [task] }) => {
    if (task?.completedCount !== completedCount) return;
    unsubscribe();
    cancelRunningTask();
  });
}
