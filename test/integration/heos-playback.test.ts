import { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import { HeosClient } from '../../src/receiver/heos/heos-client';

let receiver;
let client;

async function sendCommand(command) {
  void client.sendPlaybackCommand(command);
  await jest.advanceTimersByTimeAsync(3_000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  receiver = new SimulatedReceiver({
    initialState: { zones: { main: { power: true, inputCode: 'NET' } } },
  });
  receiver.setFaults({ fragmentByteCount: 7 });
  client = new HeosClient({
    openSocket: receiver.openSocket,
    getHost: () => receiver.options.host,
  });
  client.connect();
  await jest.advanceTimersByTimeAsync(3_000);
});
afterEach(() => jest.useRealTimers());

test('reads the playing track with its art and progress from fragmented replies', () => {
  expect(client.getState()).toMatchObject({
    playState: 'play',
    media: { title: 'Night Drive', artUrl: 'demo-art://night-drive' },
    progress: { durationMs: 228_000 },
  });
});

test('a skip shows the next track', async () => {
  await sendCommand('next');
  expect(client.getState().media).toMatchObject({ title: 'Paper Boats', album: 'Salt & Cedar' });
});

test('a pause reaches the receiver', async () => {
  await sendCommand('pause');
  expect(receiver.getState().heos.playState).toBe('pause');
  expect(client.getState().playState).toBe('pause');
});

test('a change to radio leaves only play and stop, without progress', async () => {
  receiver.setHeosSource('radio');
  await jest.advanceTimersByTimeAsync(3_000);
  expect(client.getState()).toMatchObject({
    media: { station: 'Jazz & Soul FM', supportedCommands: ['play', 'stop'] },
    progress: null,
  });
});

test('the track returns after the receiver was unplugged', async () => {
  receiver.setPluggedIn(false);
  await jest.advanceTimersByTimeAsync(2_000);
  expect(client.getState().media).toBeNull();
  receiver.setPluggedIn(true);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(client.getState().media.title).toBe('Night Drive');
});
