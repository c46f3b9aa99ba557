import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { playSelectionHaptic } from '@/ui/haptics';

import { KEY_REPEAT_INTERVAL_MS } from './repeating-key';
import {
  enterValue,
  getField,
  pressButton,
  pressCalculate,
  selectOption,
  typeOnKeypad,
} from '../../../../test/support/calculator-actions';
import { INCLUDE_HIDDEN } from '../../../../test/support/element-queries';
import { advanceTime, renderApp } from '../../../../test/support/render-app';
import { emitAppState, pressAndroidBackButton } from '../../../../test/support/system-events';
import { SELECTION_EVENT_TIMEOUT_MS } from '../editing/editing-atoms';

const LONG_PRESS_DELAY_MS = 500;

function queryKeypad() {
  return screen.queryByLabelText('Keypad');
}

async function renderWithAmplitude(text: string) {
  const { user } = await renderApp();
  await enterValue(user, 'Amplitude a', text);
  return { user, field: getField('Amplitude a') };
}

function emitSelectionChange(field, start: number, end: number) {
  fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

describe('typing', () => {
  test('types the character of every key, in any order', async () => {
    const { field } = await renderWithAmplitude('π/.−0123456789');

    expect(field).toHaveDisplayValue('π/.−0123456789');
  });

  test('inserts at a caret that the arrow keys have moved', async () => {
    const { user, field } = await renderWithAmplitude('12');

    await pressButton(user, 'Move cursor left');
    await pressButton(user, 'Move cursor left');
    await pressButton(user, 'Move cursor right');
    await typeOnKeypad(user, 'π/');

    expect(field).toHaveDisplayValue('1π/2');
  });

  test('replaces the range that the user has selected', async () => {
    const { user, field } = await renderWithAmplitude('1234');
    await advanceTime(SELECTION_EVENT_TIMEOUT_MS);

    emitSelectionChange(field, 1, 3);
    await typeOnKeypad(user, '/');

    expect(field).toHaveDisplayValue('1/4');
  });

  test('deletes one character for a tap on backspace', async () => {
    const { user, field } = await renderWithAmplitude('123');

    await pressButton(user, 'Backspace');

    expect(field).toHaveDisplayValue('12');
  });

  test('repeats backspace until it is released', async () => {
    const { user, field } = await renderWithAmplitude('12345');
    const duration = LONG_PRESS_DELAY_MS + 2.5 * KEY_REPEAT_INTERVAL_MS;

    await user.longPress(screen.getByRole('button', { name: 'Backspace' }), { duration });
    await advanceTime(1000);

    expect(field).toHaveDisplayValue('12');
  });

  test('empties the field on Clear', async () => {
    const { user, field } = await renderWithAmplitude('12');

    await pressButton(user, 'Clear');

    expect(field).toHaveDisplayValue('');
  });

  test.each([
    ['Frequency b', 'Value x'],
    ['Value x', 'Amplitude a'],
  ] as const)('moves from %s to %s on Next', async (label, nextLabel) => {
    const { user } = await renderApp();
    await user.press(getField(label));

    await pressButton(user, 'Next field');
    await typeOnKeypad(user, '7');

    expect(getField(nextLabel)).toHaveDisplayValue('7');
  });

  test('moves from x to c on Next while the options are open', async () => {
    const { user } = await renderApp();
    await pressButton(user, 'More options');
    await user.press(getField('Value x'));

    await pressButton(user, 'Next field');
    await typeOnKeypad(user, '7');

    expect(getField('Phase c')).toHaveDisplayValue('7');
  });

  test('moves from x to n when the mode changes', async () => {
    const { user } = await renderApp();
    await user.press(getField('Value x'));

    await selectOption(user, 'Periodic step n');
    await typeOnKeypad(user, '7');

    expect(getField('Step n')).toHaveDisplayValue('7');
  });

  test('plays one haptic for a key press', async () => {
    const { user } = await renderApp();
    await user.press(getField('Amplitude a'));

    await typeOnKeypad(user, '7');

    expect(playSelectionHaptic).toHaveBeenCalledTimes(1);
  });

  test('does not render the keypad again on a key press', async () => {
    const { user } = await renderWithAmplitude('');
    // Every render of the keypad creates a new props object for its root view.
    const propsBeforePress = screen.getByLabelText('Keypad').props;

    await typeOnKeypad(user, '7');

    expect(screen.getByLabelText('Keypad').props === propsBeforePress).toBe(true);
  });
});

describe('opening and closing', () => {
  test('is closed at launch', async () => {
    await renderApp();

    expect(queryKeypad()).toBeNull();
  });

  test('opens when a field gets the focus', async () => {
    await renderApp();

    fireEvent(getField('Value x'), 'focus');

    expect(queryKeypad()).toBeVisible();
  });

  test('suppresses the system keyboard', async () => {
    await renderApp();

    expect(getField('Value x')).toHaveProp('showSoftInputOnFocus', false);
  });

  test('hides the ad banner without unmounting it', async () => {
    const { user } = await renderApp();
    const adBanner = await screen.findByTestId('ad-slot');

    await user.press(getField('Value x'));

    expect(adBanner).toBeOnTheScreen();
    expect(adBanner).not.toBeVisible();
  });

  test('closes on its hide key', async () => {
    const { user } = await renderWithAmplitude('2');

    await pressButton(user, 'Hide keypad');

    expect(queryKeypad()).toBeNull();
  });

  test('closes when the side menu opens', async () => {
    const { user } = await renderWithAmplitude('2');

    await pressButton(user, 'Open menu');
    await advanceTime();

    expect(screen.queryByLabelText('Keypad', INCLUDE_HIDDEN)).toBeNull();
  });

  test('is closed on return from another screen', async () => {
    const { user } = await renderWithAmplitude('2');

    await pressCalculate(user);
    await pressButton(user, 'Back');

    expect(queryKeypad()).toBeNull();
  });

  test('closes when the app moves to the background', async () => {
    await renderWithAmplitude('2');

    await emitAppState('background');

    expect(queryKeypad()).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    test('closes on the back button', async () => {
      await renderWithAmplitude('2');

      await pressAndroidBackButton();

      expect(queryKeypad()).toBeNull();
    });

    test('ignores the delayed selection event of an earlier key press', async () => {
      const { user, field } = await renderWithAmplitude('12');

      emitSelectionChange(field, 1, 1);
      await typeOnKeypad(user, '3');

      expect(field).toHaveDisplayValue('123');
    });
  });
}
