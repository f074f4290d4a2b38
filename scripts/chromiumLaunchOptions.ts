import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the installed browser, so that Playwright has none to download. */
export const chromiumLaunchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic'],
};
