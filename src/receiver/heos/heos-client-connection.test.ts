import { EMPTY_NOW_PLAYING_STATE } from '../../domain/now-playing';
import { FakeHeosDevice } from '../../../test/support/fake-heos-device';

let device;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  device = new FakeHeosDevice();
});
afterEach(() => jest.useRealTimers());

test('reads the state with events off, then enables them', async () => {
  await device.connectClient();
  expect(device.requests).toEqual([
    'system/register_for_change_events?enable=off',
    'player/get_players',
    'player/get_play_state?pid=-42',
    'player/get_now_playing_media?pid=-42',
    'system/register_for_change_events?enable=on',
  ]);
});

test('keeps one connection however often connect is called', async () => {
  await device.connectClient();
  await device.connectClient();
  expect(device.connections.map(({ address }) => address)).toEqual([
    { host: '192.0.2.20', port: 1255 },
  ]);
});

test('connect moves to a changed host', async () => {
  await device.connectClient();
  device.host = '192.0.2.99';
  await device.connectClient();
  expect(device.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  expect(device.client.getState().playerId).toBe(7);
});

test('an interim reply does not release the next command', async () => {
  device.isSilent = true;
  await device.connectClient();
  const command = 'system/register_for_change_events';
  device.sendMessage({ command, result: 'success', message: 'command under process' });
  expect(device.requests).toHaveLength(1);
  device.sendMessage({ command, result: 'success', message: 'enable=off' });
  expect(device.requests).toHaveLength(2);
});

test('sends a heartbeat after every 10 s without a command', async () => {
  await device.connectClient();
  await jest.advanceTimersByTimeAsync(25_000);
  expect(device.getRequests('system/heart_beat')).toHaveLength(2);
});

test('closes a connection whose heartbeat is unanswered for 15 s', async () => {
  await device.connectClient();
  device.isSilent = true;
  await jest.advanceTimersByTimeAsync(24_000);
  expect(device.connections[0].isClosed).toBe(false);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(device.connections[0].isClosed).toBe(true);
});

test('clears the state when the connection drops', async () => {
  await device.connectClient();
  device.dropConnection();
  expect(device.client.getState()).toEqual(EMPTY_NOW_PLAYING_STATE);
});

test('resolves the player id again on each connection', async () => {
  await device.connectClient();
  device.players[1].pid = -43;
  device.dropConnection();
  await jest.advanceTimersByTimeAsync(1_100);
  expect(device.client.getState().playerId).toBe(-43);
});

test('backs off to one attempt a minute while the port is closed', async () => {
  device.isPortClosed = true;
  await device.connectClient();
  await jest.advanceTimersByTimeAsync(64_000);
  expect(device.connections).toHaveLength(7);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(device.connections).toHaveLength(9);
});

test('does not notify subscribers while the port is closed', async () => {
  const listener = jest.fn();
  device.client.subscribe(listener);
  device.isPortClosed = true;
  await device.connectClient();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(listener).not.toHaveBeenCalled();
});

test.each([
  { phase: 'connected', configuration: {} },
  { phase: 'waiting to reconnect', configuration: { isPortClosed: true } },
  { phase: 'waiting for its player', configuration: { players: [] } },
  { phase: 'waiting for a reply', configuration: { isSilent: true } },
  { phase: 'waiting for a play state', configuration: { playState: 'unknown' } },
])('disconnect leaves no state, socket or timer while $phase', async ({ configuration }) => {
  await Object.assign(device, configuration).connectClient();
  device.client.disconnect();
  device.client.disconnect();
  expect(device.client.getState()).toEqual(EMPTY_NOW_PLAYING_STATE);
  expect(device.connections[0].isClosed).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});

test('a subscriber that disconnects during a report leaves no timer', async () => {
  device.client.subscribe(() => device.client.disconnect());
  await device.connectClient();
  expect(jest.getTimerCount()).toBe(0);
});

test('discards a line over 1 MiB and reads the next', async () => {
  await device.connectClient();
  device.sendEvent('player_state_changed', `pid=-42&state=stop&padding=${'x'.repeat(2 ** 20)}`);
  expect(device.client.getState().playState).toBe('play');
  device.sendEvent('player_state_changed', 'pid=-42&state=pause');
  expect(device.client.getState().playState).toBe('pause');
});
