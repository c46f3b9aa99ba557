import { type Page } from '@playwright/test';

import { listSeriousViolations } from '../browser/accessibility';
import {
  enterValue,
  getButton,
  getField,
  pressButton,
  pressCalculate,
  typeOnKeypad,
} from '../browser/calculator-actions';
import { expect, test } from '../browser/fixtures';

/** Allows for subpixel rounding. */
const FULL_VISIBILITY = { ratio: 0.99 };

async function flagInvalidPhase(page: Page) {
  await pressButton(page, 'More options');
  await enterValue(page, 'Phase c', '..');
  await pressCalculate(page);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('types at a caret that a hardware keyboard has moved', async ({ page }) => {
  await enterValue(page, 'Value x', '56');

  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('pi');
  await typeOnKeypad(page, '/');

  await expect(getField(page, 'Value x')).toHaveValue('5pi/6');
});

test('moves the focus to the next field on Next', async ({ page }) => {
  await getField(page, 'Amplitude a').tap();

  await pressButton(page, 'Next field');

  await expect(getField(page, 'Frequency b')).toBeFocused();
});

test('scrolls back to the function selector when the keypad closes', async ({ page }) => {
  const sineOption = page.getByRole('radio', { name: 'sin', exact: true });
  await pressButton(page, 'More options');
  await getField(page, 'Phase c').tap();
  await expect(sineOption).not.toBeInViewport();

  await pressButton(page, 'Hide keypad');

  await expect(sineOption).toBeInViewport(FULL_VISIBILITY);
});

test.describe('on a 320 × 568 screen', () => {
  test.use({ deviceName: 'small-phone' });

  test('keeps the formula, the active field and its error in view', async ({ page }) => {
    await flagInvalidPhase(page);

    await expect(page.getByText('Use only one decimal point')).toBeInViewport(FULL_VISIBILITY);
    await expect(page.getByTestId('field-c')).toBeInViewport(FULL_VISIBILITY);
    await expect(page.getByRole('math', { name: 'f of x equals' })).toBeInViewport(FULL_VISIBILITY);
  });

  test('keeps the x field above the check mark while the options are open', async ({ page }) => {
    await pressButton(page, 'More options');

    const fieldBox = await page.getByTestId('field-x').boundingBox();
    const buttonBox = await getButton(page, 'Calculate').boundingBox();

    expect(fieldBox.y + fieldBox.height).toBeLessThan(buttonBox.y);
  });

  test('shows all 32 characters of the longest valid text', async ({ page }) => {
    await getField(page, 'Value x').fill(`−0.${'8'.repeat(29)}`);

    const hiddenWidth = await getField(page, 'Value x').evaluate(
      (input) => input.scrollWidth - input.clientWidth,
    );

    expect(hiddenWidth).toBe(0);
  });
});

for (const deviceName of ['landscape', 'tablet'] as const) {
  test.describe(`on the ${deviceName} screen`, () => {
    test.use({ deviceName });

    test('puts the keypad beside the fields', async ({ page }) => {
      await getField(page, 'Value x').tap();

      const fieldBox = await getField(page, 'Value x').boundingBox();
      const keyBox = await getButton(page, '7').boundingBox();

      expect(keyBox.x).toBeGreaterThan(fieldBox.x + fieldBox.width);
    });
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} scheme`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('has no serious accessibility violation at launch', async ({ page }) => {
      await expect(getButton(page, 'Calculate')).toBeVisible();

      expect(await listSeriousViolations(page)).toEqual([]);
    });

    test('has no serious accessibility violation with options, keypad and an error', async ({ page }) => {
      await flagInvalidPhase(page);

      expect(await listSeriousViolations(page)).toEqual([]);
    });
  });
}
