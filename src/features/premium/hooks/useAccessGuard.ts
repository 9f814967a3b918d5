import { useRef } from 'react';

import type { Database } from '@/lib/database/types';
import { useServices } from '@/lib/services/context';
import { presentError } from '@/shared/feedback/presentError';

import { PremiumRequiredError } from '../services/accessAssertions';
import { requestPremium } from '../services/paywall';
import { readAccess } from '../services/readAccess';
import type { Access } from '../utils/accessRules';

type AccessAssertion = (access: Access) => void;

/**
 * Returns a function that resolves to true if `assertAccess` passes, or if the user gets Premium
 * on the Paywall that its failure opens. It never rejects. A call made while another is pending
 * resolves to false, so a double tap continues the action once.
 */
export function useAccessGuard(): (assertAccess: AccessAssertion) => Promise<boolean> {
  const { database } = useServices();
  const isPendingRef = useRef(false);

  return async (assertAccess) => {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    const isGranted = await requestAccess(database, assertAccess);
    isPendingRef.current = false;
    return isGranted;
  };
}

async function requestAccess(database: Database, assertAccess: AccessAssertion): Promise<boolean> {
  try {
    assertAccess(await database.read(readAccess));
    return true;
  } catch (error) {
    if (error instanceof PremiumRequiredError) return requestPremium(error.reason);
    presentError(error);
    return false;
  }
}
