import { isNameWithinLength, truncateName } from './name-length';

test('truncates between characters, not inside an emoji', () => {
  expect(truncateName('A👨‍👩‍👧B', 2)).toBe('A👨‍👩‍👧');
});

test('a letter with thousands of combining marks is truncated to a valid name', () => {
  expect(isNameWithinLength(truncateName(`e${'\u0301'.repeat(5_000)}`, 24), 24)).toBe(true);
});
