import { saveScreenshot } from './save-screenshot';
import { pressButton } from '../browser/calculator-actions';
import { expect, test } from '../browser/fixtures';
import { selectMenuItem } from '../browser/menu-actions';

test('side menu', { tag: '@all-devices' }, async ({ page }) => {
  await page.goto('/');

  await pressButton(page, 'Open menu');

  await expect(page.getByRole('link', { name: 'About' })).toBeInViewport();
  await saveScreenshot(page, 'side-menu');
});

test('side menu after the community link fails', async ({ page }) => {
  await page.addInitScript(() => {
    window.open = () => {
      throw new Error('No browser is installed');
    };
  });
  await page.goto('/');

  await selectMenuItem(page, 'Community');

  await expect(page.getByText('Couldn’t open the link')).toBeVisible();
  await saveScreenshot(page, 'side-menu-link-failed');
});
