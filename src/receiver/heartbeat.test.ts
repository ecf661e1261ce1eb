import { Heartbeat } from './heartbeat';

function startHeartbeat() {
  jest.useFakeTimers();
  const handlers = { onPing: jest.fn(), onSilence: jest.fn(), onTimeout: jest.fn() };
  const timing = { idleMs: 800, repeatMs: 500, silenceMs: 1_800, timeoutMs: 6_000 };
  return { heartbeat: new Heartbeat(timing, handlers), ...handlers };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
});

test('sends no ping while lines keep arriving', () => {
  const { heartbeat, onPing } = startHeartbeat();
  for (let index = 0; index < 10; index++) {
    jest.advanceTimersByTime(700);
    heartbeat.recordActivity();
  }
  expect(onPing).not.toHaveBeenCalled();
});

test('marks the second ping of one silence as overdue', () => {
  const { onPing } = startHeartbeat();
  jest.advanceTimersByTime(1_300);
  expect(onPing.mock.calls).toEqual([[false], [true]]);
});

test('reports one silence and then one timeout', () => {
  const { onSilence, onTimeout } = startHeartbeat();
  jest.advanceTimersByTime(20_000);
  expect([onSilence.mock.calls.length, onTimeout.mock.calls.length]).toEqual([1, 1]);
});

test('reports no silence during an allowed stall', () => {
  const { heartbeat, onSilence } = startHeartbeat();
  heartbeat.allowStall(6_000);
  jest.advanceTimersByTime(5_999);
  expect(onSilence).not.toHaveBeenCalled();
});

test('does not count a blocked JavaScript thread as silence', () => {
  const { onSilence } = startHeartbeat();
  const readClock = performance.now.bind(performance);
  jest.spyOn(performance, 'now').mockImplementation(() => readClock() + 3_000);
  jest.advanceTimersByTime(1_000);
  expect(onSilence).not.toHaveBeenCalled();
});
