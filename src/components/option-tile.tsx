import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { Icon } from './icon';
import { PressableBase, type PressableRole } from './pressable-base';
import { useSelectableStyle } from './surface';
import { Text } from './text';
import { useIsNarrowWindow } from './use-is-narrow-window';

interface OptionTileProps {
  label: string;
  onPress: () => void;
  /** With an icon the content is a row; without one it is centered. */
  icon?: LucideIcon;
  caption?: string;
  role?: PressableRole;
  isSelected?: boolean;
  isDisabled?: boolean;
  spokenLabel?: string;
}

export function OptionTile({
  label,
  icon,
  caption,
  role = 'radio',
  isSelected = false,
  spokenLabel = [label, caption].filter(Boolean).join(' '),
  ...pressableProps
}: OptionTileProps): ReactElement {
  const selectableStyle = useSelectableStyle(isSelected);
  const isNarrow = useIsNarrowWindow();
  const rowVariant = isNarrow ? 'smallLabel' : 'label';
  const color = isSelected ? 'accentText' : 'textPrimary';
  const align = icon ? 'left' : 'center';
  return (
    <PressableBase
      role={role}
      label={spokenLabel}
      isSelected={isSelected}
      style={[
        styles.tile,
        isNarrow && styles.narrowTile,
        !icon && styles.centeredTile,
        selectableStyle,
      ]}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} size={isNarrow ? 20 : 24} color={color} />}
      <View style={styles.texts}>
        <Text
          variant={icon ? rowVariant : 'subheading'}
          color={color}
          align={align}
          numberOfLines={2}
        >
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="footnote" color={isSelected ? color : 'textSecondary'} align={align}>
            {caption}
          </Text>
        )}
      </View>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control + 2,
  },
  narrowTile: { gap: spacing.sm, paddingHorizontal: spacing.gap },
  centeredTile: { minHeight: 64, paddingHorizontal: spacing.xs },
  texts: { flex: 1 },
});
