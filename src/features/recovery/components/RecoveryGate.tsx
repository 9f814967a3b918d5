import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/lib/services/context';

import { RecoveryScreen } from '../screens/RecoveryScreen';
import { type DatabaseFault, findDatabaseFault } from '../services/findDatabaseFault';

type Check = { fault: DatabaseFault | null } | { error: unknown };

interface RecoveryGateProps {
  children: ReactNode;
}

/**
 * Mounts `children` only with an intact database, so that neither sync nor a cleanup acts on an
 * empty one. It checks at each mount, and therefore also after the error boundary's Retry.
 */
export function RecoveryGate({ children }: RecoveryGateProps): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const [check, setCheck] = useState<Check | null>(null);

  useEffect(() => {
    findDatabaseFault(services).then(
      (fault) => setCheck({ fault }),
      (error) => setCheck({ error }),
    );
  }, [services]);

  function handleFinish(): void {
    queryClient.removeQueries();
    setCheck({ fault: null });
  }

  if (check === null) return null;
  if ('error' in check) throw check.error;
  return check.fault ? <RecoveryScreen fault={check.fault} onFinish={handleFinish} /> : children;
}
