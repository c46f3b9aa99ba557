import { saveScreenshot } from './save-screenshot';
import { expect, test } from '../browser/fixtures';

test('not-found screen', { tag: '@all-devices' }, async ({ page }) => {
  await page.goto('/unknown');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await saveScreenshot(page, 'recovery-not-found');
});

test('error screen', async ({ page }) => {
  await page.goto('/about?render-fault');

  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await saveScreenshot(page, 'recovery-error');
});
