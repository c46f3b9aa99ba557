import { type LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launches the installed Chromium: `CHROMIUM_PATH`, or `chromium` on `PATH`. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
};
