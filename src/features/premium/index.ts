export { AccessNotice } from './components/AccessNotice';
export { PremiumSettingsSection } from './components/PremiumSettingsSection';
export { useAccess, useIsArtistReadOnly, usePremiumStatus } from './hooks/useAccess';
export { useAccessGuard } from './hooks/useAccessGuard';
export { useEntitlementRefresh } from './hooks/useEntitlementRefresh';
export { useRestorePurchases } from './hooks/useRestorePurchases';
export {
  assertCanAddArtist,
  assertCanAddDrawing,
  assertCanEditArtist,
  assertPremium,
  PremiumRequiredError,
} from './services/accessAssertions';
export { refreshEntitlement } from './services/entitlement';
export { openStorePage } from './services/links';
export { requestPremium, resolvePremiumRequests } from './services/paywall';
export { purchasePremium, restorePurchases } from './services/purchases';
export { readAccess } from './services/readAccess';
export {
  type Access,
  canAddArtist,
  canEditArtist,
  FREE_DRAWING_LIMIT,
  getRemainingDrawingCount,
  PAYWALL_REASONS,
  type PaywallReason,
} from './utils/accessRules';
export { hasRedundantSubscription, type PremiumStatus } from './utils/entitlementRules';
