import { type Page } from '@playwright/test';

import { test } from '../browser/fixtures';

/** Longer than every animation in the app. */
const ANIMATION_TIMEOUT_MS = 600;

/** Writes `dist/screenshots/<device>-<color scheme>/<fileName>.png`. */
export async function saveScreenshot(page: Page, fileName: string) {
  const outputDirectory = test.info().project.name.replace('screenshots-', 'dist/screenshots/');
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: `${outputDirectory}/${fileName}.png`, caret: 'initial' });
}
