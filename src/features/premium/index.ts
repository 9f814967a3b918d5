export {
  assertCanAddArtist,
  assertCanAddDrawing,
  assertCanEditArtist,
  assertPremium,
  PremiumRequiredError,
} from './accessAssertions';
export { type Access, canAddArtist, canEditArtist, getRemainingDrawingCount } from './accessRules';
export { useAccess } from './hooks/useAccess';
export { useEntitlementRefresh } from './hooks/useEntitlementRefresh';
export { saveEntitlement } from './services/entitlementStorage';
export { presentError, requestPremium } from './services/paywall';
export { readAccess } from './services/readAccess';
export { PaywallScreen } from './screens/PaywallScreen';
