import { useEffect, useState } from 'react';

import type { DatabaseCorruptError } from '@/lib/database/sqliteErrors';
import { useServices } from '@/lib/services/context';

import { checkStorage } from '../services/checkStorage';

/** The check's duration grows with the sketchbook, so the first screen loads before it. */
const CHECK_DELAY_MS = 2000;

/** Checks the storage shortly after launch. The error boundary turns corruption into the repair. */
export function useStorageCheck(): void {
  const services = useServices();
  const [corruption, setCorruption] = useState<DatabaseCorruptError | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => void checkStorage(services).catch(setCorruption),
      CHECK_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [services]);

  if (corruption) throw corruption;
}
