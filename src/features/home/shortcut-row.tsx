import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Move from 'lucide-react-native/icons/move';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { PressableBase, type PressableRole } from '../../components/pressable-base';
import { Text } from '../../components/text';
import { useToast } from '../../components/toast';
import type { Capabilities } from '../../domain/receiver';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useIsHttpControl } from '../connection/use-is-http-control';
import { useServices } from '../runtime/runtime-context';
import { useClientState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useIsNightModeActive, useReceiver } from '../runtime/use-stored';
import { useSleepCountdownText } from '../sleep/use-sleep-countdown';
import type { HomeLayout } from './home-layout';

/** Four captions share the width of a narrow phone. */
const MAX_FONT_SCALE = 1.6;

interface ShortcutProps {
  icon: LucideIcon;
  caption: string;
  label?: string;
  color?: ColorName;
  role?: PressableRole;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function Shortcut({
  icon,
  caption,
  label = caption,
  color = 'textSecondary',
  ...pressableProps
}: ShortcutProps): ReactElement {
  return (
    <PressableBase label={label} style={styles.shortcut} {...pressableProps}>
      <Icon icon={icon} color={color} isFilled={pressableProps.isSelected} />
      <Text
        variant="footnote"
        color={color}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {caption}
      </Text>
    </PressableBase>
  );
}

interface RouteShortcutProps extends Pick<ShortcutProps, 'icon' | 'caption' | 'label' | 'color'> {
  href: Href;
  /** For a feature that needs port 23: the toast that replaces it during HTTP control. */
  httpMessage?: string;
}

function RouteShortcut({ href, httpMessage, ...props }: RouteShortcutProps): ReactElement {
  const showToast = useToast();
  const isConnected = useIsConnected();
  const isHttpControl = useIsHttpControl();
  if (isHttpControl && httpMessage !== undefined) {
    return (
      <Shortcut
        {...props}
        icon={Lock}
        label={`${props.label ?? props.caption}, unavailable`}
        onPress={() => showToast({ message: httpMessage, tone: 'warning' })}
      />
    );
  }
  return <Shortcut {...props} isDisabled={!isConnected} onPress={() => router.navigate(href)} />;
}

function SleepShortcut(): ReactElement {
  const countdownText = useSleepCountdownText();
  const runningProps = countdownText !== null && {
    caption: countdownText,
    label: `Sleep, ${countdownText} left`,
    color: 'accentText' as const,
  };
  return (
    <RouteShortcut
      icon={Timer}
      caption="Sleep"
      href="/sheets/sleep"
      httpMessage="The sleep timer isn’t available while another app is controlling the receiver."
      {...runningProps}
    />
  );
}

/** Night Mode is the app's own setting, so it needs no connection. */
function NightModeShortcut(): ReactElement {
  const { haptics } = useServices();
  const executeAction = useExecuteAction();
  const isActive = useIsNightModeActive();

  function toggleNightMode(): void {
    haptics.playStep();
    void executeAction({ type: 'setNightMode', isOn: !isActive });
  }

  return (
    <Shortcut
      icon={Moon}
      caption="Night"
      label="Night Mode"
      role="switch"
      color={isActive ? 'nightModeAccent' : 'textSecondary'}
      isSelected={isActive}
      onPress={toggleNightMode}
    />
  );
}

function hasSoundSettings(capabilities: Capabilities): boolean {
  const { hasAudyssey, hasDirac, hasChannelTrims, settingIds } = capabilities;
  return hasAudyssey || hasDirac || hasChannelTrims || settingIds.length > 0;
}

/**
 * No profile lists the menu, which only a probe of port 23 finds. It is assumed for a listed AV
 * receiver until that probe completes, so that the row does not shift on the first connection.
 */
function useHasMenuShortcut(): boolean {
  const isProbed = useClientState(
    ({ connection, probeStage }) => connection.transport === 'tcp' && probeStage === 'complete',
  );
  return useReceiver(
    ({ capabilities, mode }) =>
      capabilities.hasMenu || (!isProbed && mode !== 'experimental' && capabilities.hasDbScale),
  );
}

export function ShortcutRow({ layout }: { layout: HomeLayout }): ReactElement {
  const capabilities = useReceiver((receiver) => receiver.capabilities);
  const hasMenuShortcut = useHasMenuShortcut();
  return (
    <View style={[styles.row, { minHeight: layout.buttonSize }]}>
      {hasSoundSettings(capabilities) && (
        <RouteShortcut
          icon={SlidersHorizontal}
          caption="Sound"
          href="/sound"
          httpMessage="Sound settings aren’t available while another app is controlling the receiver."
        />
      )}
      {capabilities.sleepMaxMinutes > 0 && <SleepShortcut />}
      <NightModeShortcut />
      {hasMenuShortcut && <RouteShortcut icon={Move} caption="Menu" href="/sheets/menu-remote" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  shortcut: {
    width: '25%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
