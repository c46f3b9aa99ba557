import { saveScreenshot } from './save-screenshot';
import { getButton, pressButton, selectOption } from '../browser/calculator-actions';
import { expect, test } from '../browser/fixtures';
import { getHistoryList, getRows, swipeRowLeft } from '../browser/history-actions';

test('history with entries', { tag: '@all-devices' }, async ({ page }) => {
  await page.goto('/history?entries=11');

  await expect(getRows(page).first()).toBeVisible();
  await saveScreenshot(page, 'history-entries');
});

test('history with the longest inputs', { tag: '@all-devices' }, async ({ page }) => {
  await page.goto('/history?entries=4&storage=longest-inputs');

  await expect(getRows(page).first()).toBeVisible();
  await saveScreenshot(page, 'history-longest-inputs');
});

test('history with a swiped row', async ({ page }) => {
  await page.goto('/history?entries=6');

  await swipeRowLeft(getRows(page).nth(2));

  await expect(getButton(page, 'Delete')).toBeVisible();
  await saveScreenshot(page, 'history-swiped');
});

test('history from earlier years', { tag: '@all-devices' }, async ({ page }) => {
  await page.goto('/history?entries=5000');

  await selectOption(page, 'Oldest');

  await expect(page.getByRole('radio', { name: 'Oldest' })).toBeChecked();
  await saveScreenshot(page, 'history-oldest');
});

test('history asking to clear all', async ({ page }) => {
  await page.goto('/history?entries=5000');

  await pressButton(page, 'Clear all');

  await expect(page.getByText('Delete all 5,000 calculations?')).toBeVisible();
  await saveScreenshot(page, 'history-clear-confirmation');
});

test('empty history', { tag: '@all-devices' }, async ({ page }) => {
  await page.goto('/history');

  await expect(page.getByText('No calculations yet.')).toBeVisible();
  await saveScreenshot(page, 'history-empty');
});

test('history while loading', async ({ page }) => {
  await page.goto('/history?storage=slow-open');

  await expect(page.getByRole('progressbar', { name: 'Loading history' })).toBeVisible();
  await saveScreenshot(page, 'history-loading');
});

test('history when the database does not open', async ({ page }) => {
  await page.goto('/history?storage=open-fails');

  await expect(page.getByText('Couldn’t open your history')).toBeVisible();
  await saveScreenshot(page, 'history-open-failed');
});

test('history with an unreadable entry', async ({ page }) => {
  await page.goto('/history?entries=4&storage=unreadable-row');

  await expect(page.getByText('This entry can’t be read')).toBeVisible();
  await saveScreenshot(page, 'history-unreadable-entry');
});

test('history after a failed delete', async ({ page }) => {
  await page.goto('/history?entries=6&storage=delete-fails');
  await swipeRowLeft(getRows(page).first());

  await pressButton(page, 'Delete');

  await expect(page.getByText('Couldn’t delete that calculation.')).toBeVisible();
  await saveScreenshot(page, 'history-delete-failed');
});

test('history after a failed page load', async ({ page }) => {
  await page.goto('/history?entries=80&storage=next-page-fails');

  await getHistoryList(page).evaluate((list) => (list.scrollTop = list.scrollHeight));

  await expect(page.getByText('Couldn’t load more calculations.')).toBeVisible();
  await saveScreenshot(page, 'history-next-page-failed');
});
