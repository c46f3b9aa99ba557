import { type screen, within } from '@testing-library/react-native';

/** Query options that also match the elements that are hidden from screen readers. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export function listSpokenFormulas(container: typeof screen.root): string[] {
  return within(container)
    .queryAllByRole('math')
    .map((formula) => formula.props['aria-label']);
}
