import { fireEvent, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-gifted-charts';

import { EMPTY_INPUTS } from '@/math/input/calculator-inputs';

import { PreviewGraph } from './preview-graph';
import { ResultGraph } from './result-graph';
import { solveInputs } from '../../../test/reference/solve';
import { INCLUDE_HIDDEN } from '../../../test/support/element-queries';
import { renderComponent } from '../../../test/support/render-app';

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

    expect(screen.getByTestId('period-band', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});

describe('ResultGraph', () => {
  function renderResultGraph(inputs) {
    return renderComponent(<ResultGraph solution={solveInputs(inputs)} onExplore={jest.fn()} />);
  }

  test('passes the chart its axis series and one series for each branch', async () => {
    await renderResultGraph({ fn: 'tan', xText: '0' });

    expect(screen.UNSAFE_getByType(LineChart).props.dataSet).toHaveLength(4);
  });

  test.each([
    [{ xText: 'π/2' }, /Your point is marked: f of pi over 2 equals 1\./],
    [{ fn: 'tan', xText: 'π/2' }, /Your x value, pi over 2, is on a pole\./],
    [{ mode: 'step', nText: '1' }, /One period is shaded: .*2 pi.*4 pi/],
  ])('describes the marked point or period of %j', async (inputs, expectedName) => {
    await renderResultGraph(inputs);

    expect(screen.getByRole('img')).toHaveAccessibleName(expectedName);
  });

  test.each([
    [{ fn: 'tan', xText: '1.57' }, 'Your point, far above'],
    [{ dText: '1' }, 'Midline'],
    [{ fn: 'sec' }, 'Matching cosine'],
  ])('has a legend entry for %j', async (inputs, expectedText) => {
    await renderResultGraph(inputs);

    expect(screen.getByText(expectedText, INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test('names the origin of relative labels', async () => {
    await renderResultGraph({ bText: '1000000', xText: '1000000' });

    expect(screen.getByText('The x‑axis shows distances from x₀ = 1000000.')).toBeVisible();
  });
});
