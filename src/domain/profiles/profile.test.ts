import { findCategory } from './model-name';
import { findProfile, getProfile } from './profile';
import profiles from './profiles.json';

test.each([
  ['*AVR-X2000', 'avr-x2000'],
  ['Denon AVC-X3700H', 'avr-x3700h'],
  ['AVC-X4500H', 'avr-x4500h'],
  ['AVCX3800H', 'avr-x3800h'],
  ['AVCX3800H E2/EA', 'avr-x3800h'],
  ['AV 20', 'av20'],
  ['Marantz AV20', 'av20'],
  [' marantz cinema 70S ', 'cinema-70s'],
])('finds the profile of %p', (modelName, expectedId) => {
  expect(findProfile(modelName)?.id).toBe(expectedId);
});

test.each(['AVR-X3800', 'AVR-X380', 'AVR-X3800HA', 'DRA-900H', 'AV 10', 'Denon', ''])(
  'finds no profile for %p',
  (modelName) => {
    expect(findProfile(modelName)).toBeNull();
  },
);

test('every listed model name finds its own profile', () => {
  for (const { id, models } of profiles) {
    expect(models.map((model) => findProfile(model)?.id)).toEqual(models.map(() => id));
  }
});

test('gets a profile by id', () => {
  expect(getProfile('sr6011')).toMatchObject({ brand: 'Marantz', zoneCount: 2, hasHeos: false });
});

test('gets no profile for an unknown id', () => {
  expect(getProfile('avr-0')).toBeNull();
});

test.each(profiles)('$id has a valid brand and evidence, and a source', (profile) => {
  expect(['Denon', 'Marantz']).toContain(profile.brand);
  expect(['deviceDescription', 'excerpts']).toContain(profile.evidence);
  expect(profile.sources).not.toHaveLength(0);
});

test.each([
  ['Denon CEOL', 'cdReceiver'],
  ['M-CR612', 'cdReceiver'],
  ['RCD-N12', 'cdReceiver'],
  ['DRA-N4', 'cdReceiver'],
  ['DRA-900H', 'stereoReceiver'],
  ['NR1200', 'stereoReceiver'],
  ['NR1711', 'avReceiver'],
  ['Denon AVC-A110', 'avReceiver'],
  ['HEOS AVR', null],
  ['Denon Home 150', null],
])('the category of %p is %p', (modelName, expected) => {
  expect(findCategory(modelName)).toBe(expected);
});
