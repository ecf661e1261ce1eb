import Power from 'lucide-react-native/icons/power';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroIcon } from '../../components/hero-icon';
import { PressableBase } from '../../components/pressable-base';
import { Text } from '../../components/text';
import { sizes, spacing } from '../../theme/metrics';
import { ConnectionBanner, useHasConnectionFailed } from '../connection/connection-banner';
import { useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useReceiver } from '../runtime/use-stored';
import type { HomeLayout } from './home-layout';
import { ReplaceableRow } from './replaceable-row';

const HERO_SIZES = { regular: 204, compact: 148 };

/** The banner replaces the title, because an unreachable receiver may no longer be in standby. */
export function StandbyPanel({ layout }: { layout: HomeLayout }): ReactElement {
  const executeAction = useExecuteAction();
  const isConnected = useIsConnected();
  const hasConnectionFailed = useHasConnectionFailed();
  const hasPower = useReceiver((receiver) => receiver.capabilities.hasPower);
  const canTurnOn = isConnected && hasPower;
  return (
    <View style={[styles.panel, !layout.isCompact && styles.regularPanel]}>
      <PressableBase
        label="Turn on"
        isDisabled={!canTurnOn}
        onPress={() => void executeAction({ type: 'setPower', zone: 'main', isOn: true })}
        style={styles.powerButton}
      >
        <HeroIcon
          icon={Power}
          color={canTurnOn ? 'accentText' : 'textSecondary'}
          size={layout.isCompact ? HERO_SIZES.compact : HERO_SIZES.regular}
        />
      </PressableBase>
      <ReplaceableRow
        minHeight={sizes.tile}
        replacement={hasConnectionFailed ? <ConnectionBanner /> : null}
      >
        <Text role="heading" variant="heroTitle" align="center">
          In standby
        </Text>
        <Text color="textSecondary" align="center" style={styles.message}>
          {hasPower ? 'Turn it on, or start a scene.' : 'Turn it on with its own remote.'}
        </Text>
      </ReplaceableRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  regularPanel: { gap: spacing.xl, paddingTop: spacing.xxxl },
  powerButton: { alignSelf: 'center' },
  message: { marginTop: spacing.xs + spacing.xxs },
});
