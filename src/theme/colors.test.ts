import { getContrast } from '../../test/support/contrast';
import { applyOpacity, darkColors, lightColors } from './colors';
import { SCENE_TINTS } from './scene-tints';

const foregrounds = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'nightModeAccent',
  'success',
  'danger',
  ...new Set(Object.values(SCENE_TINTS)),
];
const pairs = [
  ...foregrounds.flatMap((foreground) =>
    ['background', 'surface', 'surfaceRaised'].map((background) => [foreground, background]),
  ),
  ['onAccent', 'accent'],
  ['accentText', 'accentSurface'],
  ['textSecondary', 'accentSurface'],
  ['danger', 'dangerSurface'],
  ['textSecondary', 'dangerSurface'],
];

test.each([
  { themeName: 'dark', colors: darkColors },
  { themeName: 'light', colors: lightColors },
])('every text color of the $themeName theme has a contrast of 4.5 or more', ({ colors }) => {
  const failingPairs = pairs.filter(
    ([foreground, background]) => getContrast(colors[foreground], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});

test('applyOpacity appends a two-digit alpha channel', () => {
  expect(applyOpacity('#F2B35B', 0.02)).toBe('#F2B35B05');
});
