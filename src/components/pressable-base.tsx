import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { opacities, sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export type PressableRole = 'button' | 'link' | 'radio' | 'switch' | 'checkbox';

const CHECKABLE_ROLES: PressableRole[] = ['radio', 'switch', 'checkbox'];

interface PressableBaseProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'role'
> {
  /** The accessible name. */
  label: string;
  role?: PressableRole;
  /** Reported as "checked" for a radio, switch or checkbox, and as "selected" otherwise. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** `highlight` suits full-width rows, `scale` everything else. */
  feedback?: 'scale' | 'highlight';
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming. */
  disabledStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PressableBase({
  label,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  isBusy = false,
  feedback = 'scale',
  style,
  disabledStyle = styles.disabled,
  ...pressableProps
}: PressableBaseProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const pressedStyle =
    feedback === 'highlight'
      ? { backgroundColor: colors.pressedOverlay }
      : [styles.dimmed, !isMotionReduced && styles.scaled];
  // ARIA does not allow aria-selected on a button, but VoiceOver and TalkBack both speak the state.
  const selectionProps = CHECKABLE_ROLES.includes(role)
    ? { 'aria-checked': isSelected }
    : { accessibilityState: { selected: isSelected } };
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        isDisabled && disabledStyle,
      ]}
      {...selectionProps}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.minTarget, minHeight: sizes.minTarget },
  dimmed: { opacity: opacities.pressed },
  scaled: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: opacities.disabled },
});
