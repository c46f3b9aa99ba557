import { listSeriousViolations } from '../browser/accessibility';
import { expect, test } from '../browser/fixtures';
import {
  getPlaybackPositionSec,
  openMissingVideo,
  openTutorialList,
  seekVideo,
  VIDEO_URL_PATTERN,
  waitUntilPlaybackPasses,
} from '../browser/video-actions';

test('plays a tutorial that is opened from Result', async ({ page }) => {
  const firstRow = await openTutorialList(page);

  await firstRow.tap();

  await expect.poll(() => getPlaybackPositionSec(page)).toBeGreaterThan(1);
});

test('continues playback from the position of a seek', async ({ page }) => {
  await page.goto('/tutorial/tangent');
  await waitUntilPlaybackPasses(page, 0);

  await seekVideo(page, 60);

  await expect.poll(() => getPlaybackPositionSec(page)).toBeGreaterThan(60.5);
});

test('stops playback on going back', async ({ page }) => {
  await page.goto('/tutorial/frequency');
  await waitUntilPlaybackPasses(page, 0);
  const videoHandle = await page.locator('video').elementHandle();

  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await expect.poll(() => videoHandle.evaluate((video: HTMLVideoElement) => video.paused)).toBe(true);
});

test('starts playback when the connection returns', async ({ page }) => {
  const firstRow = await openTutorialList(page);
  await page.context().setOffline(true);
  await firstRow.tap();
  await expect(page.getByText('Videos need an internet connection.')).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(() => getPlaybackPositionSec(page)).toBeGreaterThan(0);
});

test('starts playback on a retry after a server error', async ({ page }) => {
  await openMissingVideo(page);
  await page.unroute(VIDEO_URL_PATTERN);

  await page.getByRole('button', { name: 'Try again' }).tap();

  await expect.poll(() => getPlaybackPositionSec(page)).toBeGreaterThan(0);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} scheme`, () => {
    test.use({ colorScheme });

    test('has no serious accessibility violation during playback', async ({ page }) => {
      await page.goto('/tutorial/sine');
      await waitUntilPlaybackPasses(page, 0);

      expect(await listSeriousViolations(page)).toEqual([]);
    });

    test('has no serious accessibility violation after a playback error', async ({ page }) => {
      await openMissingVideo(page);

      expect(await listSeriousViolations(page)).toEqual([]);
    });
  });
}
