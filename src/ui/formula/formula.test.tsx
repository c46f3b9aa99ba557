import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildInteger } from '@/math/expression/builders';

import { Formula } from './formula';
import { INCLUDE_HIDDEN } from '../../../test/support/element-queries';
import { renderComponent } from '../../../test/support/render-app';
import { FORMULA_SIZES } from '../theme/typography';

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

test('multiplies the font size by the system’s font scale', async () => {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, fontScale: 1.5 } });

  await renderComponent(<Formula expression={buildInteger(7)} />);

  expect(screen.getByText('7')).toHaveStyle({ fontSize: 1.5 * FORMULA_SIZES.body });
});

test('shows a scroll hint beside a single line that overflows', async () => {
  await renderComponent(<Formula expression={buildInteger(123456789012)} maxWidth={40} isSingleLine />);

  expect(screen.getByTestId('scroll-hint', INCLUDE_HIDDEN)).toBeOnTheScreen();
});
