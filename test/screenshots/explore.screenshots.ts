import { saveScreenshot } from './save-screenshot';
import { dragPointers } from '../browser/drag-pointers';
import { getGraph, openExplore } from '../browser/explore-actions';
import { expect, test } from '../browser/fixtures';

const LONGEST_TEXT = '12345678901234567890123456789012';
const ALL_DEVICES = { tag: '@all-devices' };

const INPUTS_BY_STATE = {
  unscaled: {},
  pole: { fn: 'tan', xText: 'π/2' },
  'off-scale': { fn: 'cot', xText: '3', angleUnit: 'degrees' },
  'step-mode': { fn: 'sec', mode: 'step', nText: '2', bText: '1/2' },
};

test('explore', ALL_DEVICES, async ({ page }) => {
  await openExplore(page, { aText: '2', bText: '2', xText: 'π/3' });

  await saveScreenshot(page, 'explore');
});

test('explore with shifts', ALL_DEVICES, async ({ page }) => {
  await openExplore(page, { fn: 'cos', aText: '−3/2', bText: '2', cText: '−π/3', dText: '1', xText: 'π/4' });

  await saveScreenshot(page, 'explore-shifts');
});

test('explore with the longest inputs', ALL_DEVICES, async ({ page }) => {
  await openExplore(page, { aText: LONGEST_TEXT, bText: LONGEST_TEXT, xText: '1000000' });

  await saveScreenshot(page, 'explore-longest-inputs');
});

for (const [state, inputs] of Object.entries(INPUTS_BY_STATE)) {
  test(`explore state ${state}`, async ({ page }) => {
    await openExplore(page, inputs);

    await saveScreenshot(page, `explore-${state}`);
  });
}

test('explore at a zero that needs an inverse function', async ({ page }) => {
  await openExplore(page, { aText: '3', bText: '2', dText: '−1', xText: '1.4' });

  await getGraph(page).tap();

  await saveScreenshot(page, 'explore-inverse-zero');
});

test('explore while playing', async ({ page }) => {
  await openExplore(page, { aText: '2' });

  await page.getByRole('button', { name: 'Play' }).tap();

  await saveScreenshot(page, 'explore-playing');
});

test('explore zoomed out', async ({ page }) => {
  await openExplore(page, { fn: 'tan' });

  await dragPointers(getGraph(page), [
    { from: [0.1, 0.5], to: [0.35, 0.6] },
    { from: [0.9, 0.5], to: [0.65, 0.6] },
  ]);

  await saveScreenshot(page, 'explore-zoomed-out');
});

test('explore with an x that the calculator does not accept', async ({ page }) => {
  await openExplore(page, { xText: '1000000' });

  await dragPointers(getGraph(page), [{ from: [0.5, 0.5], to: [0.8, 0.5] }]);
  await page.getByRole('button', { name: 'Calculate with these values' }).tap();

  await expect(page.getByRole('button', { name: 'Reset x' })).toBeVisible();
  await saveScreenshot(page, 'explore-unsupported-x');
});

test('explore from an invalid link', async ({ page }) => {
  await page.goto('/explore?bText=0');

  await expect(page.getByRole('button', { name: 'Open the calculator' })).toBeVisible();
  await saveScreenshot(page, 'explore-invalid-link');
});
