import { screen } from '@testing-library/react-native';

import { type FieldLabel, listKeyNames } from './key-names';
import { advanceTime, renderApp, type User } from './render-app';

export function getField(label: FieldLabel) {
  return screen.getByLabelText(label);
}

export async function pressButton(user: User, name: string) {
  await user.press(screen.getByRole('button', { name }));
}

/** Selects a function, a mode, a shift form or an angle unit. */
export async function selectOption(user: User, name: string) {
  await user.press(screen.getByRole('radio', { name }));
}

/** Types `text` into the active field on the keypad. */
export async function typeOnKeypad(user: User, text: string) {
  for (const keyName of listKeyNames(text)) await pressButton(user, keyName);
}

/** Replaces the text of a field on the keypad, which stays open. */
export async function enterValue(user: User, label: FieldLabel, text: string) {
  await user.press(getField(label));
  await pressButton(user, 'Clear');
  await typeOnKeypad(user, text);
}

export async function pressCalculate(user: User) {
  await pressButton(user, 'Calculate');
  await advanceTime();
}

export async function renderAppWithOptionsOpen() {
  const app = await renderApp();
  await pressButton(app.user, 'More options');
  return app;
}
