import { expect, test } from '../browser/fixtures';

// The chart library positions its curve by offsets of its own, which an update could change.
test('the chart’s curve is aligned with the poles of the overlay', async ({ page }) => {
  await page.goto('/result?fn=tan&xText=0');
  const graph = page.getByRole('img', { name: /Dashed vertical lines/ });
  const measureElement = (element: Element) => {
    const { top, bottom, left, right } = element.getBoundingClientRect();
    return { top, bottom, centerX: (left + right) / 2 };
  };

  const branch = await graph
    .locator('path[stroke-width="2.5"]:not([stroke="transparent"])')
    .nth(1)
    .evaluate(measureElement);
  const leftPole = await graph.getByTestId('pole-line').first().evaluate(measureElement);
  const rightPole = await graph.getByTestId('pole-line').last().evaluate(measureElement);

  expect(branch).toEqual({
    top: expect.closeTo(leftPole.top, 0),
    bottom: expect.closeTo(leftPole.bottom, 0),
    centerX: expect.closeTo((leftPole.centerX + rightPole.centerX) / 2, 0),
  });
});
