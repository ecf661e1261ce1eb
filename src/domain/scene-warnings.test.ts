import { buildSceneFields, SAMPLE_INPUTS } from '../../test/support/stored-records';
import { listSceneWarnings, type SceneEnvironment } from './scene-warnings';

const ENVIRONMENT: SceneEnvironment = {
  inputs: SAMPLE_INPUTS,
  favorites: [{ slot: 1, name: 'Late show' }],
  ceilingRaw: 60,
  hasDbScale: true,
  unit: 'db',
};

test.each([
  { scene: { volumeRaw: 60, soundFavoriteSlot: 1 }, expected: [] },
  { scene: { volumeRaw: 60.5 }, expected: ['Above your limit, plays at −20 dB'] },
  { scene: { inputCode: 'SAT/CBL' }, expected: ['Input no longer on the receiver'] },
  { scene: { inputCode: 'DVD' }, expected: ['Input no longer on the receiver'] },
  { scene: { inputCode: 'BT' }, expected: [] },
  { scene: { soundFavoriteSlot: 2 }, expected: ['Sound favorite is empty'] },
  { scene: { zone2Action: 'on', zone2VolumeRaw: 61 }, expected: ['Zone 2 is above your limit'] },
  { scene: { zone2Action: 'on', zone2InputCode: 'SOURCE' }, expected: [] },
  {
    scene: { zone2Action: 'on', zone2InputCode: 'DVD' },
    expected: ['Zone 2 input no longer on the receiver'],
  },
  { scene: { zone2Action: 'off', zone2InputCode: 'DVD', zone2VolumeRaw: 61 }, expected: [] },
])('lists $expected for $scene', ({ scene, expected }) => {
  expect(listSceneWarnings(buildSceneFields(scene), ENVIRONMENT)).toEqual(expected);
});

test('accepts an unlisted input on a CD receiver', () => {
  const scene = buildSceneFields({ inputCode: 'AUXB' });
  expect(listSceneWarnings(scene, { ...ENVIRONMENT, hasDbScale: false })).toEqual([]);
});
