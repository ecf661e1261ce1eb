import { applyOpacity, darkColors, lightColors } from './colors';
import { SCENE_TINTS } from './scene-tints';

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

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
