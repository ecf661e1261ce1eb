import { addSampleScene } from '../../dev/sample-data';
import { getInputMemory } from '../../src/demo/simulator-state';
import { createSettingsSnapshot } from '../../src/domain/sound-snapshot';
import { SoundOverride } from '../../src/features/sound-comparison/sound-override';
import { createConnectedRuntime, settlePromise } from '../support/connected-runtime';

const FLAT = createSettingsSnapshot({ multEq: 'FLAT' });
const BASS_BOOST = createSettingsSnapshot({ dynamicEq: 'OFF', toneControl: 'ON', bass: 4 });
const DYNAMIC_EQ = createSettingsSnapshot({ dynamicEq: 'ON', referenceOffset: '10' });

async function createOverride() {
  const context = await createConnectedRuntime();
  return { ...context, override: new SoundOverride(context.runtime, context.session) };
}

test('restores a setting that the starting settings block', async () => {
  const { override, simulator } = await createOverride();
  const startingSettings = simulator.getState().settings;
  await settlePromise(override.applyCandidate(BASS_BOOST));
  await settlePromise(override.applyCandidate(DYNAMIC_EQ));
  expect(simulator.getState().settings).toMatchObject({ bass: '54', dynamicEq: 'ON' });
  await settlePromise(override.restoreSound());
  expect(simulator.getState().settings).toEqual(startingSettings);
});

test('restores the trim of a channel that the starting mode does not use', async () => {
  const { override, simulator } = await createOverride();
  const candidate = { soundMode: 'MCH STEREO', settings: {}, channelTrims: { C: 3 } };
  await settlePromise(override.applyCandidate(candidate));
  expect(getInputMemory(simulator.getState()).channelTrims.C).toBe('53');
  await settlePromise(override.restoreSound());
  const state = simulator.getState();
  expect([state.soundMode, getInputMemory(state).channelTrims.C]).toEqual(['STEREO', '50']);
});

test('restores after a switch that is still unconfirmed', async () => {
  const { override, simulator, listCommands } = await createOverride();
  simulator.setFaults({ extraReplyDelayMs: 150 });
  void override.applyCandidate(FLAT);
  await jest.advanceTimersByTimeAsync(60);
  await settlePromise(override.restoreSound());
  expect(listCommands()).toEqual(['PSMULTEQ:FLAT', 'PSMULTEQ:AUDYSSEY']);
});

test('sends nothing when there is nothing to restore', async () => {
  const { override, writes } = await createOverride();
  await settlePromise(override.restoreSound());
  expect(writes).toEqual([]);
});

test('closes the sockets in the background after a failed restore', async () => {
  const { override, simulator, standIns } = await createOverride();
  await settlePromise(override.applyCandidate(FLAT));
  simulator.setFaults({ ignoredCommandPrefixes: ['PSMULTEQ:AUDYSSEY'] });
  standIns.isForeground.setState(false);
  const isRestored = await settlePromise(override.restoreSound());
  await jest.advanceTimersByTimeAsync(100);
  expect([isRestored, simulator.getOpenSocketCount()]).toEqual([false, 0]);
});

test('reports a restore that a scene superseded as failed, and lets the scene finish', async () => {
  const { override, runAction, store, receiverId } = await createOverride();
  const sceneId = addSampleScene(store, receiverId).id;
  await settlePromise(override.applyCandidate(BASS_BOOST));
  const restore = override.restoreSound();
  await jest.advanceTimersByTimeAsync(10);
  const { message } = await runAction({ type: 'runScene', sceneId });
  expect([await restore, message]).toEqual([false, 'Movie night is on at −27.5 dB.']);
});
