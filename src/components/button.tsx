import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import { PressableBase } from './pressable-base';
import { Spinner } from './spinner';
import { useControlColor } from './surface';
import { Text } from './text';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  accent: 'accentText',
  text: 'accentText',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends LabeledAction {
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  spokenLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const fillColor = variant === 'primary' && !isDisabled ? colors.accent : controlColor;
  const contentColor = isDisabled ? 'textSecondary' : CONTENT_COLORS[variant];
  return (
    <PressableBase
      label={spokenLabel}
      onPress={onPress}
      isDisabled={isDisabled || isLoading}
      isBusy={isLoading}
      disabledStyle={isDisabled && styles.disabled}
      style={[
        styles.button,
        styles[size],
        variant === 'text' ? styles.text : { backgroundColor: fillColor },
        style,
      ]}
    >
      {isLoading && <Spinner color={contentColor} />}
      {!isLoading && icon && <Icon icon={icon} size={19} color={contentColor} />}
      <Text
        variant={size === 'small' && variant !== 'text' ? 'label' : 'bodyStrong'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  small: { paddingHorizontal: spacing.lg },
  text: { minHeight: sizes.minTarget, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.6 },
});
