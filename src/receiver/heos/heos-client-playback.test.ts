import { FakeHeosDevice } from '../../../test/support/fake-heos-device';

let device;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  device = new FakeHeosDevice();
});
afterEach(() => jest.useRealTimers());

const getPlayState = () => device.client.getState().playState;

async function sendCommand(command, elapsedMs = 100) {
  const result = device.client.sendPlaybackCommand(command);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return result;
}

test('fails at once before the player is found, and sends nothing later', async () => {
  device.client.connect();
  expect((await sendCommand('next', 1_000)).isSuccess).toBe(false);
  expect(device.getRequests('player/play_next')).toEqual([]);
});

test('does not send a command that radio lacks', async () => {
  device.media = { type: 'station', station: 'Jazz Radio', sid: 3 };
  await device.connectClient();
  expect(await sendCommand('pause')).toEqual({
    isSuccess: false,
    message: "This source can't pause.",
  });
  expect(device.getRequests('player/set_play_state')).toEqual([]);
});

describe('once connected', () => {
  beforeEach(() => device.connectClient());

  test('shows the new play state before the reply', () => {
    void device.client.sendPlaybackCommand('pause');
    expect(getPlayState()).toBe('pause');
  });

  test('keeps the new play state after a success', async () => {
    expect(await sendCommand('pause')).toEqual({ isSuccess: true, message: 'Paused.' });
    expect(getPlayState()).toBe('pause');
  });

  test('returns to the reported state when a success had no effect', async () => {
    await sendCommand('pause', 2_000);
    expect(getPlayState()).toBe('play');
  });

  test('reverts with a message when the player refuses', async () => {
    device.errorIds['player/set_play_state'] = [7];
    expect(await sendCommand('pause')).toEqual({
      isSuccess: false,
      message: "The receiver couldn't pause. Try again.",
    });
    expect(getPlayState()).toBe('play');
  });

  test('reverts after 5 s without a reply', async () => {
    device.isSilent = true;
    expect((await sendCommand('pause', 5_000)).isSuccess).toBe(false);
    expect(getPlayState()).toBe('play');
  });

  test('the result of an older command does not move a newer pending state', async () => {
    const pauseResult = device.client.sendPlaybackCommand('pause');
    void device.client.sendPlaybackCommand('play');
    await jest.advanceTimersByTimeAsync(10);
    await pauseResult;
    device.sendEvent('player_state_changed', 'pid=-42&state=pause');
    expect(getPlayState()).toBe('play');
  });

  test('names the skip limit', async () => {
    device.errorIds['player/play_next'] = [17];
    expect((await sendCommand('next')).message).toBe("You've reached this station's skip limit.");
  });

  test('sends each of two quick skips', async () => {
    await Promise.all([device.client.sendPlaybackCommand('next'), sendCommand('next')]);
    expect(device.getRequests('player/play_next')).toHaveLength(2);
  });

  test('sends a command again after a delay when the player was busy', async () => {
    device.errorIds['player/play_next'] = [13];
    expect((await sendCommand('next', 600)).isSuccess).toBe(true);
  });

  test('stops retrying when the player stays busy', async () => {
    device.errorIds['player/play_next'] = Array(20).fill(16);
    expect((await sendCommand('next', 5_000)).isSuccess).toBe(false);
    expect(device.getRequests('player/play_next')).toHaveLength(4);
  });

  test('does not write a queued command that has timed out', async () => {
    device.isSilent = true;
    void device.client.sendPlaybackCommand('pause');
    await sendCommand('next', 5_000);
    device.sendMessage({ command: 'player/set_play_state', result: 'success' });
    expect(device.getRequests('player/play_next')).toEqual([]);
  });

  test('never replays a command after a reconnect', async () => {
    const results = ['next', 'next'].map((command) => device.client.sendPlaybackCommand(command));
    device.dropConnection();
    await jest.advanceTimersByTimeAsync(5_000);
    expect((await Promise.all(results)).map(({ isSuccess }) => isSuccess)).toEqual([false, false]);
    expect(device.getRequests('player/play_next')).toHaveLength(1);
  });

  test('a command that disconnect interrupts leaves no state or timer', async () => {
    const result = sendCommand('pause');
    device.client.disconnect();
    expect((await result).isSuccess).toBe(false);
    expect(device.client.getState().media).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });
});
