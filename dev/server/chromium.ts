import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

export function getChromiumLaunchOptions(): LaunchOptions {
  const pathDirectories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    pathDirectories.map((directory) => path.join(directory, 'chromium')).find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
