import { type Locator, type Page } from '@playwright/test';

import { type FieldLabel, listKeyNames } from '../support/key-names';

export function getField(page: Page, label: FieldLabel): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await getButton(page, name).tap();
}

/** Selects a function, a mode, a shift form or an angle unit. */
export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).tap();
}

/** Types `text` into the active field on the keypad. */
export async function typeOnKeypad(page: Page, text: string): Promise<void> {
  for (const keyName of listKeyNames(text)) await pressButton(page, keyName);
}

/** Replaces the text of a field on the keypad, which stays open. */
export async function enterValue(page: Page, label: FieldLabel, text: string): Promise<void> {
  await getField(page, label).tap();
  await pressButton(page, 'Clear');
  await typeOnKeypad(page, text);
}

export async function pressCalculate(page: Page): Promise<void> {
  await pressButton(page, 'Calculate');
}
