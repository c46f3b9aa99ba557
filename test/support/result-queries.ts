import { screen, within } from '@testing-library/react-native';

function listSpokenFormulas(container: ReturnType<typeof screen.getByTestId>): string[] {
  return within(container)
    .queryAllByRole('math')
    .map((formula) => formula.props['aria-label']);
}

/** Returns the formulas of the main result as a screen reader speaks them. */
export function listAnswerFormulas() {
  return listSpokenFormulas(screen.getByTestId('answer'));
}

export function getRow(label: string) {
  return screen.getByTestId(`row-${label}`);
}

/** Returns the spoken formulas of all quantities and notable points that are labelled `label`. */
export function listRowFormulas(label: string) {
  return screen.getAllByTestId(`row-${label}`).flatMap(listSpokenFormulas);
}
