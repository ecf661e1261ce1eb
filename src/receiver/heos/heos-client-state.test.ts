import { FakeHeosDevice } from '../../../test/support/fake-heos-device';

let device;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  device = new FakeHeosDevice();
});
afterEach(() => jest.useRealTimers());

const getState = () => device.client.getState();
const sendProgress = (positionMs, durationMs) =>
  device.sendEvent(
    'player_now_playing_progress',
    `pid=-42&cur_pos=${positionMs}&duration=${durationMs}`,
  );

async function changeMedia(fields) {
  Object.assign(device.media, fields);
  device.sendEvent('player_now_playing_changed', 'pid=-42');
  await jest.advanceTimersByTimeAsync(100);
}

describe('player selection', () => {
  test('follows the player with the address of the receiver', async () => {
    await device.connectClient();
    expect(getState()).toMatchObject({
      playerId: -42,
      playState: 'play',
      media: { title: 'First Light' },
    });
  });

  test('never falls back to another player, and stops asking after 15 s', async () => {
    device.players.pop();
    await device.connectClient();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getState().playerId).toBeNull();
    expect(device.getRequests('player/get_players')).toHaveLength(11);
  });

  test('retries until the player is listed', async () => {
    const player = device.players.pop();
    await device.connectClient();
    device.players.push(player);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(getState().playerId).toBe(-42);
  });

  test('asks again when the list of players changes', async () => {
    const player = device.players.pop();
    await device.connectClient();
    await jest.advanceTimersByTimeAsync(60_000);
    device.players.push(player);
    device.sendEvent('players_changed');
    await jest.advanceTimersByTimeAsync(100);
    expect(getState().playerId).toBe(-42);
  });

  test.each([
    { path: 'player/get_players', errorId: 5 },
    { path: 'player/get_now_playing_media', errorId: 2 },
    { path: 'player/get_now_playing_media', errorId: 13 },
    { path: 'player/get_play_state', errorId: 4 },
  ])('reads the media although $path fails with eid $errorId', async ({ path, errorId }) => {
    device.errorIds[path] = [errorId];
    await device.connectClient();
    await jest.advanceTimersByTimeAsync(2_000);
    expect(getState().media.title).toBe('First Light');
  });
});

describe('once connected', () => {
  beforeEach(() => device.connectClient());

  test('ignores the events of another player', () => {
    device.sendEvent('player_state_changed', 'pid=7&state=stop');
    expect(getState().playState).toBe('play');
  });

  test('an unchanged report keeps the state object', async () => {
    const state = getState();
    await changeMedia({});
    expect(getState()).toBe(state);
  });

  test('reads the new track after a change event', async () => {
    await changeMedia({ song: 'Second Wind' });
    expect(getState().media.title).toBe('Second Wind');
  });

  test('a burst of change events costs two queries', async () => {
    device.requests = [];
    for (let index = 0; index < 50; index += 1) {
      device.sendEvent('player_now_playing_changed', 'pid=-42');
    }
    await jest.advanceTimersByTimeAsync(1_000);
    expect(device.requests).toHaveLength(2);
  });

  test('clears the media when it is unavailable', async () => {
    device.errorIds['player/get_now_playing_media'] = [4];
    await changeMedia({});
    expect(getState().media).toBeNull();
  });

  test('keeps the play state during a transition and queries it again', async () => {
    device.playState = 'pause';
    device.sendEvent('player_state_changed', 'pid=-42&state=unknown');
    expect(getState().playState).toBe('play');
    await jest.advanceTimersByTimeAsync(2_000);
    expect(getState().playState).toBe('pause');
  });

  test('records progress with the time of its report', () => {
    sendProgress(5_000, 200_000);
    expect(getState().progress).toEqual({ positionMs: 5000, durationMs: 200_000, reportedAt: 100 });
  });

  test.each([
    [400_000, 0],
    [400_000, 1_000],
  ])('hides the position %i of the duration %i', (positionMs, durationMs) => {
    sendProgress(5_000, 200_000);
    sendProgress(positionMs, durationMs);
    expect(getState().progress).toBeNull();
  });

  test('hides the progress of radio', async () => {
    await changeMedia({ type: 'station', sid: 3 });
    sendProgress(5_000, 200_000);
    expect(getState().progress).toBeNull();
  });

  test('clears the progress when the track changes', async () => {
    sendProgress(5_000, 200_000);
    await changeMedia({ song: 'Second Wind' });
    expect(getState().progress).toBeNull();
  });

  test('does not count paused time as played', async () => {
    sendProgress(5_000, 200_000);
    await jest.advanceTimersByTimeAsync(2_000);
    device.sendEvent('player_state_changed', 'pid=-42&state=pause');
    await jest.advanceTimersByTimeAsync(6_000);
    device.sendEvent('player_state_changed', 'pid=-42&state=play');
    expect(getState().progress).toMatchObject({ positionMs: 7_000, reportedAt: 8_100 });
  });
});
