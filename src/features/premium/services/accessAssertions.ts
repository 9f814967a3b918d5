import { ResolvableError } from '@/shared/errors';

import {
  type Access,
  canAddArtist,
  canEditArtist,
  getRemainingDrawingCount,
  type PaywallReason,
} from '../utils/accessRules';
import { requestPremium } from './paywall';

// Services call these inside the transaction that writes, with the `Access` read in it.

export class PremiumRequiredError extends ResolvableError {
  readonly reason: PaywallReason;

  constructor(reason: PaywallReason) {
    super(`operation requires an active entitlement, reason: ${reason}`);
    this.reason = reason;
  }

  requestResolution(): Promise<boolean> {
    return requestPremium(this.reason);
  }
}

export function assertPremium(access: Access, reason: PaywallReason): void {
  if (!access.isPremium) throw new PremiumRequiredError(reason);
}

export function assertCanAddArtist(access: Access): void {
  if (!canAddArtist(access)) throw new PremiumRequiredError('additionalArtist');
}

export function assertCanEditArtist(access: Access, artistId: string): void {
  if (!canEditArtist(access, artistId)) throw new PremiumRequiredError('readOnlyArtist');
}

export function assertCanAddDrawing(access: Access, artistId: string): void {
  assertCanEditArtist(access, artistId);
  if (getRemainingDrawingCount(access) === 0) throw new PremiumRequiredError('drawingLimit');
}
