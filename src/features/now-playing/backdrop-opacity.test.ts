import { getContrast } from '../../../test/support/contrast';
import { darkColors, lightColors } from '../../theme/colors';
import { ART_OPACITIES } from './backdrop-opacity';

/** The color of a gray, from 0 to 255, drawn over `background` at `opacity`. */
function blendGray(background, grayLevel, opacity) {
  const channels = [1, 3, 5].map((index) => {
    const level = parseInt(background.slice(index, index + 2), 16);
    return Math.round(level + (grayLevel - level) * opacity);
  });
  return `#${channels.map((level) => level.toString(16).padStart(2, '0')).join('')}`;
}

describe.each([
  { scheme: 'dark', colors: darkColors, grayLevel: 255 },
  { scheme: 'light', colors: lightColors, grayLevel: 0 },
])('the worst art for the $scheme scheme', ({ scheme, colors, grayLevel }) => {
  test.each([
    { position: 'top', colorName: 'textPrimary', minContrast: 4.5 },
    { position: 'top', colorName: 'accentText', minContrast: 3 },
    { position: 'middle', colorName: 'textSecondary', minContrast: 4.5 },
    { position: 'middle', colorName: 'danger', minContrast: 4.5 },
  ])('leaves $colorName a contrast of $minContrast at the $position', (row) => {
    const backdrop = blendGray(colors.background, grayLevel, ART_OPACITIES[scheme][row.position]);
    expect(getContrast(colors[row.colorName], backdrop)).toBeGreaterThanOrEqual(row.minContrast);
  });
});
