import { buildSceneFields } from '../../../test/support/stored-records';
import { describeScenesAboveLimit } from './limit-notes';

const ONE_SCENE_NOTE = '1 scene is set louder and will run at this limit.';

test.each([
  { fields: { volumeRaw: 50 }, expected: undefined },
  { fields: { volumeRaw: 50.5 }, expected: ONE_SCENE_NOTE },
  { fields: { volumeRaw: 40, zone2Action: 'on', zone2VolumeRaw: 51 }, expected: ONE_SCENE_NOTE },
  { fields: { volumeRaw: 40, zone2Action: 'off', zone2VolumeRaw: 51 }, expected: undefined },
])('describes $fields at a limit of 50 as $expected', ({ fields, expected }) => {
  expect(describeScenesAboveLimit([buildSceneFields(fields)], 50)).toBe(expected);
});
