import type { System } from '@/lib/services/system';
import { presentError } from '@/shared/feedback/presentError';

const STORE_PAGE_URLS = {
  subscriptions: 'https://apps.apple.com/account/subscriptions',
  paymentMethods: 'https://apps.apple.com/account/billing',
  terms: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};

export type StorePage = keyof typeof STORE_PAGE_URLS;

export function openStorePage(system: System, page: StorePage): void {
  system.openUrl(STORE_PAGE_URLS[page]).catch(presentError);
}
