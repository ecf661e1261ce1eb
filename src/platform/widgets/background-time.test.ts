import { AppState } from 'react-native';

import { startBackgroundTimeRequests } from './background-time';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

afterEach(() => jest.restoreAllMocks());

function changeStatus(status, requestBackgroundTime) {
  startBackgroundTimeRequests({ requestBackgroundTime });
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener(status);
}

test.each([
  { status: 'background', expected: [[15_000]] },
  { status: 'inactive', expected: [] },
  { status: 'active', expected: [] },
])('requests the durations $expected when the app becomes $status', ({ status, expected }) => {
  const requestBackgroundTime = jest.fn(async () => {});
  changeStatus(status, requestBackgroundTime);
  expect(requestBackgroundTime.mock.calls).toEqual(expected);
});

test('logs a request that the system refuses', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const error = new Error('Not allowed to start service');
  changeStatus('background', () => Promise.reject(error));
  await Promise.resolve();
  expect(warn).toHaveBeenCalledWith('requestBackgroundTime failed', error);
});
