import type { System } from '@/lib/services/system';
import { presentError } from '@/shared/feedback/presentError';

const SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const STANDARD_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

export function openSubscriptionManagement(system: System): void {
  system.openUrl(SUBSCRIPTIONS_URL).catch(presentError);
}

export function openTerms(system: System): void {
  system.openUrl(STANDARD_EULA_URL).catch(presentError);
}
