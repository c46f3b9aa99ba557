import { type Page } from '@playwright/test';

import { expect } from './fixtures';

export const VIDEO_URL_PATTERN = '**/tutorials/*.mp4';

export function getPlaybackPositionSec(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

export async function waitUntilPlaybackPasses(page: Page, positionSec: number) {
  await expect.poll(() => getPlaybackPositionSec(page)).toBeGreaterThan(positionSec);
}

export async function seekVideo(page: Page, positionSec: number) {
  await page.locator('video').evaluate((video: HTMLVideoElement, currentTime) => {
    video.currentTime = currentTime;
  }, positionSec);
}

/** Opens the Result of cos(x) and returns the row of its first tutorial. */
export async function openTutorialList(page: Page) {
  await page.goto('/result?fn=cos');
  const firstRow = page.getByRole('button', { name: /^Cosine on the unit circle/ });
  await firstRow.scrollIntoViewIfNeeded();
  return firstRow;
}

export async function openMissingVideo(page: Page) {
  await page.route(VIDEO_URL_PATTERN, (route) => route.fulfill({ status: 404 }));
  await page.goto('/tutorial/amplitude');
  await expect(page.getByText('This video couldn’t be played.')).toBeVisible();
}
