import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, type ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import { PressableBase } from './pressable-base';
import { Spinner } from './spinner';
import { useSelectableStyle } from './surface';
import { Text } from './text';

const ICON_SIZE = 18;

interface ChipProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  icon?: LucideIcon;
  iconColor?: ColorName;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Replaces `icon` with a spinner of the same size. */
  isBusy?: boolean;
  /** Fills this fraction of the chip, from 0 to 1. */
  progress?: number;
  /** Sets `label` in the monospace font. */
  isCode?: boolean;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  iconColor,
  trailingIcon,
  progress,
  isCode = false,
  spokenLabel = label,
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const { isSelected = false, isBusy = false } = pressableProps;
  const { colors } = useTheme();
  const selectableStyle = useSelectableStyle(isSelected);
  const contentColor = isSelected ? 'accentText' : 'textPrimary';
  return (
    <PressableBase
      label={spokenLabel}
      style={[styles.chip, selectableStyle, style]}
      {...pressableProps}
    >
      {progress !== undefined && (
        <View style={styles.progressTrack}>
          <View style={{ flex: progress, backgroundColor: applyOpacity(colors.accent, 0.25) }} />
        </View>
      )}
      {icon && (
        <View style={styles.icon}>
          {isBusy ? (
            <Spinner />
          ) : (
            <Icon icon={icon} size={ICON_SIZE} color={iconColor ?? contentColor} />
          )}
        </View>
      )}
      <Text
        variant={isCode ? 'code' : 'label'}
        color={contentColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color="textSecondary" />}
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  progressTrack: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  icon: { width: ICON_SIZE, alignItems: 'center' },
  label: { flexShrink: 1 },
});
