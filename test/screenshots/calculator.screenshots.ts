import { saveScreenshot } from './save-screenshot';
import { expect, test } from '../browser/fixtures';

test('calculator at first launch', { tag: '@all-devices' }, async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Calculator' })).toBeVisible();
  await saveScreenshot(page, 'calculator-first-launch');
});
