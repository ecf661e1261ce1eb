import { connectToNewReceiver } from '../../../test/support/simulator-client';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const PID = 'pid=-1482753906';

function connectHeosClient({ hasEvents = false } = {}) {
  const client = connectToNewReceiver({ host: '192.0.2.40' }, 1255);
  const sendRequest = (request: string) =>
    client.sendLine(`heos://${request}`).map((line) => JSON.parse(line));
  const readMessages = (durationMs?: number) =>
    client.readLines(durationMs).map((line) => JSON.parse(line).heos);
  const readMedia = () => sendRequest(`player/get_now_playing_media?${PID}`)[1].payload;
  if (hasEvents) sendRequest('system/register_for_change_events?enable=on');
  return { ...client, sendRequest, readMessages, readMedia };
}

test('lists itself second, with a negative id', () => {
  const [reply] = connectHeosClient().sendRequest('player/get_players');
  expect(reply.payload[1]).toMatchObject({ ip: '192.0.2.40', pid: -1482753906 });
});

test('sends an interim reply before the metadata', () => {
  const [interim, final] = connectHeosClient().sendRequest(`player/get_now_playing_media?${PID}`);
  expect(interim.heos).toMatchObject({
    result: 'success',
    message: `command under process&${PID}`,
  });
  expect(final.payload).toMatchObject({ song: 'Night Drive', image_url: 'demo-art://night-drive' });
});

test.each([
  ['system/heart_beat', 'success', ''],
  [`player/get_play_state?${PID}`, 'success', `${PID}&state=play`],
  ['player/get_play_state?pid=1', 'fail', 'eid=2&text=ID Not Valid&pid=1'],
  ['system/unknown', 'fail', 'eid=1&text=Command not recognized'],
])('answers %s with %s', (request, result, message) => {
  expect(connectHeosClient().sendRequest(request)[0].heos).toMatchObject({ result, message });
});

test('escapes an ampersand in the metadata', () => {
  const { sendRequest, readMedia } = connectHeosClient();
  sendRequest(`player/play_next?${PID}`);
  expect(readMedia().album).toBe('Salt %26 Cedar');
});

test('wraps from the first track to the last', () => {
  const { sendRequest, readMedia } = connectHeosClient();
  sendRequest(`player/play_previous?${PID}`);
  expect(readMedia().song).toBe('Northern Line');
});

test('sends no event before registration', () => {
  expect(connectHeosClient().readMessages(5000)).toEqual([]);
});

test('sends progress each second', () => {
  expect(connectHeosClient({ hasEvents: true }).readMessages(1000)).toEqual([
    {
      command: 'event/player_now_playing_progress',
      message: `${PID}&cur_pos=73000&duration=228000`,
    },
  ]);
});

test('sends no progress while paused', () => {
  const { sendRequest, readMessages } = connectHeosClient({ hasEvents: true });
  sendRequest(`player/set_play_state?${PID}&state=pause`);
  expect(readMessages(5000)).toEqual([]);
});

test('announces the next track when one ends', () => {
  expect(connectHeosClient({ hasEvents: true }).readMessages(156_000).at(-1)).toEqual({
    command: 'event/player_now_playing_changed',
    message: PID,
  });
});

test('stops on an input change and keeps the stale metadata', () => {
  const { receiver, readMessages, readMedia } = connectHeosClient({ hasEvents: true });
  receiver.pressRemoteCommand('SIBD');
  expect(readMessages()[0].message).toBe(`${PID}&state=stop`);
  expect(readMedia().song).toBe('Night Drive');
});

test('stops a station that is paused', () => {
  const { receiver, sendRequest } = connectHeosClient();
  receiver.setHeosSource('radio');
  sendRequest(`player/set_play_state?${PID}&state=pause`);
  expect(receiver.getState().heos.playState).toBe('stop');
});

test('refuses to skip on a station', () => {
  const { receiver, sendRequest } = connectHeosClient();
  receiver.setHeosSource('radio');
  expect(sendRequest(`player/play_next?${PID}`)[0].heos.message).toMatch(/^eid=15&/);
});

test('leaves no timer after the client closes', () => {
  connectHeosClient({ hasEvents: true }).socket.close();
  expect(jest.getTimerCount()).toBe(0);
});
