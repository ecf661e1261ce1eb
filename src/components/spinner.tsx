import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';

interface SpinnerProps {
  color?: ColorName;
  /** Omit it where adjacent text or a busy state already says what is in progress. */
  label?: string;
}

export function Spinner({ color = 'accentText', label }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  const hasLabel = label !== undefined;
  return (
    <ActivityIndicator
      color={colors[color]}
      accessible={hasLabel}
      accessibilityLabel={label}
      aria-hidden={!hasLabel}
    />
  );
}
