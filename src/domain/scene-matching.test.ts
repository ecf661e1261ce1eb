import { buildSceneFields } from '../../test/support/stored-records';
import { createReceiverState } from './receiver-state';
import { isSceneActive, type SceneState } from './scene-matching';

const LIMITS = {
  main: { limitRaw: 70, stepRaw: 0.5, source: 'ceiling' },
  zone2: { limitRaw: 70, stepRaw: 1, source: 'ceiling' },
} as const;

function buildState({ main = {}, zone2 = {}, ...overrides } = {}): SceneState {
  const { zones } = createReceiverState();
  return {
    zones: {
      ...zones,
      main: { power: true, volumeRaw: 50.5, mute: false, inputCode: 'BD', ...main },
      zone2: { power: true, volumeRaw: 40, mute: false, inputCode: 'NET', ...zone2 },
    },
    soundMode: 'DOLBY ATMOS',
    soundModeGroup: 'movie',
    ...overrides,
  };
}

test.each([
  { title: 'the same state', state: {}, expected: true },
  { title: 'a muted main zone', state: { main: { mute: true } }, expected: true },
  { title: 'an unreported power state', state: { main: { power: null } }, expected: true },
  { title: 'an unreported mode group', state: { soundModeGroup: null }, expected: true },
  { title: 'standby', state: { main: { power: false } }, expected: false },
  { title: 'another input', state: { main: { inputCode: 'CD' } }, expected: false },
  { title: 'another volume', state: { main: { volumeRaw: 51 } }, expected: false },
  { title: 'another mode group', state: { soundModeGroup: 'music' }, expected: false },
])('returns $expected for $title', ({ state, expected }) => {
  expect(isSceneActive(buildSceneFields(), buildState(state), LIMITS)).toBe(expected);
});

test.each([
  { scene: { soundMode: null }, expected: true },
  { scene: { soundMode: 'DOLBY DIGITAL' }, expected: true },
  { scene: { soundMode: 'STEREO' }, expected: false },
  { scene: { soundMode: 'AUTO' }, expected: false },
  { scene: { zone2Action: 'off' }, expected: false },
  { scene: { zone2Action: 'on' }, expected: true },
  { scene: { zone2Action: 'on', zone2InputCode: 'NET', zone2VolumeRaw: 40 }, expected: true },
  { scene: { zone2Action: 'on', zone2VolumeRaw: 41 }, expected: false },
])('returns $expected for the scene $scene', ({ scene, expected }) => {
  expect(isSceneActive(buildSceneFields(scene), buildState(), LIMITS)).toBe(expected);
});

test('matches a volume that was clamped to the limit', () => {
  const state = buildState({ main: { volumeRaw: 70 } });
  expect(isSceneActive(buildSceneFields({ volumeRaw: 80 }), state, LIMITS)).toBe(true);
});

test('ignores the Zone 2 action on a receiver without Zone 2', () => {
  const scene = buildSceneFields({ zone2Action: 'off' });
  expect(isSceneActive(scene, buildState(), { ...LIMITS, zone2: null })).toBe(true);
});
