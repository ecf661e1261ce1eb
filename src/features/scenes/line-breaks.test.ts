import { insertNoBreakSpaces } from './line-breaks';

test.each([
  { text: 'plays at −20 dB', expected: 'plays at −20\u00a0dB' },
  { text: 'Apple TV · 35', expected: 'Apple TV\u00a0· 35' },
  { text: 'My dBox', expected: 'My dBox' },
])('converts "$text" to "$expected"', ({ text, expected }) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});
