import type { App } from './App';

export function getPaywallHeading(app: App) {
  return app.page.getByRole('heading', { name: /^Room for / });
}

export function getSuccessHeading(app: App) {
  return app.page.getByRole('heading', { name: 'Welcome to Premium' });
}

export function getSubscribeButton(app: App) {
  return app.getButton('Subscribe for $19.99 a year');
}

/** Subscribes on the open Paywall, then closes it. */
export async function buyPremium(app: App) {
  await getSubscribeButton(app).tap();
  await app.getButton('Continue').tap();
}
