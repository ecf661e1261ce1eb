import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch } from 'react-native';
import { opacities } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled' | 'disabledReason'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const isDisabled = rowProps.isDisabled === true || rowProps.disabledReason !== undefined;
  return (
    <ListRow
      {...rowProps}
      accessory={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          accessibilityState={{ checked: isOn }}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={8}
          trackColor={{ false: colors.track, true: colors.accent }}
          thumbColor={colors.switchThumb}
          ios_backgroundColor={colors.track}
          style={isDisabled && styles.disabled}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // iOS dims a disabled switch by itself.
  disabled: { opacity: Platform.OS === 'ios' ? 1 : opacities.disabled },
});
