import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorName } from '../theme/colors';
import { opacities } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import { Spinner } from './spinner';

interface IconBadgeProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isBusy?: boolean;
}

/** An icon on a rounded square of its own tint. */
export function IconBadge({
  icon,
  color = 'accentText',
  size = 40,
  isBusy = false,
}: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors[color], opacities.tintSurface);
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      {isBusy ? <Spinner color={color} /> : <Icon icon={icon} size={size * 0.52} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
