import { useRouter } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Power from 'lucide-react-native/icons/power';
import Speaker from 'lucide-react-native/icons/speaker';
import { type ReactElement, useEffect } from 'react';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Sheet } from '../../components/sheet';
import { StatusView } from '../../components/status-view';
import { listSoundModeSections } from '../../domain/sound-mode-choices';
import { ConnectionBanner } from '../connection/connection-banner';
import { useSession } from '../runtime/runtime-context';
import { useClientState, useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useReceiver } from '../runtime/use-stored';
import { SignalSummaryLink } from './signal-summary-link';
import { SoundModePicker } from './sound-mode-picker';

/** The receiver's lists depend on the input and on its signal. */
function useModeListRefresh(): void {
  const { client } = useSession();
  const isConnected = useIsConnected();
  const inputCode = useClientState(({ confirmed }) => confirmed.zones.main.inputCode);
  const audioFormat = useClientState(({ confirmed }) => confirmed.signal.audioFormat);
  useEffect(() => {
    client.refreshValues(['allSoundModes', 'activeGroupSoundModes']);
  }, [client, isConnected, inputCode, audioFormat]);
}

function ModeNotice({ isInStandby }: { isInStandby: boolean }): ReactElement | null {
  const executeAction = useExecuteAction();
  const isAllZoneStereo = useDisplayedState((state) => state.isAllZoneStereo);
  if (isInStandby) {
    const turnOn = (): void => void executeAction({ type: 'setPower', zone: 'main', isOn: true });
    return (
      <Banner
        tone="info"
        icon={Power}
        title="The receiver is in standby"
        action={{ label: 'Turn on', onPress: turnOn }}
      />
    );
  }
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

export function SoundModesSheet(): ReactElement {
  useModeListRefresh();
  const router = useRouter();
  const isConnected = useIsConnected();
  const commands = useReceiver(({ capabilities }) => capabilities.soundModeCommands);
  const hasSignalDetails = useReceiver(({ capabilities }) => capabilities.hasSignalDetails);
  const sections = useDisplayedState((state) => listSoundModeSections(state, commands));
  const isInStandby = useDisplayedState((state) => state.zones.main.power === false);
  return (
    <Sheet
      title="Sound mode"
      accessory={
        <Button variant="text" label="Sound check" onPress={() => router.replace('/sound-check')} />
      }
    >
      {hasSignalDetails && <SignalSummaryLink />}
      {isConnected ? <ModeNotice isInStandby={isInStandby} /> : <ConnectionBanner />}
      {sections.length > 0 ? (
        <SoundModePicker sections={sections} isDisabled={!isConnected || isInStandby} />
      ) : (
        <StatusView
          isCompact
          icon={AudioLines}
          color="textSecondary"
          title="No sound modes"
          message="This receiver hasn’t offered any modes to choose from."
        />
      )}
    </Sheet>
  );
}
