import { fireEvent, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { EMPTY_INPUTS } from '@/math/input/calculator-inputs';

import { PreviewGraph } from './preview-graph';
import { ResultGraph } from './result-graph';
import { solveInputs } from '../../../test/reference/solve';
import { renderComponent } from '../../../test/support/render-app';
import { UnitCircle } from '../unit-circle/unit-circle';

const HIDDEN = { includeHiddenElements: true };

function renderSolution(Plot, inputs) {
  return renderComponent(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Plot solution={solveInputs(inputs)} onExplore={jest.fn()} />
    </SafeAreaInsetsContext>,
  );
}

describe('PreviewGraph', () => {
  async function renderPreview(inputs) {
    await renderComponent(<PreviewGraph inputs={{ ...EMPTY_INPUTS, ...inputs }} />);
    fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 358, height: 160 } } });
  }

  test.each([
    [{ aText: '2', xText: '3//4' }, 'Graph of f of x equals 2 times sine of x.'],
    [{ bText: '0' }, 'Graph. It follows your values once they are valid.'],
  ])('describes as much of %j as is valid', async (inputs, expectedName) => {
    await renderPreview(inputs);

    expect(screen.getByRole('img')).toHaveAccessibleName(expectedName);
  });

  test('shades the period in step mode', async () => {
    await renderPreview({ mode: 'step' });

    expect(screen.getByTestId('period-band', HIDDEN)).toBeOnTheScreen();
  });
});

describe('ResultGraph', () => {
  test('gives the chart one series for each branch, after its axis series', async () => {
    await renderSolution(ResultGraph, { fn: 'tan', xText: '0' });

    expect(screen.UNSAFE_getByType(LineChart).props.dataSet).toHaveLength(4);
  });

  test.each([
    [{ xText: 'π/2' }, /Your point is marked: f of pi over 2 equals 1\./],
    [{ fn: 'tan', xText: 'π/2' }, /Your x value, pi over 2, is on a pole\./],
    [{ mode: 'step', nText: '1' }, /One period is shaded: .*2 pi.*4 pi/],
  ])('describes the subject of %j', async (inputs, expectedName) => {
    await renderSolution(ResultGraph, inputs);

    expect(screen.getByRole('img')).toHaveAccessibleName(expectedName);
  });

  test.each([
    [{ fn: 'tan', xText: '1.57' }, 'Your point, far above'],
    [{ dText: '1' }, 'Midline'],
    [{ fn: 'sec' }, 'Matching cosine'],
  ])('has a legend entry for %j', async (inputs, expectedText) => {
    await renderSolution(ResultGraph, inputs);

    expect(screen.getByText(expectedText, HIDDEN)).toBeOnTheScreen();
  });

  test('names the origin of relative labels', async () => {
    await renderSolution(ResultGraph, { bText: '1000000', xText: '1000000' });

    expect(screen.getByText('The x-axis shows distances from x₀ = 1000000.')).toBeVisible();
  });
});

describe('UnitCircle', () => {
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
    await renderSolution(UnitCircle, inputs);

    expect(screen.getByText(expectedText, { exact: false })).toBeVisible();
  });
});
