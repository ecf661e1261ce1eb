import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import Settings from 'lucide-react-native/icons/settings';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Grid } from '../../components/grid';
import { Icon } from '../../components/icon';
import { PressableBase } from '../../components/pressable-base';
import { useControlColor } from '../../components/surface';
import { Text } from '../../components/text';
import type { MenuKey } from '../../domain/action';
import { radii, spacing } from '../../theme/metrics';
import { useRuntime, useServices, useSession } from '../runtime/runtime-context';
import { CursorPad } from './cursor-pad';

const MIN_PAD_DIAMETER = 190;
const MAX_PAD_DIAMETER = 290;
/** Leaves room for the title and the function keys, so that the sheet does not scroll. */
const PAD_WINDOW_HEIGHT_RATIO = 0.46;

const FUNCTION_KEYS: { menuKey: MenuKey; label: string; icon: LucideIcon }[] = [
  { menuKey: 'back', label: 'Back', icon: Undo2 },
  { menuKey: 'info', label: 'Info', icon: Info },
  { menuKey: 'option', label: 'Option', icon: Ellipsis },
  { menuKey: 'setup', label: 'Setup', icon: Settings },
];

/** Shows no result: the receiver never answers a key, and the banner reports a lost connection. */
function usePressKey(): (key: MenuKey) => void {
  const runtime = useRuntime();
  const receiverId = useSession().record.id;
  const { haptics } = useServices();
  return (key) => {
    haptics.playStep();
    void runtime.executeAction({ type: 'pressMenuKey', key }, { receiverId });
  };
}

export function MenuKeys({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const pressKey = usePressKey();
  const backgroundColor = useControlColor();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const fittingDiameter = Math.min(MAX_PAD_DIAMETER, height * PAD_WINDOW_HEIGHT_RATIO);
  return (
    <View style={[styles.keys, isLandscape && styles.landscapeKeys]}>
      <CursorPad
        diameter={2 * Math.round(Math.max(MIN_PAD_DIAMETER, fittingDiameter) / 2)}
        isDisabled={isDisabled}
        onPressKey={pressKey}
      />
      <View style={isLandscape && styles.landscapeGrid}>
        <Grid columnCount={isLandscape ? 2 : FUNCTION_KEYS.length}>
          {FUNCTION_KEYS.map(({ menuKey, label, icon }) => (
            <PressableBase
              key={menuKey}
              label={label}
              isDisabled={isDisabled}
              onPress={() => pressKey(menuKey)}
              style={[styles.functionKey, { backgroundColor }]}
            >
              <Icon icon={icon} />
              <Text variant="caption">{label}</Text>
            </PressableBase>
          ))}
        </Grid>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { gap: spacing.xxl },
  landscapeKeys: { flexDirection: 'row', alignItems: 'center' },
  landscapeGrid: { flex: 1 },
  functionKey: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
});
