import { Tabs } from 'expo-router/js-tabs';
import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import HouseWifi from 'lucide-react-native/icons/house-wifi';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/icon';
import { sizes } from '../../theme/metrics';
import { type Theme, useStyles, useTheme } from '../../theme/theme';

const TABS = [
  { name: 'index', title: 'Home', icon: CircleGauge },
  { name: 'zones', title: 'Zones', icon: HouseWifi },
  { name: 'scenes', title: 'Scenes', icon: Clapperboard },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export function TabsLayout(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + insets.bottom }],
        tabBarLabelStyle: styles.label,
        tabBarItemStyle: styles.item,
        tabBarAllowFontScaling: false,
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? 'accentText' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.background, borderTopColor: colors.border, elevation: 0 },
    item: { minHeight: sizes.tabBar },
    label: { fontSize: 11, lineHeight: 14, fontWeight: '500', overflow: 'visible' },
  });
