import { i18n } from '@/i18n/i18n';

import { describeChanges } from './describe-changes';
import { parseInputs } from '../../../test/reference/solve';

test.each([
  [{ aText: '2', bText: '2' }, 'Twice as tall. Repeats every π instead of 2π.'],
  [{ fn: 'tan', aText: '−1/2' }, 'Half as steep. Flipped upside down.'],
  [{ aText: '1/4', bText: '−1' }, 'Only 1/4 as tall. Mirrored left to right.'],
  [{ aText: '3', dText: '−2' }, '3 times as tall. Moved down by 2.'],
  [
    { bText: '3', cText: '90', angleUnit: 'degrees' },
    'Repeats every 120° instead of 360°. Moved left by 30°.',
  ],
  [{ cText: '−π/3', dText: '1.23456789012' }, 'Moved right by π/3. Moved up by about 1.234568.'],
])('describes %j', (inputs, expectedText) => {
  expect(describeChanges(i18n.t, parseInputs(inputs).trigFunction)).toBe(expectedText);
});
