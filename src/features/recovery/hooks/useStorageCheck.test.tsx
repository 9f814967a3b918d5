import { act, renderHook } from '@testing-library/react-native';

import { DatabaseCorruptError } from '@/lib/database/sqliteErrors';
import { ServicesContext } from '@/lib/services/context';

import { useStorageCheck } from './useStorageCheck';

function renderCheck(assertIntegrity) {
  const services = { database: { assertIntegrity } } as never;
  renderHook(useStorageCheck, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('leaves the database to the first screen for 2 s', async () => {
  const assertIntegrity = jest.fn();
  renderCheck(assertIntegrity);

  jest.advanceTimersByTime(1999);

  expect(assertIntegrity).not.toHaveBeenCalled();
});

test('throws corruption to the error boundary', async () => {
  renderCheck(() => Promise.reject(new DatabaseCorruptError('invalid page')));

  await expect(async () => act(() => jest.advanceTimersByTimeAsync(2000))).rejects.toThrow(
    DatabaseCorruptError,
  );
});
