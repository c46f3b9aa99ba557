import { type Page } from '@playwright/test';

import { dragFingers, getGraph, openExplore } from '../browser/explore-actions';
import { expect, test } from '../browser/fixtures';

async function getMarkerX(page: Page) {
  return (await page.getByTestId('trace-marker-point').boundingBox()).x;
}

test('a pinch to the left of the point moves the point to the right', async ({ page }) => {
  await openExplore(page, { xText: '0' });
  const initialX = await getMarkerX(page);

  await dragFingers(getGraph(page), [
    { from: [0.2, 0.5], to: [0.05, 0.5] },
    { from: [0.4, 0.5], to: [0.55, 0.5] },
  ]);

  await expect.poll(() => getMarkerX(page)).toBeGreaterThan(initialX + 20);
});
