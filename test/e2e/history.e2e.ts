import { listSeriousViolations } from '../browser/accessibility';
import {
  enterValue,
  getButton,
  getField,
  pressButton,
  pressCalculate,
  selectOption,
} from '../browser/calculator-actions';
import { expect, test } from '../browser/fixtures';
import { getHistoryList, getRows, swipeRowLeft } from '../browser/history-actions';

/** Matches only the first of the sample entries. */
const NEWEST_ROW_NAME = /^2 times cosine.*Today/;

/** Returns how many mounted rows are shifted beyond the left edge of the screen. */
function countOpenRows(page) {
  return getRows(page).evaluateAll((rows) => rows.filter((row) => row.getBoundingClientRect().x < 0).length);
}

function scrollListTo(page, offsetY) {
  return getHistoryList(page).evaluate((list, scrollTop) => (list.scrollTop = scrollTop), offsetY);
}

test('keeps a calculation across a reload', async ({ page }) => {
  await page.goto('/');
  await enterValue(page, 'Amplitude a', '7');
  await pressCalculate(page);
  await page.waitForFunction(() => localStorage.getItem('trig-calculator')?.includes('"a_text":"7"'));

  await page.goto('/history');

  await expect(getRows(page, /^7 times sine of x/)).toBeVisible();
});

test('saves one entry on a double tap of the check mark', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Calculate').dblclick();
  await pressButton(page, 'Back');
  await pressButton(page, 'Open history');

  await expect(getRows(page)).toHaveCount(1);
});

test('returns from the result of an entry to the filled Calculator', async ({ page }) => {
  await page.goto('/?entries=3');
  await pressButton(page, 'Open history');

  await getRows(page, NEWEST_ROW_NAME).tap();
  await pressButton(page, 'Back');

  await expect(getField(page, 'Value x')).toHaveValue('−π/3');
});

test('deletes the swiped entry', async ({ page }) => {
  await page.goto('/history?entries=2');
  await swipeRowLeft(getRows(page, NEWEST_ROW_NAME));

  await pressButton(page, 'Delete');

  await expect(getRows(page)).toHaveText([/^tan/]);
});

test('leaves no recycled row open after a delete', async ({ page }) => {
  await page.goto('/history?entries=200');
  await swipeRowLeft(getRows(page, NEWEST_ROW_NAME));

  await pressButton(page, 'Delete');
  await getRows(page, NEWEST_ROW_NAME).waitFor({ state: 'detached' });

  await expect.poll(() => countOpenRows(page)).toBe(0);
});

test('leaves no recycled row open after scrolling', async ({ page }) => {
  await page.goto('/history?entries=200');
  await swipeRowLeft(getRows(page, NEWEST_ROW_NAME));
  await expect.poll(() => countOpenRows(page)).toBe(1);

  await scrollListTo(page, 2000);

  await expect.poll(() => countOpenRows(page)).toBe(0);
});

test('closes an open row on a tap without opening its result', async ({ page }) => {
  await page.goto('/history?entries=3');
  await swipeRowLeft(getRows(page, NEWEST_ROW_NAME));
  await expect.poll(() => countOpenRows(page)).toBe(1);

  await getRows(page, NEWEST_ROW_NAME).tap({ force: true });

  await expect.poll(() => countOpenRows(page)).toBe(0);
  await expect(getRows(page)).toHaveCount(3);
});

test('starts at the top after the sort order changes', async ({ page }) => {
  await page.goto('/history?entries=200');
  await scrollListTo(page, 2000);

  await selectOption(page, 'Oldest');

  await expect(getHistoryList(page)).toHaveJSProperty('scrollTop', 0);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`has no serious accessibility violation in the ${colorScheme} scheme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/history?entries=11&storage=unreadable-row');
    await swipeRowLeft(getRows(page).nth(2));

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
