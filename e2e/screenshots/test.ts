import path from 'node:path';

import { expect, test as appTest } from '../support/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

interface Fixtures {
  /** Writes screenshots/<device>-<scheme>/<name>.png once images and open sheets have settled. */
  saveScreenshot: (name: string) => Promise<void>;
}

export const test = appTest.extend<Fixtures>({
  page: async ({ context, page }, provide, { project }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: project.metadata.insets });
    await provide(page);
  },

  saveScreenshot: async ({ page }, provide, { project }) => {
    await provide(async (name) => {
      for (const element of await page.locator('[role=dialog], [role=alert]').elementHandles()) {
        // A closing sheet detaches instead of becoming stable.
        await Promise.allSettled([element.waitForElementState('stable')]);
      }
      await page.evaluate(() =>
        Promise.allSettled(
          [...document.images]
            .filter((image) => image.checkVisibility())
            .map((image) => {
              image.loading = 'eager';
              return image.decode();
            }),
        ),
      );
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
        animations: 'disabled',
        style: '.control-panel-tab { display: none }',
      });
    });
  },
});

export { expect };
