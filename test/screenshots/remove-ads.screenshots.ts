import { saveScreenshot } from './save-screenshot';
import { pressButton } from '../browser/calculator-actions';
import { expect, test } from '../browser/fixtures';

const BUY = 'Buy for $2.99';
const RESTORE = 'Restore purchases';

const INITIAL_STATES = [
  { name: 'ready', query: '', expectedText: BUY, tag: '@all-devices' },
  { name: 'loading', query: 'store=slow-query', expectedText: 'Loading the price' },
  { name: 'unavailable', query: 'store=unavailable', expectedText: 'Store unavailable', tag: '@all-devices' },
  { name: 'owned', query: 'store=owned', expectedText: 'Ads are removed' },
];

const STATES_AFTER_PRESS = [
  { name: 'purchasing', query: 'store=slow-purchase', button: BUY, expectedText: 'Waiting for the store' },
  { name: 'purchased', query: '', button: BUY, expectedText: 'The ads are gone' },
  { name: 'pending', query: 'store=pending', button: BUY, expectedText: 'approval', tag: '@all-devices' },
  { name: 'cancelled', query: 'store=cancelled', button: BUY, expectedText: 'Purchase cancelled' },
  { name: 'refused', query: 'store=refused', button: BUY, expectedText: 'didn’t accept' },
  { name: 'restoring', query: 'store=slow-query', button: RESTORE, expectedText: 'Restoring' },
  { name: 'restored', query: 'store=restorable', button: RESTORE, expectedText: 'Purchase restored' },
  { name: 'nothing-to-restore', query: '', button: RESTORE, expectedText: 'Nothing to restore' },
];

for (const { name, query, expectedText, tag } of INITIAL_STATES) {
  test(`remove ads: ${name}`, { tag }, async ({ page }) => {
    await page.goto(`/remove-ads?${query}`);

    await expect(page.getByText(expectedText)).toBeVisible();
    await saveScreenshot(page, `remove-ads-${name}`);
  });
}

for (const { name, query, button, expectedText, tag } of STATES_AFTER_PRESS) {
  test(`remove ads: ${name}`, { tag }, async ({ page }) => {
    await page.goto(`/remove-ads?${query}`);

    await pressButton(page, button);

    await expect(page.getByText(expectedText)).toBeVisible();
    await saveScreenshot(page, `remove-ads-${name}`);
  });
}

for (const [name, query] of [
  ['loading', 'ads=timeout'],
  ['collapsed', 'ads=failed'],
  ['removed', 'store=owned'],
]) {
  test(`ad slot: ${name}`, async ({ page }) => {
    await page.goto(`/?${query}`);

    await expect(page.getByRole('heading', { name: 'Calculator' })).toBeVisible();
    await saveScreenshot(page, `ad-slot-${name}`);
  });
}
