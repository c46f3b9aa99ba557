import { type Locator, type Page } from '@playwright/test';

import { expect } from './fixtures';

const LONGEST_INTEGER = '12345678901234567890123456789012';

/** Route parameters of the calculations that the browser tests open. */
export const RESULT_PARAMS = {
  cosine: { fn: 'cos', aText: '2', bText: '1/2', xText: '−π/3' },
  pole: { fn: 'tan', xText: 'π/2' },
  step: { mode: 'step', aText: '1', bText: '1', nText: '1' },
  shifted: { fn: 'csc', aText: '2', bText: '3', cText: '−30', dText: '5', angleUnit: 'degrees' },
  'longest-x': { fn: 'tan', bText: LONGEST_INTEGER, xText: '1000000' },
  'longest-step': { mode: 'step', bText: LONGEST_INTEGER, nText: '−1000' },
  'longest-shifted': {
    aText: '1234567890123456/789012345678901',
    bText: LONGEST_INTEGER,
    cText: '0.123456789012345678901234567891',
    dText: '1',
    xText: '999999.9999999999999999999999999',
  },
};

/** Opens Result by its link and waits until its last section is mounted. */
export async function openResult(page: Page, params: Record<string, string>): Promise<void> {
  await page.goto(`/result?${new URLSearchParams(params)}`);
  await expect(page.getByRole('heading', { name: 'Video tutorials' })).toBeAttached();
}

export function getSectionChip(page: Page, name: string): Locator {
  return page.getByRole('tab', { name });
}

export async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}
