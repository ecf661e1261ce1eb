import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** True inside a container that is filled with `colors.surface`: a card, a sheet or a dialog. */
export const IsOnSurfaceContext = createContext(false);

/** The fill that distinguishes a control from its container. */
export function useControlColor(): string {
  const { colors } = useTheme();
  return useContext(IsOnSurfaceContext) ? colors.surfaceRaised : colors.surface;
}

/** The border has the same width in both states, so that a selection moves nothing. */
export function useSelectableStyle(isSelected: boolean): ViewStyle {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  return {
    backgroundColor: isSelected ? colors.accentSurface : controlColor,
    borderColor: isSelected ? colors.accentText : controlColor,
    borderWidth: sizes.selectedBorder,
  };
}
