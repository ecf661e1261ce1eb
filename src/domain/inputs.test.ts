import { findInputByName, getInputName, isInputCode, mergeInputs } from './inputs';

const createInputs = (names, visibility = {}, extraCodes = []) =>
  mergeInputs({ names, visibility, extraCodes });
const listNames = (inputs) => inputs.map((input) => input.displayName);

describe('mergeInputs', () => {
  test('lists each code once, in reported order', () => {
    const inputs = createInputs({ TV: '', '8K': '' }, { NET: true, TV: true }, ['BT', 'NET']);
    expect(inputs.map((input) => input.code)).toEqual(['TV', '8K', 'NET', 'BT']);
  });

  test('hides only the inputs that are reported as hidden', () => {
    const inputs = createInputs({ TV: '', CD: '', BD: '' }, { TV: true, CD: false });
    expect(inputs.map((input) => input.visible)).toEqual([true, false, true]);
  });

  test('trims a padded name', () => {
    expect(listNames(createInputs({ BD: '  Player    ' }))).toEqual(['Player']);
  });

  test.each(['', '      ', '\x06\xff\n', 'Bl\ufffd'])('uses the default name for %j', (name) => {
    expect(listNames(createInputs({ BD: name }))).toEqual(['Blu-ray']);
  });

  test('adds the default name to visible inputs that share a name', () => {
    expect(listNames(createInputs({ BD: 'Player', MPLAY: 'player' }))).toEqual([
      'Player (Blu-ray)',
      'player (Media Player)',
    ]);
  });

  test('adds no suffix where the other input is hidden', () => {
    const inputs = createInputs({ BD: 'Player', MPLAY: 'Player' }, { MPLAY: false });
    expect(listNames(inputs)).toEqual(['Player', 'Player']);
  });

  test('omits codes that select no input', () => {
    expect(createInputs({ '98': 'Loud' }, { SOURCE: true })).toEqual([]);
  });
});

test.each([
  { code: 'DVD', expected: 'Camera' },
  { code: 'MPLAY', expected: 'Media Player' },
  { code: 'SOURCE', expected: 'Same as main zone' },
  { code: 'USB DIRECT', expected: 'USB DIRECT' },
  { code: 'constructor', expected: 'constructor' },
])('names the code $code "$expected"', ({ code, expected }) => {
  expect(getInputName(createInputs({ DVD: 'Camera' }), code)).toBe(expected);
});

describe('findInputByName', () => {
  const inputs = createInputs(
    { BD: 'Player', MPLAY: 'Player', 'SAT/CBL': 'Game', GAME: 'Console', CD: 'Discs' },
    { CD: false },
  );

  test.each([
    { name: ' console', expected: 'GAME' },
    { name: 'Player (Blu-ray)', expected: 'BD' },
    { name: 'media player', expected: 'MPLAY' },
    { name: 'sat/cbl', expected: 'SAT/CBL' },
  ])('finds $expected by "$name"', ({ name, expected }) => {
    expect(findInputByName(inputs, name)).toMatchObject({ item: { code: expected } });
  });

  test('prefers a custom name to another input’s default name', () => {
    expect(findInputByName(inputs, 'Game')).toMatchObject({ item: { code: 'SAT/CBL' } });
  });

  test('reports a shared base name as ambiguous', () => {
    expect(findInputByName(inputs, 'Player')).toMatchObject({
      status: 'ambiguous',
      matches: [{ code: 'BD' }, { code: 'MPLAY' }],
    });
  });

  test('does not find a hidden input', () => {
    expect(findInputByName(inputs, 'Discs')).toEqual({ status: 'none' });
  });
});

describe('isInputCode', () => {
  test.each(['CD', 'SAT/CBL', '8K', 'FAVORITES', 'HDRADIO', 'USB DIRECT', 'PORTABLE_IN', 'SOURCE'])(
    'accepts %s',
    (text) => expect(isInputCode(text)).toBe(true),
  );

  test.each(['98', '985', '5', '98 ', ' 98', '98K', 'UP', 'up', 'UP 5', 'DOWN'])(
    'refuses %j, which could change a zone’s volume',
    (text) => expect(isInputCode(text)).toBe(false),
  );

  test.each([
    'ON',
    'Off',
    'MUON',
    'QUICK1',
    'smart1',
    'FAVORITE1',
    'SLP030',
    'CVFL 62',
    '?',
    'CD?',
  ])('refuses %j, which forms another command or a query', (text) =>
    expect(isInputCode(text)).toBe(false),
  );

  test.each(['', 'CD\rMV98', 'CD\n', 'CÉ', 'A'.repeat(26)])(
    'refuses %j, which is not 1 to 25 printable ASCII characters',
    (text) => expect(isInputCode(text)).toBe(false),
  );
});
