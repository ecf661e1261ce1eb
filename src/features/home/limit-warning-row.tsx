import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabeledAction } from '../../components/button';
import { Icon } from '../../components/icon';
import { PressableBase } from '../../components/pressable-base';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { useDisplayedState } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useReceiver, useVolumeLimit } from '../runtime/use-stored';
import { useIsVolumeAdjustable } from '../runtime/use-zone-volume';
import { ReplaceableRow } from './replaceable-row';

/** Longer than the app's own correction after Night Mode starts, which needs no warning. */
const WARNING_DELAY_MS = 400;
/** The message and two buttons share the height of a row of chips. */
const MAX_FONT_SCALE = 1.25;

function useHasStayedAboveLimit(): boolean {
  const { limitRaw } = useVolumeLimit('main');
  const isVolumeConfirmed = useIsVolumeAdjustable('main');
  const isAboveLimit =
    useDisplayedState((state) => (state.zones.main.volumeRaw ?? 0) > limitRaw) && isVolumeConfirmed;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  if (hasDelayElapsed && !isAboveLimit) setHasDelayElapsed(false);
  useEffect(() => {
    if (!isAboveLimit) return;
    const timer = setTimeout(() => setHasDelayElapsed(true), WARNING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAboveLimit]);
  return hasDelayElapsed;
}

function WarningButton({ label, onPress }: LabeledAction): ReactElement {
  return (
    <PressableBase label={label} onPress={onPress} style={styles.button}>
      <Text variant="bodyStrong" color="danger" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </PressableBase>
  );
}

function LimitWarning(): ReactElement {
  const { colors } = useTheme();
  const executeAction = useExecuteAction();
  const hasMute = useReceiver((receiver) => receiver.capabilities.hasMute);
  const isMuted = useDisplayedState((state) => state.zones.main.mute === true);
  const hasIcon = !useIsNarrowWindow();
  useAnnouncement('The volume is above your limit');

  const muteZone = (): void => void executeAction({ type: 'setMute', zone: 'main', isMuted: true });
  const lowerToLimit = (): void => void executeAction({ type: 'lowerToLimit', zone: 'main' });

  return (
    <View style={[styles.warning, { backgroundColor: colors.dangerSurface }]}>
      {hasIcon && <Icon icon={TriangleAlert} size={18} color="danger" />}
      <Text
        role="alert"
        variant="smallLabel"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.message, hasIcon && styles.messageAfterIcon]}
      >
        Above your limit
      </Text>
      {hasMute && !isMuted && <WarningButton label="Mute" onPress={muteZone} />}
      <WarningButton label="Lower" onPress={lowerToLimit} />
    </View>
  );
}

/** Replaces `children` with a warning while another controller keeps the volume above the limit. */
export function LimitWarningRow({ children }: { children: ReactNode }): ReactElement {
  const isWarningShown = useHasStayedAboveLimit();
  return (
    <ReplaceableRow
      minHeight={sizes.minTarget}
      replacement={isWarningShown ? <LimitWarning /> : null}
    >
      {children}
    </ReplaceableRow>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card + spacing.xxs,
  },
  message: { flex: 1 },
  messageAfterIcon: { marginLeft: spacing.sm },
  button: { justifyContent: 'center', paddingHorizontal: spacing.gap },
});
