import { buildSceneFields } from '../../test/support/stored-records';
import { sceneEntrySchema, validateScene } from './scene-validation';

const validateFields = (overrides, options = {}) =>
  validateScene(buildSceneFields(overrides), {
    ceilingRaw: 60,
    hasDbScale: true,
    unit: 'db',
    ...options,
  });

describe('validateScene', () => {
  test('trims the name', () => {
    expect(validateFields({ name: ' Film ' })).toEqual({
      fields: buildSceneFields({ name: 'Film' }),
    });
  });

  test('refuses a blank name', () => {
    expect(validateFields({ name: '  ' })).toEqual({ errors: { name: 'Give the scene a name.' } });
  });

  test.each(['a', 'e\u0301', '🍿', '👨‍👩‍👧‍👦', '🇩🇪'])('counts %s as one character', (character) => {
    expect(validateFields({ name: character.repeat(24) })).toHaveProperty('fields');
    expect(validateFields({ name: character.repeat(25) })).toEqual({
      errors: { name: 'Use 24 characters or fewer.' },
    });
  });

  test('accepts a volume at the ceiling', () => {
    expect(validateFields({ volumeRaw: 60 })).toHaveProperty('fields.volumeRaw', 60);
  });

  test.each([
    { options: {}, expected: 'Above your volume limit of −20 dB (60).' },
    { options: { unit: 'raw' }, expected: 'Above your volume limit of 60 (−20 dB).' },
    { options: { hasDbScale: false }, expected: 'Above your volume limit of 60.' },
  ])('refuses a volume above the ceiling with "$expected"', ({ options, expected }) => {
    expect(validateFields({ volumeRaw: 60.5 }, options)).toEqual({
      errors: { volumeRaw: expected },
    });
  });

  test('refuses a Zone 2 volume above the ceiling', () => {
    expect(validateFields({ zone2Action: 'on', zone2VolumeRaw: 61 })).toEqual({
      errors: { zone2VolumeRaw: 'Above your volume limit of −20 dB (60).' },
    });
  });

  test('ignores the ceiling for a Zone 2 volume that the scene does not set', () => {
    expect(validateFields({ zone2Action: 'off', zone2VolumeRaw: 61 })).toHaveProperty('fields');
  });

  test.each([
    { field: 'inputCode', value: '' },
    { field: 'inputCode', value: 'SOURCE' },
    { field: 'inputCode', value: 'CD\rMV98' },
    { field: 'volumeRaw', value: NaN },
    { field: 'volumeRaw', value: -1 },
    { field: 'soundMode', value: 'QUICK1' },
    { field: 'soundFavoriteSlot', value: 4 },
    { field: 'zone2InputCode', value: '98' },
  ])('refuses $value as $field', ({ field, value }) => {
    expect(validateFields({ [field]: value })).toEqual({ errors: { [field]: expect.any(String) } });
  });

  test('lets Zone 2 follow the main zone', () => {
    const result = validateFields({ zone2Action: 'on', zone2InputCode: 'SOURCE' });
    expect(result).toHaveProperty('fields.zone2InputCode', 'SOURCE');
  });

  test('reports every invalid field at once', () => {
    expect(validateFields({ name: '', volumeRaw: 70 })).toEqual({
      errors: { name: expect.any(String), volumeRaw: expect.any(String) },
    });
  });
});

test('a scene entry gets defaults and has no ceiling', () => {
  const entry = { id: 'movie', name: 'Movie night', inputCode: 'BD', volumeRaw: 98 };
  expect(sceneEntrySchema.validate(entry)).toEqual({
    value: buildSceneFields({ ...entry, soundMode: null }),
  });
});
