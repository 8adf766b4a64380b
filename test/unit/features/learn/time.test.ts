import { formatClockTime, formatSpokenTime } from '@/src/features/learn/time';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [65, '1:05'],
])('formats %d s as the clock time %s', (timeSec, expected) => {
  expect(formatClockTime(timeSec)).toBe(expected);
});

it.each([
  [0.4, '0 seconds'],
  [60, '1 minute'],
  [65, '1 minute 5 seconds'],
])('formats %d s as the spoken time "%s"', (timeSec, expected) => {
  expect(formatSpokenTime(timeSec)).toBe(expected);
});
