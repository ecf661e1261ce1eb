import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSection, Section } from '../../../components/list-section';
import { SegmentedControl } from '../../../components/segmented-control';
import { SwitchRow } from '../../../components/switch-row';
import type { SceneFields, Zone2Action } from '../../../domain/scene';
import { getModerateVolume } from '../../../domain/scene-drafts';
import { ZONE_LABELS } from '../../../domain/zones';
import { spacing } from '../../../theme/metrics';
import { useReceiver } from '../../runtime/use-stored';
import { LEAVE_AS_IS_LABEL } from './choice-row';
import { InputRow } from './input-row';
import { VolumeField } from './volume-field';

const ZONE2_ACTIONS: { value: Zone2Action; label: string }[] = [
  { value: 'none', label: LEAVE_AS_IS_LABEL },
  { value: 'on', label: 'Turn on' },
  { value: 'off', label: 'Turn off' },
];

interface Zone2SectionProps {
  fields: SceneFields;
  volumeError: string | undefined;
  onChange: (patch: Partial<SceneFields>) => void;
}

export function Zone2Section({
  fields,
  volumeError,
  onChange,
}: Zone2SectionProps): ReactElement | null {
  const hasZone2 = useReceiver((receiver) => receiver.capabilities.zoneCount >= 2);
  const zoneName = useReceiver((receiver) => receiver.zoneNames.zone2);
  const moderateRaw = useReceiver((receiver) => getModerateVolume(receiver, 'zone2'));
  if (!hasZone2 && fields.zone2Action === 'none') return null;

  return (
    <Section header={zoneName === null ? ZONE_LABELS.zone2 : `${ZONE_LABELS.zone2} · ${zoneName}`}>
      <SegmentedControl
        label={ZONE_LABELS.zone2}
        options={ZONE2_ACTIONS}
        value={fields.zone2Action}
        onChange={(zone2Action) => onChange({ zone2Action })}
      />
      {fields.zone2Action === 'on' && (
        <ListSection>
          <InputRow
            title="Zone 2 input"
            zone="zone2"
            inputCode={fields.zone2InputCode}
            onSelect={(zone2InputCode) => onChange({ zone2InputCode })}
            onClear={() => onChange({ zone2InputCode: null })}
          />
          <SwitchRow
            title="Set Zone 2 volume"
            isOn={fields.zone2VolumeRaw !== null}
            onChange={(isOn) => onChange({ zone2VolumeRaw: isOn ? moderateRaw : null })}
          />
          {fields.zone2VolumeRaw !== null && (
            <View style={styles.volume}>
              <VolumeField
                label="Scene Zone 2 volume"
                zone="zone2"
                volumeRaw={fields.zone2VolumeRaw}
                error={volumeError}
                onChange={(zone2VolumeRaw) => onChange({ zone2VolumeRaw })}
              />
            </View>
          )}
        </ListSection>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ volume: { padding: spacing.lg, paddingTop: 0 } });
