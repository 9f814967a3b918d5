import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';

const POLL_INTERVAL_MS = 100;

/** Held from the start of a recorder or player until its `stop` has deactivated the session. */
export const audioSessionMutex = new Mutex();

/** Resolves after one poll interval, or as soon as `stopSignal` is aborted. */
export function waitForNextPoll(stopSignal: AbortSignal): Promise<void> {
  return delay(POLL_INTERVAL_MS, { signal: stopSignal }).catch(noop);
}
