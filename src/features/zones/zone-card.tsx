import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { InlineMessage } from '../../components/inline-message';
import { getZoneName } from '../../domain/zone-names';
import { ZONE_LABELS, type ZoneId } from '../../domain/zones';
import { spacing } from '../../theme/metrics';
import { useDisplayedState } from '../runtime/use-client-state';
import { useReceiver } from '../runtime/use-stored';
import { ZoneControls } from './zone-controls';
import { ZonePowerButton } from './zone-power-button';
import { ZoneTitle } from './zone-title';

export function ZoneCard({ zone }: { zone: ZoneId }): ReactElement {
  const name = useReceiver((receiver) => getZoneName(receiver, zone));
  const power = useDisplayedState((state) => state.zones[zone].power);
  const hasPower = useReceiver((receiver) => receiver.capabilities.hasPower);
  const powerText = power ? 'On' : 'Off';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <ZoneTitle zone={zone} name={name} statusText={power === null ? null : powerText} />
        <ZonePowerButton zone={zone} label={`${name} power`} />
      </View>
      {(power === true || !hasPower) && <ZoneControls zone={zone} name={name} />}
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
