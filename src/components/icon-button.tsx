import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../theme/colors';
import { radii, sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import { PressableBase, type PressableRole } from './pressable-base';
import { useControlColor } from './surface';
import { useHoldToRepeat } from './use-hold-to-repeat';

const ICON_COLORS = {
  filled: 'textPrimary',
  plain: 'textPrimary',
  primary: 'onAccent',
  danger: 'danger',
  inverse: 'background',
} satisfies Record<string, ColorName>;

const PILL_ASPECT_RATIO = 72 / 52;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  shape?: 'circle' | 'pill' | 'square';
  /** The height. */
  size?: number;
  iconSize?: number;
  iconColor?: ColorName;
  isIconFilled?: boolean;
  role?: PressableRole;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Repeats `onPress` while the button is held. */
  shouldRepeat?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  onPress,
  variant = 'filled',
  shape = 'circle',
  size = sizes.minTarget,
  iconSize,
  iconColor = ICON_COLORS[variant],
  isIconFilled,
  shouldRepeat = false,
  style,
  ...stateProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const fillColors = {
    filled: useControlColor(),
    plain: 'transparent',
    primary: colors.accent,
    danger: colors.dangerSurface,
    inverse: colors.textPrimary,
  };
  const repeatProps = useHoldToRepeat(onPress, stateProps.isDisabled);
  return (
    <PressableBase
      {...stateProps}
      {...(shouldRepeat ? repeatProps : { onPress })}
      style={[
        styles.button,
        {
          width: shape === 'pill' ? size * PILL_ASPECT_RATIO : size,
          height: size,
          borderRadius: shape === 'square' ? radii.control : radii.round,
          backgroundColor: fillColors[variant],
        },
        style,
      ]}
    >
      <Icon icon={icon} size={iconSize} color={iconColor} isFilled={isIconFilled} />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
