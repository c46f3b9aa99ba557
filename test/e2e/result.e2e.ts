import { listSeriousViolations } from '../browser/accessibility';
import { enterValue, pressCalculate, selectOption } from '../browser/calculator-actions';
import { expect, test } from '../browser/fixtures';
import { getSectionChip, openResult, RESULT_PARAMS, scrollToHeading } from '../browser/result-actions';

/** The screen margin plus the padding of a card, less one pixel of rounding. */
const MIN_CONTENT_INSET = 31;

/** Returns the labels of the formulas that have a truncated part, or a part outside their card's padding. */
function listClippedFormulas(page) {
  return page.getByRole('math').evaluateAll((formulas, minInset) => {
    const isClipped = (element) => {
      const { left, right } = element.getBoundingClientRect();
      const isTruncated =
        getComputedStyle(element).overflowX !== 'visible' && element.scrollWidth > element.clientWidth + 1;
      return isTruncated || left < minInset || right > window.innerWidth - minInset;
    };
    return formulas
      .filter((formula) => [...formula.querySelectorAll('div')].some(isClipped))
      .map((formula) => formula.ariaLabel);
  }, MIN_CONTENT_INSET);
}

test('values tapped on the keypad give the exact answer', async ({ page }) => {
  await page.goto('/');
  await selectOption(page, 'cos');
  await enterValue(page, 'Amplitude a', '2');
  await enterValue(page, 'Frequency b', '1/2');
  await enterValue(page, 'Value x', '−π/3');

  await pressCalculate(page);

  await expect(
    page.getByTestId('answer').getByLabel('f of negative pi over 3 equals square root of 3'),
  ).toBeInViewport();
});

for (const name of ['cosine', 'step']) {
  test(`the graph is visible without scrolling: ${name}`, async ({ page }) => {
    await openResult(page, RESULT_PARAMS[name]);

    await expect(page.getByRole('img', { name: /^Graph of/ })).toBeInViewport({ ratio: 1 });
  });
}

test.describe('section chips', () => {
  test.beforeEach(({ page }) => openResult(page, RESULT_PARAMS.cosine));

  test('a chip scrolls to its section', async ({ page }) => {
    await getSectionChip(page, 'Proofs').tap();

    await expect(page.getByRole('heading', { name: 'Proofs' })).toBeInViewport();
  });

  test('scrolling selects the chip of the visible section', async ({ page }) => {
    await scrollToHeading(page, 'Steps');

    await expect(page.getByRole('tab', { selected: true })).toHaveText('Steps');
  });

  test('scrolling away after a jump selects another chip', async ({ page }) => {
    await getSectionChip(page, 'Proofs').tap();
    // A trial tap waits until the heading has stopped moving.
    await page.getByRole('heading', { name: 'Proofs' }).tap({ trial: true });

    await scrollToHeading(page, 'Quantities');

    await expect(page.getByRole('tab', { selected: true })).toHaveText('Quantities');
  });

  test('the last chip is brought into view at the end of the content', async ({ page }) => {
    await scrollToHeading(page, 'Video tutorials');

    await expect(page.getByRole('tab', { name: 'Videos', selected: true })).toBeInViewport({ ratio: 1 });
  });
});

test.describe('tablet', () => {
  test.use({ deviceName: 'tablet' });

  test('the graph stays visible beside the proofs', async ({ page }) => {
    await openResult(page, RESULT_PARAMS.cosine);

    await scrollToHeading(page, 'Proofs');

    await expect(page.getByRole('img', { name: /^Graph of/ })).toBeInViewport({ ratio: 1 });
  });
});

test.describe('longest inputs on a small phone', () => {
  test.use({ deviceName: 'small-phone', deviceScaleFactor: 2 });

  for (const name of ['longest-x', 'longest-step', 'longest-shifted']) {
    test(`no formula is clipped: ${name}`, async ({ page }) => {
      await openResult(page, RESULT_PARAMS[name]);

      expect(await listClippedFormulas(page)).toEqual([]);
    });

    test(`no text or coordinate is NaN or infinite: ${name}`, async ({ page }) => {
      await openResult(page, RESULT_PARAMS[name]);

      expect(await page.locator('#root').innerHTML()).not.toMatch(/NaN|Infinity/);
    });
  }
});

for (const colorScheme of ['light', 'dark'] as const) {
  for (const name of ['cosine', 'pole', 'step']) {
    test(`axe reports no serious violation: ${name}, ${colorScheme}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await openResult(page, RESULT_PARAMS[name]);

      expect(await listSeriousViolations(page)).toEqual([]);
    });
  }
}
