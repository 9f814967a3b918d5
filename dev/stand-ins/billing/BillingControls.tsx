export function BillingControls(): null {
  return null; // PLACEHOLDER
}
