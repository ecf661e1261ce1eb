import { buildReceiver } from '../../test/support/stored-records';
import { createReceiverState } from './receiver-state';
import {
  createBlankScene,
  createSceneFromState,
  createStarterScenes,
  getModerateVolume,
} from './scene-drafts';

const { capabilities } = buildReceiver();
const AV_RECEIVER = buildReceiver({
  capabilities: { ...capabilities, soundModeCommands: ['MOVIE', 'GAME', 'STEREO'] },
});
const CD_RECEIVER = buildReceiver({
  capabilities: { ...capabilities, hasDbScale: false, volumeMaxRaw: 60 },
});

function buildInput(code: string, displayName: string, visible = true) {
  return { code, displayName, visible };
}

test.each([
  { title: 'the dB scale', receiver: AV_RECEIVER, expected: 45 },
  { title: 'the CD scale', receiver: CD_RECEIVER, expected: 15 },
  { title: 'a ceiling of 30.5', receiver: { ...AV_RECEIVER, ceilingRaw: 30.5 }, expected: 30 },
  { title: 'a night limit of 20', receiver: { ...AV_RECEIVER, nightCeilingRaw: 20 }, expected: 45 },
])('the moderate volume is $expected for $title', ({ receiver, expected }) => {
  expect(getModerateVolume(receiver, 'main')).toBe(expected);
});

test('a starter scene follows the name of an input, not its code', () => {
  expect(createStarterScenes(AV_RECEIVER, [buildInput('BD', 'Xbox')])).toMatchObject([
    { name: 'Gaming', icon: 'gamepad', inputCode: 'BD', soundMode: 'GAME' },
  ]);
});

test('a hidden input gets no starter scene', () => {
  expect(createStarterScenes(AV_RECEIVER, [buildInput('BD', 'Blu-ray', false)])).toEqual([]);
});

test('a starter scene has no sound mode that the receiver lacks', () => {
  expect(createStarterScenes(CD_RECEIVER, [buildInput('CD', 'CD')])).toMatchObject([
    { soundMode: null },
  ]);
});

test('an input without a template gives its starter scene its own name', () => {
  expect(createStarterScenes(AV_RECEIVER, [buildInput('AUX1', 'Piano')])).toMatchObject([
    { name: 'Piano' },
  ]);
});

test('a blank scene starts on the first visible input', () => {
  const inputs = [buildInput('BD', 'Blu-ray', false), buildInput('CD', 'CD')];
  expect(createBlankScene(AV_RECEIVER, inputs)).toMatchObject({ name: '', inputCode: 'CD' });
});

test('a scene from the state stores the command code of the reported mode', () => {
  const state = { ...createReceiverState(), soundMode: 'AURO-2D SURROUND' };
  expect(createSceneFromState(AV_RECEIVER, [], state).soundMode).toBe('AURO2DSURR');
});

test('a scene from the state includes a Zone 2 that is playing', () => {
  const state = createReceiverState();
  state.zones.zone2 = { power: true, volumeRaw: 38, mute: false, inputCode: 'SOURCE' };
  expect(createSceneFromState(AV_RECEIVER, [], state)).toMatchObject({
    zone2Action: 'on',
    zone2InputCode: 'SOURCE',
    zone2VolumeRaw: 38,
  });
});
