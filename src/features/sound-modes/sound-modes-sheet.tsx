import { useRouter } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Speaker from 'lucide-react-native/icons/speaker';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { Sheet } from '../../components/sheet';
import { StatusView } from '../../components/status-view';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { listSoundModeSections } from '../../domain/sound-mode-choices';
import { ConnectionBanner } from '../connection/connection-banner';
import { useSession } from '../runtime/runtime-context';
import { useClientState, useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useReceiver } from '../runtime/use-stored';
import { StandbyStatus, useIsInStandby } from '../zones/standby-status';
import { SignalSummaryLink } from './signal-summary-link';
import { SoundModePicker } from './sound-mode-picker';

/** Above this text scale, a labeled button leaves too little width for the sheet's title. */
const MAX_LABELED_FONT_SCALE = 1.3;

/** The receiver's lists depend on the input and on its signal. */
function useModeListRefresh(): void {
  const { client } = useSession();
  const isConnected = useIsConnected();
  const isInStandby = useIsInStandby();
  const inputCode = useClientState(({ confirmed }) => confirmed.zones.main.inputCode);
  const audioFormat = useClientState(({ confirmed }) => confirmed.signal.audioFormat);
  useEffect(() => {
    client.refreshValues(['allSoundModes', 'activeGroupSoundModes']);
  }, [client, isConnected, isInStandby, inputCode, audioFormat]);
}

function AllZoneStereoBanner(): ReactElement | null {
  const isAllZoneStereo = useDisplayedState((state) => state.isAllZoneStereo);
  if (!isAllZoneStereo) return null;
  return (
    <Banner
      tone="warning"
      icon={Speaker}
      title="All Zone Stereo is on"
      message="Choosing a mode turns it off."
    />
  );
}

/** Replaces the sheet, because a screen that is pushed over a sheet opens inside it. */
function SoundCheckButton(): ReactElement {
  const router = useRouter();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const action = { label: 'Sound check', onPress: () => router.replace('/sound-check') };
  if (!isNarrow && fontScale <= MAX_LABELED_FONT_SCALE)
    return <Button variant="text" {...action} />;
  return <IconButton icon={Stethoscope} iconColor="accentText" {...action} />;
}

function SoundModes(): ReactElement {
  const isConnected = useIsConnected();
  const commands = useReceiver(({ capabilities }) => capabilities.soundModeCommands);
  const sections = useDisplayedState((state) => listSoundModeSections(state, commands));
  return (
    <>
      {isConnected ? <AllZoneStereoBanner /> : <ConnectionBanner />}
      {sections.length > 0 ? (
        <SoundModePicker sections={sections} isDisabled={!isConnected} />
      ) : (
        <StatusView
          isCompact
          icon={AudioLines}
          color="textSecondary"
          title="No sound modes"
          message="This receiver hasn’t offered any modes to choose from."
        />
      )}
    </>
  );
}

export function SoundModesSheet(): ReactElement {
  useModeListRefresh();
  const hasSignalDetails = useReceiver(({ capabilities }) => capabilities.hasSignalDetails);
  const isInStandby = useIsInStandby();
  return (
    <Sheet title="Sound mode" accessory={<SoundCheckButton />}>
      {hasSignalDetails && !isInStandby && <SignalSummaryLink />}
      {isInStandby ? (
        <StandbyStatus message="Turn the receiver on to choose a sound mode." />
      ) : (
        <SoundModes />
      )}
    </Sheet>
  );
}
