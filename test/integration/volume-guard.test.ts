import { updatePreferences } from '../../src/storage/preferences';
import { createConnectedRuntime } from '../support/connected-runtime';

async function createGuardedRuntime() {
  const context = await createConnectedRuntime();
  const notices: string[] = [];
  context.runtime.sessions.notices.subscribe((message) => notices.push(message));
  updatePreferences(context.store, { isVolumeGuardOn: true });
  const turnKnob = async (...volumesRaw: number[]) => {
    for (const volumeRaw of volumesRaw) {
      context.simulator.turnVolumeKnob(volumeRaw);
      await jest.advanceTimersByTimeAsync(1_000);
    }
    return context.simulator.getState().zones.main.volumeRaw;
  };
  return { ...context, notices, turnKnob };
}

test('lowers a volume that another controller raised above the limit, and says so', async () => {
  const { turnKnob, notices } = await createGuardedRuntime();
  expect([await turnKnob(85), notices]).toEqual([
    70,
    ['Volume Guard lowered the volume to −10 dB.'],
  ]);
});

test('leaves a volume under the limit alone', async () => {
  const { turnKnob } = await createGuardedRuntime();
  expect(await turnKnob(69)).toBe(69);
});

test('stops after three corrections in a minute', async () => {
  const { turnKnob, listCommands } = await createGuardedRuntime();
  expect([await turnKnob(85, 85, 85, 85, 86), listCommands()]).toEqual([
    86,
    ['MV70', 'MV70', 'MV70'],
  ]);
});

test('does not resume against a volume that it has conceded', async () => {
  const { turnKnob } = await createGuardedRuntime();
  await turnKnob(85, 85, 85, 85);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(await turnKnob(86)).toBe(86);
});

test('resumes after a minute once the volume has been under the limit', async () => {
  const { turnKnob } = await createGuardedRuntime();
  await turnKnob(85, 85, 85, 85, 50);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await turnKnob(85)).toBe(70);
});

test('does nothing while it is paused', async () => {
  const { turnKnob, session } = await createGuardedRuntime();
  session.volumeSupervisor.guard.pauseGuard();
  expect(await turnKnob(85)).toBe(85);
});

test('the schedule lowers a playing volume when Night Mode starts while the app is open', async () => {
  const { store, simulator } = await createConnectedRuntime();
  jest.setSystemTime(new Date(2027, 0, 1, 21, 59, 50));
  updatePreferences(store, { isNightScheduleOn: true });
  await jest.advanceTimersByTimeAsync(11_000);
  expect(simulator.getState().zones.main.volumeRaw).toBe(45);
});
