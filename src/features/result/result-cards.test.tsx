import { screen } from '@testing-library/react-native';

import { KeyPointsTable } from './key-points-table';
import { ProofCard } from './proof-card';
import { QuantitiesCard } from './quantities-card';
import { StepsCard } from './steps-card';
import { SummaryCard } from './summary-card';
import { solveInputs } from '../../../test/reference/solve';
import { renderComponent } from '../../../test/support/render-app';
import { getRow, listAnswerFormulas, listRowFormulas } from '../../../test/support/result-queries';

const COSINE_SOLUTION = solveInputs({ fn: 'cos', aText: '2', bText: '1/2', xText: '−π/3' });

describe('SummaryCard', () => {
  test('does not mark an entered value as a default', async () => {
    await renderComponent(<SummaryCard solution={COSINE_SOLUTION} />);

    expect(screen.queryByText('default')).toBeNull();
  });

  test('marks the value at a non-standard angle as approximate', async () => {
    await renderComponent(<SummaryCard solution={solveInputs({ xText: '1000000' })} />);

    expect(listAnswerFormulas()).toEqual(['f of 1000000 is approximately negative 0.349994']);
  });
});

describe('QuantitiesCard', () => {
  test.each([
    ['Local maximum', { fn: 'csc' }, 'negative 1'],
    ['Stretch factor', { fn: 'tan', aText: '−4' }, '4'],
    ['Poles', { fn: 'tan', angleUnit: 'degrees' }, 'x equals 90 degrees plus k times 180 degrees'],
    ['Range', { aText: '2' }, 'the interval from negative 2 inclusive to 2 inclusive'],
  ])('shows the formula of %s for %j', async (label, inputs, expectedFormula) => {
    await renderComponent(<QuantitiesCard quantities={solveInputs(inputs).quantities} />);

    expect(listRowFormulas(label)[0]).toBe(expectedFormula);
  });

  test.each([
    ['Zeros', { dText: '1' }, 'The graph only touches the x‑axis.'],
    ['Zeros', { fn: 'sec' }, 'The x‑axis runs between the branches.'],
    ['Phase shift', { cText: '−1' }, 'to the right'],
    ['Symmetry', { cText: '1' }, 'Neither even nor odd'],
  ])('shows the note of %s for %j', async (label, inputs, expectedText) => {
    await renderComponent(<QuantitiesCard quantities={solveInputs(inputs).quantities} />);

    expect(getRow(label)).toHaveTextContent(expectedText, { exact: false });
  });
});

test('KeyPointsTable lists a pole', async () => {
  await renderComponent(<KeyPointsTable keyPoints={solveInputs({ fn: 'tan' }).keyPoints} />);

  expect(screen.getByLabelText('f of pi over 2 is undefined (pole)')).toBeVisible();
});

test('StepsCard numbers the steps', async () => {
  await renderComponent(<StepsCard steps={COSINE_SOLUTION.steps} />);

  expect(screen.getByRole('heading', { name: 'Step 2: Use the reference angle' })).toBeVisible();
});

test('ProofCard gives the reason for a line', async () => {
  await renderComponent(<ProofCard proof={COSINE_SOLUTION.proofs[0]} />);

  expect(screen.getByText('Cosine is even')).toBeVisible();
});
