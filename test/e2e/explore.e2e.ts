import { type Page } from '@playwright/test';

import { listSeriousViolations } from '../browser/accessibility';
import { pressButton } from '../browser/calculator-actions';
import { dragPointers } from '../browser/drag-pointers';
import { getCircle, getGraph, openExplore } from '../browser/explore-actions';
import { expect, test } from '../browser/fixtures';

function getFormula(page: Page, name: string) {
  return page.getByRole('math', { name, exact: true });
}

async function getMarkerX(page: Page) {
  return (await page.getByTestId('trace-marker-point').boundingBox()).x;
}

function getTickLabel(page: Page, text: string) {
  return page.locator('svg', { has: page.getByTestId('curve') }).getByText(text, { exact: true });
}

test('a drag along the graph snaps to the maximum', async ({ page }) => {
  await openExplore(page, { aText: '2', xText: '0' });

  await dragPointers(getGraph(page), [{ from: [0.3, 0.5], to: [0.67, 0.5] }]);

  await expect(getFormula(page, 'f of pi over 2 equals 2')).toBeVisible();
});

test('a drag around the circle snaps to the pole', async ({ page }) => {
  await openExplore(page, { fn: 'tan' });

  await dragPointers(getCircle(page), [{ from: [0.8, 0.4], to: [0.51, 0.1] }]);

  await expect(page.getByText('Pole', { exact: true })).toBeVisible();
});

test('a trace does not resize the graph', async ({ page }) => {
  await openExplore(page, { aText: '3/2', xText: 'π/3' });
  const initialBox = await getGraph(page).boundingBox();

  await dragPointers(getCircle(page), [{ from: [0.8, 0.3], to: [0.8, 0.5] }]);

  await expect(getFormula(page, 'f of 0 equals 0')).toBeVisible();
  expect(await getGraph(page).boundingBox()).toEqual(initialBox);
});

test('a slider drag changes the function', async ({ page }) => {
  await openExplore(page);

  await dragPointers(page.getByTestId('slider-b'), [{ from: [0.72, 0.5], to: [0.99, 0.5] }]);

  await expect(page.getByText('Repeats every π/2 instead of 2π.')).toBeVisible();
});

test('a pinch zooms in around the fingers', async ({ page }) => {
  await openExplore(page, { xText: '0' });

  await dragPointers(getGraph(page), [
    { from: [0.4, 0.5], to: [0.05, 0.5] },
    { from: [0.6, 0.5], to: [0.95, 0.5] },
  ]);

  await expect(getTickLabel(page, '−0.5')).toBeVisible();
});

test('a pinch to the left of the point moves the point to the right', async ({ page }) => {
  await openExplore(page, { xText: '0' });
  const initialX = await getMarkerX(page);

  await dragPointers(getGraph(page), [
    { from: [0.2, 0.5], to: [0.05, 0.5] },
    { from: [0.4, 0.5], to: [0.55, 0.5] },
  ]);

  await expect.poll(() => getMarkerX(page)).toBeGreaterThan(initialX + 20);
});

test('two fingers pan the graph', async ({ page }) => {
  await openExplore(page);

  await dragPointers(
    getGraph(page),
    [
      { from: [0.7, 0.5], to: [0.1, 0.5] },
      { from: [0.95, 0.5], to: [0.35, 0.5] },
    ],
    40,
  );

  await expect(getTickLabel(page, '2π')).toBeVisible();
});

test('Explore opens from Result and calculates the traced point', async ({ page }) => {
  await page.goto('/result?aText=2&xText=0');
  await pressButton(page, 'Explore');
  await getGraph(page).tap({ trial: true });

  await dragPointers(getGraph(page), [{ from: [0.3, 0.5], to: [0.67, 0.5] }]);
  await pressButton(page, 'Calculate with these values');

  await expect(
    page.getByTestId('answer').getByRole('math', { name: 'f of pi over 2 equals 2' }),
  ).toBeVisible();
});

test.describe('on a 320 × 568 screen', () => {
  test.use({ deviceName: 'small-phone' });

  test('the sentence below two sliders is entirely in view', async ({ page }) => {
    await openExplore(page, { aText: '2', bText: '2' });

    await expect(page.getByText('Twice as tall.')).toBeInViewport({ ratio: 0.99 });
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Explore has no serious accessibility violation in the ${colorScheme} scheme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openExplore(page, { fn: 'cot', dText: '1' });

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
