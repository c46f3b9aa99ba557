import { type Locator } from '@playwright/test';

/** A finger that is lifted while it moves starts a fling, after which Chromium suppresses the next tap. */
const RELEASE_DELAY_MS = 120;

/** A position in fractions of an element's width and height. */
type RelativePoint = [x: number, y: number];

export interface PointerPath {
  from: RelativePoint;
  to: RelativePoint;
}

/** Moves one finger along each path at the same time, in `stepCount` touch events. */
export async function dragPointers(element: Locator, paths: PointerPath[], stepCount = 10): Promise<void> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`element must be visible, received ${element}`);
  const devTools = await element.page().context().newCDPSession(element.page());
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = paths.map(({ from, to }, id) => ({
      id,
      x: box.x + box.width * (from[0] + ((to[0] - from[0]) * step) / stepCount),
      y: box.y + box.height * (from[1] + ((to[1] - from[1]) * step) / stepCount),
    }));
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await element.page().waitForTimeout(RELEASE_DELAY_MS);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
