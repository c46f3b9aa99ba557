import { screen } from '@testing-library/react-native';

import { listSpokenFormulas } from './element-queries';

/** Returns the formulas of the main result as a screen reader speaks them. */
export function listAnswerFormulas() {
  return listSpokenFormulas(screen.getByTestId('answer'));
}

export function getRow(label: string) {
  return screen.getByTestId(`row-${label}`);
}

/** Returns the spoken formulas of all quantities and notable points that are labeled `label`. */
export function listRowFormulas(label: string) {
  return screen.getAllByTestId(`row-${label}`).flatMap(listSpokenFormulas);
}
