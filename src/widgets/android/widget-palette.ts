import type { HexColor } from 'react-native-android-widget';

import { darkColors, lightColors, type ColorName } from '../../theme/colors';

export type Appearance = 'light' | 'dark';
export type WidgetPalette = Record<ColorName, HexColor>;

/** The theme's colors in the widget library's narrower type. */
export const WIDGET_PALETTES = { light: lightColors, dark: darkColors } as Record<
  Appearance,
  WidgetPalette
>;
