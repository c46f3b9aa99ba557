import { createTimestampFormatter } from './timestamp-formatter';

const formatTimestamp = createTimestampFormatter(new Date(2027, 0, 9, 0, 30), 'Today', 'en-US');

test.each([
  ['Today', new Date(2027, 0, 9, 0, 0)],
  ['Jan 8', new Date(2027, 0, 8, 23, 59)],
  ['Dec 31, 2026', new Date(2026, 11, 31)],
  ['Jan 9, 2026', new Date(2026, 0, 9)],
])('formats a date as %s', (expectedDate, date) => {
  expect(formatTimestamp(date.getTime()).date).toBe(expectedDate);
});

test('formats the time as the locale does', () => {
  const formatGermanTimestamp = createTimestampFormatter(new Date(), 'Today', 'de-DE');

  expect(formatGermanTimestamp(new Date(2027, 0, 8, 17, 5).getTime()).time).toBe('17:05');
});
