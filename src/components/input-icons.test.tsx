import { getInputIcon } from './input-icons';

test.each([
  { name: 'PS5', code: 'BD', expected: 'Gamepad2' },
  { name: 'Apple TV', code: 'SAT/CBL', expected: 'Tv' },
  { name: 'TV Audio', code: 'TV', expected: 'Monitor' },
  { name: 'Rega', code: 'PHONO', expected: 'Disc3' },
  { name: 'Front', code: 'AUX1', expected: 'Cable' },
])('the icon of $name on $code is $expected', ({ name, code, expected }) => {
  expect(getInputIcon(name, code).displayName).toBe(expected);
});
