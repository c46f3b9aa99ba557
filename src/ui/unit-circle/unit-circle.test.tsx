import { screen } from '@testing-library/react-native';

import { UnitCircle } from './unit-circle';
import { solveInputs } from '../../../test/reference/solve';
import { INCLUDE_HIDDEN } from '../../../test/support/element-queries';
import { renderComponent } from '../../../test/support/render-app';

function renderUnitCircle(inputs) {
  return renderComponent(<UnitCircle solution={solveInputs(inputs)} />);
}

test.each(['sin', 'cos', 'tan', 'csc', 'sec', 'cot'])('draws the segment of %s', async (fn) => {
  await renderUnitCircle({ fn });

  expect(screen.getByTestId('value-segment', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test.each([
  [
    { fn: 'cos', bText: '1/2', xText: '−π/3' },
    'At θ = −π/6 (−30°) the point is in quadrant IV, so the cosine is positive.',
  ],
  [
    { aText: '−2', xText: '200', angleUnit: 'degrees' },
    'At θ = 200° the point is in quadrant III, so the sine is negative.',
  ],
  [{ fn: 'sec', xText: 'π' }, 'At θ = π (180°) the point is on an axis, and the secant is −1.'],
  [
    { fn: 'cot', xText: '0' },
    'At θ = 0 the two lines are parallel and never meet, so the cotangent is undefined.',
  ],
  [{ xText: '7' }, 'Full turns change nothing, so they are left out. At θ ≈ 0.716815'],
  [{ fn: 'tan', mode: 'step' }, 'In each period the point goes halfway around the circle.'],
])('explains %j', async (inputs, expectedText) => {
  await renderUnitCircle(inputs);

  expect(screen.getByText(expectedText, { exact: false })).toBeVisible();
});
