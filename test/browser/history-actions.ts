import { type Locator, type Page } from '@playwright/test';

import { dragPointers } from './drag-pointers';

export function getHistoryList(page: Page): Locator {
  return page.getByTestId('history-list');
}

/** Returns the mounted rows whose accessible name matches `name`, in mount order. */
export function getRows(page: Page, name = /^(?!Delete$)/): Locator {
  return getHistoryList(page).getByRole('button', { name });
}

export async function swipeRowLeft(row: Locator): Promise<void> {
  await dragPointers(row, [{ from: [0.5, 0.5], to: [0.14, 0.5] }]);
}
