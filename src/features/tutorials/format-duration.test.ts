import { formatDuration } from './format-duration';

test.each([
  [45, '0:45'],
  [60, '1:00'],
  [65, '1:05'],
  [312, '5:12'],
])('formats %i seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
