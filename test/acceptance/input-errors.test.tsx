import { screen, within } from '@testing-library/react-native';

import { THEME_COLORS } from '@/ui/theme/colors';

import { enterValue, pressCalculate } from '../support/calculator-actions';
import { renderApp } from '../support/render-app';

describe.each([
  { check: 3, field: 'b', label: 'Frequency b', text: '0', message: 'Can’t be 0' },
  { check: 4, field: 'x', label: 'Value x', text: '3//4', message: 'Use only one /' },
] as const)('$field = $text', ({ check, field, label, text, message }) => {
  beforeEach(async () => {
    const { user } = await renderApp();
    await enterValue(user, label, text);
    await pressCalculate(user);
  });

  test(`check ${check}: turns the field red`, () => {
    const highlight = within(screen.getByTestId(`field-${field}`)).getByTestId('error-highlight');

    expect(highlight).toHaveStyle({ borderColor: THEME_COLORS.light.indigo.error, opacity: 1 });
  });

  test(`check ${check}: gives the reason below the field`, () => {
    expect(within(screen.getByTestId(`field-${field}`)).getByText(message)).toBeVisible();
  });

  test(`check ${check}: stays on the Calculator`, () => {
    expect(screen).toHavePathname('/');
  });
});
