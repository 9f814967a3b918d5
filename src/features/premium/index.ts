export {
  assertCanAddArtist,
  assertCanAddDrawing,
  assertCanEditArtist,
  assertPremium,
  PremiumRequiredError,
} from './accessAssertions';
export {
  type Access,
  canAddArtist,
  canEditArtist,
  getRemainingDrawingCount,
  type PaywallReason,
} from './accessRules';
export { AccessNotice } from './components/AccessNotice';
export { PremiumSettingsSection } from './components/PremiumSettingsSection';
export { useAccess, useIsArtistReadOnly } from './hooks/useAccess';
export { useAccessGuard } from './hooks/useAccessGuard';
export { useEntitlementRefresh } from './hooks/useEntitlementRefresh';
export { useRestorePurchases } from './hooks/useRestorePurchases';
export { refreshEntitlement } from './services/entitlement';
export { requestPremium } from './services/paywall';
export { readAccess } from './services/readAccess';
export { PaywallScreen } from './screens/PaywallScreen';
