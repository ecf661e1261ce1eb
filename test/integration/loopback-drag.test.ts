import { getMinSpacingMs, startLoopbackRuntime } from '../support/loopback-runtime';

// "Within one interval" is checked as "in the next write", which holds on a loaded machine too.

const FRAMES_PER_SECOND = 60;

let context: Awaited<ReturnType<typeof startLoopbackRuntime>>;
beforeEach(async () => (context = await startLoopbackRuntime()));
afterEach(() => context.close());

test('a 2 s drag at 60 Hz never breaks the 50 ms spacing', async () => {
  await context.dragVolume(2 * FRAMES_PER_SECOND);
  expect(getMinSpacingMs(context.writes)).toBeGreaterThanOrEqual(50);
});

test('a 2 s drag at 60 Hz leaves the receiver on its last value', async () => {
  const lastVolumeRaw = await context.dragVolume(2 * FRAMES_PER_SECOND);
  await context.waitUntil((state) => state.pendingKeys.length === 0);
  expect([lastVolumeRaw, context.simulator.getState().zones.main.volumeRaw]).toEqual([64.5, 64.5]);
});

test('the last value of a drag is in the next write', async () => {
  await context.dragVolume(FRAMES_PER_SECOND);
  const writeCount = context.writes.length;
  await context.runtime.executeAction({ type: 'setVolume', zone: 'main', volumeRaw: 42.5 });
  expect(context.writes[writeCount].line).toBe('MV425');
});

test('a mute during a drag is in the next write', async () => {
  await context.dragVolume(FRAMES_PER_SECOND);
  const writeCount = context.writes.length;
  await context.runtime.executeAction({ type: 'setMute', zone: 'main', isMuted: true });
  expect(context.writes[writeCount].line).toBe('MUON');
});
