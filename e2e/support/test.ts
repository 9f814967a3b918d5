import {
  test as baseTest,
  type BrowserContext,
  type ConsoleMessage,
  expect,
  type Page,
} from '@playwright/test';

import { App } from './App';

/** IANA ids by UTC offset. The sign in an Etc/GMT id is the opposite of the offset's. */
export const TIME_ZONE_IDS = { 'UTC−8': 'Etc/GMT+8', 'UTC+13': 'Etc/GMT-13' };

interface Fixtures {
  /** The app after a fresh install. A test fails if it ends with a broken image on the screen. */
  app: App;
  /** Installs the app on another device, which has its own storage. */
  launchOtherDevice: () => Promise<App>;
  /** Console errors, uncaught exceptions and external requests. Any entry fails the test. */
  violations: string[];
}

/** An edit can delete a file between a render and its request, so only the end state is checked. */
function isMissingFileError(message: ConsoleMessage) {
  return message.location().url.includes('/files/') && message.text().includes('404');
}

function listBrokenImages(page: Page) {
  return page.evaluate(() =>
    [...document.images]
      .filter((image) => image.checkVisibility() && image.complete && image.naturalWidth === 0)
      .map((image) => image.src),
  );
}

function recordViolations(context: BrowserContext, violations: string[]) {
  context.on('console', (message) => {
    if (message.type() !== 'error' || isMissingFileError(message)) return;
    violations.push(`${message.text()} ${message.location().url}`);
  });
  context.on('weberror', (webError) => violations.push(String(webError.error().stack)));
  context.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (hostname && hostname !== 'localhost') violations.push(`request to ${request.url()}`);
  });
}

export const test = baseTest.extend<Fixtures>({
  violations: [
    async ({ context }, provide) => {
      const violations: string[] = [];
      recordViolations(context, violations);
      await provide(violations);
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page }, provide) => {
    await provide(await App.launch(page));
    await expect.poll(() => listBrokenImages(page)).toEqual([]);
  },

  launchOtherDevice: async ({ browser, violations }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      recordViolations(context, violations);
      return App.launch(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
