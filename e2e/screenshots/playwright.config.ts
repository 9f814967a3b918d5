import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const DEVICES = {
  small: { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 54, bottom: 34 } },
  'ipad-portrait': { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  'ipad-landscape': { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  timeout: 300_000,
  testMatch: '*.screens.ts',
  projects: Object.entries(DEVICES).flatMap(([deviceName, { viewport, insets }]) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${deviceName}-${colorScheme}`,
      metadata: { insets },
      use: { viewport, colorScheme, deviceScaleFactor: deviceName === 'phone' ? 2 : 1 },
    })),
  ),
});
