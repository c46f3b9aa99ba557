import { listSeriousViolations } from '../browser/accessibility';
import { pressButton } from '../browser/calculator-actions';
import { expect, test } from '../browser/fixtures';
import { selectMenuItem } from '../browser/menu-actions';

test('the backdrop closes the menu', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Open menu');

  await page.getByRole('button', { name: 'Close menu' }).tap({ position: { x: 370, y: 400 } });

  await expect(page.getByText('Community')).not.toBeInViewport();
});

test('buying from the menu removes the banner', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Banner ad')).toBeVisible();

  await selectMenuItem(page, 'Remove ads');
  await pressButton(page, 'Buy for $2.99');
  await pressButton(page, 'Back to Calculator');

  await expect(page.getByRole('heading', { name: 'Calculator' })).toBeVisible();
  await expect(page.getByText('Banner ad')).toHaveCount(0);
});

test('the check mark has the same position before and after an ad arrives', async ({ page }) => {
  const checkMark = page.getByRole('button', { name: 'Calculate', exact: true });
  await page.goto('/?ads=timeout');
  await expect(page.getByTestId('ad-slot')).toBeVisible();
  const boundsWhileLoading = await checkMark.boundingBox();

  await page.goto('/');
  await expect(page.getByText('Banner ad')).toBeVisible();

  expect(await checkMark.boundingBox()).toEqual(boundsWhileLoading);
});

test('the error screen leads back to the Calculator', async ({ page }) => {
  await page.goto('/about?render-fault');

  await page.getByRole('button', { name: 'Back to Calculator' }).press('Enter');

  await expect(page.getByRole('heading', { name: 'Calculator' })).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`accessibility in the ${colorScheme} scheme`, () => {
    test.use({ colorScheme });

    test('the open menu has no serious violation', async ({ page }) => {
      await page.goto('/about');
      await pressButton(page, 'Open menu');
      await expect(page.getByRole('link', { name: 'About' })).toBeInViewport({ ratio: 1 });

      expect(await listSeriousViolations(page)).toEqual([]);
    });

    for (const [url, expectedText] of [
      ['/remove-ads', 'Buy for'],
      ['/remove-ads?store=unavailable', 'Store unavailable'],
      ['/about?ads=privacy-options', 'Ad privacy choices'],
      ['/licenses', 'open-source libraries'],
      ['/license?name=react-native', 'Permission is hereby granted'],
      ['/unknown', 'Page not found'],
    ]) {
      test(`${url} has no serious violation`, async ({ page }) => {
        await page.goto(url);
        await expect(page.getByText(expectedText)).toBeVisible();

        expect(await listSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
