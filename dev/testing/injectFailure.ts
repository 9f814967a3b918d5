import { mapValues } from 'es-toolkit/object';

import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';

/** These have no I/O, or are the cleanup itself. */
const RELIABLE_METHODS = ['getCacheUri', 'getDocumentUri', 'deleteFile', 'subscribeToChanges'];

/** Returns `services` whose file, image or database call at `failingCallIndex` rejects. */
function injectFailure(services: Services, failingCallIndex: number): Services {
  let callIndex = 0;

  function wrapService<Service extends object>(service: Service): Service {
    const methods = service as Record<string, (...args: unknown[]) => unknown>;
    return mapValues(methods, (method, name) => (...args: unknown[]) => {
      const isFailing = !RELIABLE_METHODS.includes(name) && callIndex++ === failingCallIndex;
      return isFailing ? Promise.reject(new StorageFullError()) : method(...args);
    }) as Service;
  }

  return {
    ...services,
    database: wrapService(services.database),
    files: wrapService(services.files),
    imageJobs: wrapService(services.imageJobs),
    imageNormalizer: wrapService(services.imageNormalizer),
  };
}

/**
 * Runs `operation` with a failure at its first call, then at its second, and so on until it
 * succeeds. Returns the result of `readState` after each failed run.
 */
export async function collectStatesAfterFailures<State>(
  services: Services,
  operation: (failingServices: Services) => Promise<unknown>,
  readState: () => Promise<State>,
): Promise<State[]> {
  const states: State[] = [];
  while (true) {
    try {
      await operation(injectFailure(services, states.length));
      return states;
    } catch (error) {
      if (!(error instanceof StorageFullError)) throw error;
      states.push(await readState());
    }
  }
}
