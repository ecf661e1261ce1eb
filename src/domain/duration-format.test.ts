import { formatDuration } from './duration-format';

test.each([
  { totalSeconds: 0, expected: '0:00' },
  { totalSeconds: 7, expected: '0:07' },
  { totalSeconds: 900, expected: '15:00' },
  { totalSeconds: 3599, expected: '59:59' },
  { totalSeconds: 3600, expected: '1:00:00' },
  { totalSeconds: 5405, expected: '1:30:05' },
])('formats $totalSeconds seconds as $expected', ({ totalSeconds, expected }) => {
  expect(formatDuration(totalSeconds)).toBe(expected);
});
