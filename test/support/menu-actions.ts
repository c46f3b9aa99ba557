import { screen } from '@testing-library/react-native';

import { pressButton } from './calculator-actions';
import { advanceTime, type User } from './render-app';

export async function pressLink(user: User, name: string | RegExp) {
  await user.press(screen.getByRole('link', { name }));
  await advanceTime();
}

export async function selectMenuItem(user: User, name: string) {
  await pressButton(user, 'Open menu');
  await pressLink(user, name);
}
