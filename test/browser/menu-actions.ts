import { type Page } from '@playwright/test';

import { pressButton } from './calculator-actions';

export async function selectMenuItem(page: Page, name: string) {
  await pressButton(page, 'Open menu');
  await page.getByRole('link', { name }).tap();
}
