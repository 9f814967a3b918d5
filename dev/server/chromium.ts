import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const DISABLED_FEATURES = [
  // These preload the address bar's popups, at about 2 s of CPU time per browser context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's own, so it repeats the entries that the tests rely on.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export function getChromiumLaunchOptions(): LaunchOptions {
  const pathDirectories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    pathDirectories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return {
    executablePath,
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join(',')}`],
  };
}
