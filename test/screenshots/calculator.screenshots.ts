import { saveScreenshot } from './save-screenshot';
import {
  enterValue,
  getField,
  pressButton,
  pressCalculate,
  selectOption,
} from '../browser/calculator-actions';
import { expect, test } from '../browser/fixtures';

const ALL_DEVICES = { tag: '@all-devices' };

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(getField(page, 'Amplitude a')).toBeVisible();
});

test('calculator at first launch', ALL_DEVICES, async ({ page }) => {
  await saveScreenshot(page, 'calculator-first-launch');
});

test('calculator while typing', ALL_DEVICES, async ({ page }) => {
  await selectOption(page, 'cos');
  await enterValue(page, 'Amplitude a', '2');
  await enterValue(page, 'Frequency b', '1/2');
  await enterValue(page, 'Value x', '−π/3');

  await saveScreenshot(page, 'calculator-typing');
});

test('calculator with invalid fields', ALL_DEVICES, async ({ page }) => {
  await enterValue(page, 'Frequency b', '0');
  await enterValue(page, 'Value x', '3//4');
  await pressCalculate(page);

  await saveScreenshot(page, 'calculator-invalid');
});

test('calculator in step mode', async ({ page }) => {
  await selectOption(page, 'tan');
  await selectOption(page, 'Periodic step n');
  await enterValue(page, 'Step n', '1');
  await pressButton(page, 'Hide keypad');

  await saveScreenshot(page, 'calculator-step-mode');
});

test('calculator with options', ALL_DEVICES, async ({ page }) => {
  await pressButton(page, 'More options');
  await enterValue(page, 'Amplitude a', '2');
  await enterValue(page, 'Frequency b', '2');
  await enterValue(page, 'Phase c', '−π/3');
  await enterValue(page, 'Vertical shift d', '1');
  await pressButton(page, 'Hide keypad');

  await saveScreenshot(page, 'calculator-options');
});

test('calculator with an invalid option in degrees', ALL_DEVICES, async ({ page }) => {
  await pressButton(page, 'More options');
  await selectOption(page, 'sec');
  await selectOption(page, 'Degrees');
  await enterValue(page, 'Phase c', 'π');
  await pressCalculate(page);

  await saveScreenshot(page, 'calculator-degrees-invalid');
});

test('calculator with the longest inputs', ALL_DEVICES, async ({ page }) => {
  await getField(page, 'Value x').fill('−1000000');
  await getField(page, 'Frequency b').fill('12345678901234567890123456789012');

  await saveScreenshot(page, 'calculator-longest-inputs');
});
