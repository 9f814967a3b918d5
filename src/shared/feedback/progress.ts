import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** What a long operation needs to report progress and to stop early. */
export interface TaskControl {
  signal: AbortSignal;
  reportProgress: (completedCount: number, totalCount: number, resultIds?: string[]) => void;
}

export interface RunningTask {
  title: string;
  completedCount: number;
  /** Zero until the task first reports progress. */
  totalCount: number;
  /** The records that the task has created so far, for a task that shows them. */
  resultIds?: string[];
  abortController: AbortController;
}

export const progressStore = createStore<{ tasks: RunningTask[] }>(() => ({ tasks: [] }));

export function useIsTaskRunning(): boolean {
  return useStore(progressStore, ({ tasks }) => tasks.length > 0);
}

/** Runs `runTask` behind the progress sheet, whose Cancel button aborts `signal`. */
export async function runWithProgress<Result>(
  title: string,
  runTask: (control: TaskControl) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();

  function getOtherTasks(): RunningTask[] {
    return progressStore
      .getState()
      .tasks.filter((task) => task.abortController !== abortController);
  }

  function reportProgress(completedCount: number, totalCount: number, resultIds?: string[]): void {
    const task = { title, completedCount, totalCount, resultIds, abortController };
    progressStore.setState({ tasks: [...getOtherTasks(), task] });
  }

  reportProgress(0, 0);
  try {
    return await runTask({ signal: abortController.signal, reportProgress });
  } finally {
    progressStore.setState({ tasks: getOtherTasks() });
  }
}

/** Resolves to null when `signal` aborts. `signal` must not have aborted yet. */
export function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}
