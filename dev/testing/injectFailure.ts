import { createNodeSystem } from '@dev/stand-ins/system/nodeSystem';
import { mapValues } from 'es-toolkit/object';

import type { Services } from '@/lib/services/types';
import { StorageFullError } from '@/shared/errors';

const SYNCHRONOUS_METHODS = ['getCacheUri', 'getDocumentUri', 'subscribeToChanges'];

/** Returns `services` whose file, image and database calls reject with any result of `findError`. */
function interceptCalls(
  services: Services,
  findError: (methodName: string) => Error | null,
): Services {
  function wrapService<Service extends object>(service: Service): Service {
    const methods = service as Record<string, (...args: unknown[]) => unknown>;
    return mapValues(methods, (method, name) => (...args: unknown[]) => {
      const error = SYNCHRONOUS_METHODS.includes(name) ? null : findError(name);
      return error ? Promise.reject(error) : method(...args);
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

/** Makes the call at `failingCallIndex` reject. `deleteFile`, the cleanup itself, never fails. */
function injectFailure(services: Services, failingCallIndex: number): Services {
  let callIndex = 0;
  return interceptCalls(services, (methodName) =>
    methodName !== 'deleteFile' && callIndex++ === failingCallIndex ? new StorageFullError() : null,
  );
}

/**
 * Runs `operation` like a process that is terminated after `callLimit` calls: no later call has an
 * effect, including those of its error handlers. Resolves to false if it finished before that.
 */
export async function runUntilTermination(
  services: Services,
  callLimit: number,
  operation: (terminatingServices: Services) => Promise<unknown>,
): Promise<boolean> {
  let callCount = 0;
  const terminatingServices = interceptCalls(services, () =>
    ++callCount > callLimit ? new Error('the process was terminated') : null,
  );
  try {
    await operation({ ...terminatingServices, system: createNodeSystem() });
  } catch (error) {
    if (callCount <= callLimit) throw error;
  }
  return callCount > callLimit;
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
