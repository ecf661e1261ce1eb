import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

/** Always decorative: adjacent text or a busy state says what is in progress. */
export function Spinner({ color = 'accentText' }: { color?: ColorName }): ReactElement {
  const { colors } = useTheme();
  return (
    // `ActivityIndicator` does not map `aria-hidden` to the native props, as `View` does.
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
