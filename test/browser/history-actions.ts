import { type Locator, type Page } from '@playwright/test';

const SWIPE_STEP_COUNT = 8;
const SWIPE_STEP_LENGTH = 16;

/** Releasing a moving finger starts a fling, and Chromium consumes the next tap to stop it. */
const RELEASE_DELAY_MS = 150;

export function getHistoryList(page: Page): Locator {
  return page.getByTestId('history-list');
}

/** Returns the mounted rows whose accessible name matches `name`, in mount order. */
export function getRows(page: Page, name = /^(?!Delete$)/): Locator {
  return getHistoryList(page).getByRole('button', { name });
}

/** Drags one finger from the center of `row` to the left. */
export async function swipeRowLeft(row: Locator): Promise<void> {
  const center = await row.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const devTools = await row.page().context().newCDPSession(row.page());
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [center] });
  for (let stepIndex = 1; stepIndex <= SWIPE_STEP_COUNT; stepIndex += 1) {
    const touchPoints = [{ x: center.x - stepIndex * SWIPE_STEP_LENGTH, y: center.y }];
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await row.page().waitForTimeout(RELEASE_DELAY_MS);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
