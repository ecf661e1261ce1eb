import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Link2 from 'lucide-react-native/icons/link-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/chip';
import { IconButton } from '../../components/icon-button';
import { getInputIcon } from '../../components/input-icons';
import { VolumeFader } from '../../components/volume/volume-fader';
import { VolumeReadout } from '../../components/volume/volume-readout';
import { FOLLOW_MAIN_INPUT_CODE, getInputName } from '../../domain/inputs';
import type { ZoneId } from '../../domain/zones';
import { spacing } from '../../theme/metrics';
import { useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useInputs } from '../runtime/use-stored';
import { useZoneVolume } from '../runtime/use-zone-volume';

/** The height of the compact fader. */
const MUTE_BUTTON_SIZE = 48;

interface ZoneProps {
  zone: ZoneId;
  name: string;
}

function InputChip({ zone, name }: ZoneProps): ReactElement {
  const inputs = useInputs();
  const inputCode = useDisplayedState((state) => state.zones[zone].inputCode);
  const inputName = inputCode === null ? 'Choose' : getInputName(inputs, inputCode);
  return (
    <Chip
      label={inputName}
      spokenLabel={`${name} input, ${inputName}`}
      icon={inputCode === FOLLOW_MAIN_INPUT_CODE ? Link2 : getInputIcon(inputName, inputCode ?? '')}
      iconColor="accentText"
      trailingIcon={ChevronDown}
      isDisabled={!useIsConnected()}
      onPress={() => router.navigate({ pathname: '/sheets/inputs', params: { zone } })}
    />
  );
}

function MuteButton({ zone, name }: ZoneProps): ReactElement {
  const executeAction = useExecuteAction();
  const isMuted = useDisplayedState((state) => state.zones[zone].mute === true);
  return (
    <IconButton
      icon={VolumeX}
      label={`Mute ${name}`}
      role="switch"
      shape="square"
      size={MUTE_BUTTON_SIZE}
      variant={isMuted ? 'danger' : 'filled'}
      isSelected={isMuted}
      isDisabled={!useIsConnected()}
      onPress={() => void executeAction({ type: 'setMute', zone, isMuted: !isMuted })}
    />
  );
}

function ZoneReadout({ zone }: Pick<ZoneProps, 'zone'>): ReactElement {
  return <VolumeReadout {...useZoneVolume(zone)} />;
}

function ZoneFader({ zone, name }: ZoneProps): ReactElement {
  return <VolumeFader {...useZoneVolume(zone)} label={`${name} volume`} style={styles.fader} />;
}

/** The input, volume and mute controls of a zone that is on. */
export function ZoneControls({ zone, name }: ZoneProps): ReactElement {
  return (
    <>
      <View style={styles.row}>
        <InputChip zone={zone} name={name} />
        <ZoneReadout zone={zone} />
      </View>
      <View style={styles.row}>
        <ZoneFader zone={zone} name={name} />
        <MuteButton zone={zone} name={name} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
  },
  fader: { flex: 1 },
});
