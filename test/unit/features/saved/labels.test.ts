import { formatSavedDate } from '@/src/features/saved/labels';

const NOW = new Date(2027, 0, 9, 0, 5);

it.each([
  ['Today', new Date(2027, 0, 9, 0, 1)],
  ['Yesterday', new Date(2027, 0, 8, 23, 59)],
  ['4 Jan', new Date(2027, 0, 4)],
  ['31 Dec 2026', new Date(2026, 11, 31)],
])('formats a date as %s', (expected, date) => {
  expect(formatSavedDate(date.toISOString(), NOW)).toBe(expected);
});
