import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { InlineMessage } from '../../components/inline-message';
import { PowerButton } from '../../components/power-button';
import { getZoneName } from '../../domain/zone-names';
import { ZONE_LABELS, type ZoneId } from '../../domain/zones';
import { spacing } from '../../theme/metrics';
import { useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useReceiver } from '../runtime/use-stored';
import { ZoneControls } from './zone-controls';
import { ZoneTitle } from './zone-title';

export function ZoneCard({ zone }: { zone: ZoneId }): ReactElement {
  const executeAction = useExecuteAction();
  const isConnected = useIsConnected();
  const name = useReceiver((receiver) => getZoneName(receiver, zone));
  const power = useDisplayedState((state) => state.zones[zone].power);
  const powerText = power ? 'On' : 'Off';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ZoneTitle zone={zone} name={name} statusText={power === null ? null : powerText} />
        <PowerButton
          label={`${name} power`}
          isOn={power === true}
          isDisabled={!isConnected}
          onChange={(isOn) => void executeAction({ type: 'setPower', zone, isOn })}
        />
      </View>
      {power === true && <ZoneControls zone={zone} name={name} />}
    </Card>
  );
}

/** For a zone that the model has but that does not answer. */
export function SilentZoneCard({ zone }: { zone: ZoneId }): ReactElement {
  const name = useReceiver((receiver) => getZoneName(receiver, zone));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ZoneTitle zone={zone} name={name} statusText="Not set up" />
      </View>
      <InlineMessage
        tone="info"
        message={`${ZONE_LABELS[zone]} isn’t set up on the receiver. Look for Amp Assign in its speaker setup.`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
