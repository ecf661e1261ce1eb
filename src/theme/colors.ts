export const darkColors = {
  background: '#0B0B0D',
  surface: '#17171A',
  surfaceRaised: '#242428',
  border: '#2C2C31',
  track: '#3A3A40',
  textPrimary: '#F5F3EF',
  textSecondary: '#A5A29C',
  accent: '#F2B35B',
  onAccent: '#1A1205',
  accentText: '#F2B35B',
  accentSurface: '#33291A',
  nightModeAccent: '#A9B1FF',
  success: '#5FD39A',
  danger: '#FF8577',
  dangerSurface: '#3A1D1B',
  knobTop: '#2D2D32',
  knobBottom: '#131315',
  knobEdge: '#45454C',
  switchThumb: '#FFFFFF',
  pressedOverlay: '#FFFFFF12',
  backdrop: '#000000A6',
  shadow: '#00000099',
  tintAmber: '#F2B35B',
  tintTeal: '#7FD1C7',
  tintPink: '#F09AB5',
  tintGreen: '#B5D98A',
  tintBlue: '#8FBCFF',
  tintViolet: '#C3A9FF',
  tintCoral: '#FFA07E',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

export const lightColors: Colors = {
  background: '#F4F2EE',
  surface: '#FFFFFF',
  surfaceRaised: '#E9E6E0',
  border: '#DEDAD2',
  track: '#CFCAC0',
  textPrimary: '#17161A',
  textSecondary: '#625F5A',
  accent: '#F0A840',
  onAccent: '#1A1205',
  accentText: '#8F5400',
  accentSurface: '#FBE9CC',
  nightModeAccent: '#4450C8',
  success: '#13764A',
  danger: '#B72D1F',
  dangerSurface: '#FBE0DC',
  knobTop: '#FFFFFF',
  knobBottom: '#E5E1D8',
  knobEdge: '#DEDAD2',
  switchThumb: '#FFFFFF',
  pressedOverlay: '#17161A0F',
  backdrop: '#17161A73',
  shadow: '#17161A30',
  tintAmber: '#8F5400',
  tintTeal: '#0B6B63',
  tintPink: '#A8305C',
  tintGreen: '#46690F',
  tintBlue: '#2456B3',
  tintViolet: '#6540B8',
  tintCoral: '#A63F14',
};

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
