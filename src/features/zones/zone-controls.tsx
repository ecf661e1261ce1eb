import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components/chip';
import { getInputIcon } from '../../components/input-icons';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { VolumeFader } from '../../components/volume/volume-fader';
import { VolumeReadout } from '../../components/volume/volume-readout';
import { FOLLOW_MAIN_INPUT_CODE, getInputName } from '../../domain/inputs';
import type { ZoneId } from '../../domain/zones';
import { spacing } from '../../theme/metrics';
import { useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useInputs, useReceiver } from '../runtime/use-stored';
import { useZoneVolume } from '../runtime/use-zone-volume';
import { MuteButton } from './mute-button';

/** The height of the compact fader. */
const MUTE_BUTTON_SIZE = 48;
/** The window width, divided by the font scale, that fits the input beside the readout. */
const MIN_INLINE_READOUT_WIDTH = 280;

interface ZoneProps {
  zone: ZoneId;
  name: string;
}

function InputChip({ zone, name }: ZoneProps): ReactElement {
  const inputs = useInputs();
  const inputCode = useDisplayedState((state) => state.zones[zone].inputCode);
  const inputName = inputCode === null ? 'Choose' : getInputName(inputs, inputCode);
  const isFollowingMain = inputCode === FOLLOW_MAIN_INPUT_CODE;
  const icon = isFollowingMain ? Link2 : getInputIcon(inputName, inputCode ?? '');
  const isNarrow = useIsNarrowWindow();
  return (
    <Chip
      label={isFollowingMain && isNarrow ? 'Same as main' : inputName}
      spokenLabel={`${name} input, ${inputName}`}
      icon={isNarrow ? undefined : icon}
      iconColor="accentText"
      trailingIcon={ChevronDown}
      isDisabled={!useIsConnected()}
      onPress={() => router.navigate({ pathname: '/sheets/inputs', params: { zone } })}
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
  const hasInput = useReceiver((receiver) => receiver.capabilities.hasInputSelection);
  const { width, fontScale } = useWindowDimensions();
  const isReadoutInline = width / fontScale >= MIN_INLINE_READOUT_WIDTH;
  return (
    <>
      <View style={isReadoutInline ? styles.row : styles.column}>
        {hasInput && <InputChip zone={zone} name={name} />}
        <ZoneReadout zone={zone} />
      </View>
      <View style={styles.row}>
        <ZoneFader zone={zone} name={name} />
        <MuteButton zone={zone} label={`Mute ${name}`} shape="square" size={MUTE_BUTTON_SIZE} />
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
  column: { alignItems: 'flex-start', gap: spacing.sm },
  fader: { flex: 1 },
});
