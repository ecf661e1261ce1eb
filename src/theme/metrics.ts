export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between neighboring cards, tiles and buttons. */
  gap: 10,
  md: 12,
  lg: 16,
  /** The screen margin. */
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radii = { small: 12, control: 16, card: 20, sheet: 32, round: 999 } as const;

export const sizes = {
  minTarget: 44,
  button: 54,
  row: 54,
  /** Home's input and sound mode tiles, and the banner that replaces them. */
  tile: 60,
  /** Without the bottom safe area inset. */
  tabBar: 50,
  selectedBorder: 1.5,
  maxContentWidth: 560,
  maxDialogWidth: 330,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.38, tintSurface: 0.15 } as const;

export const durationsMs = { fast: 150, normal: 200, pulse: 2400 } as const;
