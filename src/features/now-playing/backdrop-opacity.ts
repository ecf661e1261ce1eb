/**
 * How much of the blurred art shows over the screen's background. Even with all-white or all-black
 * art, `top` keeps the contrast of primary text and `middle` that of every text color.
 */
export const ART_OPACITIES = {
  dark: { top: 0.36, middle: 0.18 },
  light: { top: 0.24, middle: 0.08 },
};
