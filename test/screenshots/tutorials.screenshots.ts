import { saveScreenshot } from './save-screenshot';
import { expect, test } from '../browser/fixtures';
import {
  openMissingVideo,
  openTutorialList,
  seekVideo,
  VIDEO_URL_PATTERN,
  waitUntilPlaybackPasses,
} from '../browser/video-actions';

test('tutorial list', async ({ page }) => {
  await openTutorialList(page);

  await saveScreenshot(page, 'tutorial-list');
});

test('tutorial playing', { tag: '@all-devices' }, async ({ page }) => {
  await page.goto('/tutorial/cosine');
  await waitUntilPlaybackPasses(page, 0);
  await seekVideo(page, 47);
  await waitUntilPlaybackPasses(page, 47);

  await saveScreenshot(page, 'tutorial-playing');
});

test('tutorial loading', async ({ page }) => {
  // A handler that never responds leaves the request pending.
  await page.route(VIDEO_URL_PATTERN, () => {});
  await page.goto('/tutorial/tangent');

  await expect(page.getByText('Loading video…')).toBeVisible();
  await saveScreenshot(page, 'tutorial-loading');
});

test('tutorial offline', { tag: '@all-devices' }, async ({ page }) => {
  // An offline browser context would also block the thumbnails, which a phone reads from the app bundle.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto('/tutorial/cosine');

  await expect(page.getByText('Videos need an internet connection.')).toBeVisible();
  await saveScreenshot(page, 'tutorial-offline');
});

test('tutorial playback error', async ({ page }) => {
  await openMissingVideo(page);

  await saveScreenshot(page, 'tutorial-playback-error');
});

test('tutorial not found', async ({ page }) => {
  await page.goto('/tutorial/unknown');

  await expect(page.getByRole('heading', { name: 'Tutorial not found' })).toBeVisible();
  await saveScreenshot(page, 'tutorial-not-found');
});
