import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True at the text sizes that need the width of a second column or of a decoration. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
