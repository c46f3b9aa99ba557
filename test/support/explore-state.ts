import { buildReadout } from '@/features/explore/describe-trace';
import { createExploreState } from '@/features/explore/explore-state';
import { formatPlainText } from '@/math/expression/format-plain-text';
import { EMPTY_INPUTS } from '@/math/input/calculator-inputs';

import { parseInputs } from '../reference/solve';

export const PLOT_WIDTH = 300;

export function createState(inputs = {}) {
  return createExploreState({ ...EMPTY_INPUTS, ...inputs }, parseInputs(inputs));
}

export function formatReadout({ trigFunction, trace }) {
  return formatPlainText(buildReadout(trigFunction, trace));
}
