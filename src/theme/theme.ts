import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const darkTheme: Theme = { isDark: true, colors: darkColors };
const lightTheme: Theme = { isDark: false, colors: lightColors };

/** Follows the system color scheme; dark when the system states none. */
export function useTheme(): Theme {
  return useColorScheme() === 'light' ? lightTheme : darkTheme;
}

type StyleFactory<Styles> = (theme: Theme) => Styles;

const stylesByFactory = new WeakMap<StyleFactory<unknown>, Map<Theme, unknown>>();

function getStyles<Styles>(createStyles: StyleFactory<Styles>, theme: Theme): Styles {
  const stylesByTheme = stylesByFactory.get(createStyles) ?? new Map<Theme, unknown>();
  if (!stylesByTheme.has(theme)) {
    stylesByTheme.set(theme, createStyles(theme));
    stylesByFactory.set(createStyles, stylesByTheme);
  }
  return stylesByTheme.get(theme) as Styles;
}

/** Calls `createStyles` once per theme. Declare it at module level, since it is the cache key. */
export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  return getStyles(createStyles, useTheme());
}
