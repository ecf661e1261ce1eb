import { AppState } from 'react-native';

import { createForegroundState } from './foreground-state';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

test.each([
  { status: 'active', expected: true },
  { status: 'inactive', expected: true },
  { status: 'background', expected: false },
  { status: 'unknown', expected: false },
  { status: null, expected: false },
])('a start in the state $status has isForeground $expected', ({ status, expected }) => {
  AppState.currentState = status;
  expect(createForegroundState().getState()).toBe(expected);
});

test('notifies only when the app enters or leaves the background', () => {
  AppState.currentState = 'background';
  const isForeground = createForegroundState();
  const values = [];
  isForeground.subscribe(() => values.push(isForeground.getState()));
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  ['active', 'inactive', 'active', 'inactive', 'background'].forEach((status) => onChange(status));
  expect(values).toEqual([true, false]);
});
