import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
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
  // react-native-web reads the color of the "on" thumb from a prop that React Native ignores.
  const thumbProps = { thumbColor: colors.switchThumb, activeThumbColor: colors.switchThumb };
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
          ios_backgroundColor={colors.track}
          style={isDisabled && styles.disabled}
          {...thumbProps}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: opacities.disabled } });
