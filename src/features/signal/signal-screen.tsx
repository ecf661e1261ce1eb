import { useRouter } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Power from 'lucide-react-native/icons/power';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { StatusView } from '../../components/status-view';
import { getInputName } from '../../domain/inputs';
import { ConnectionBanner } from '../connection/connection-banner';
import { useClientState } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useInputs } from '../runtime/use-stored';
import { IncomingCard, PlayingCard, VideoSection } from './signal-cards';
import { useSignalAvailability, useSignalRefresh } from './use-signal';

const UNAVAILABLE_STATUSES = {
  disconnected: {
    icon: AudioLines,
    title: 'Waiting for the receiver',
    message: 'Signal details appear as soon as it’s connected.',
  },
  overHttp: {
    icon: MonitorSmartphone,
    title: 'Not available right now',
    message: 'Another app is controlling the receiver. Close it to see signal details.',
  },
  unsupported: {
    icon: AudioLines,
    title: 'No signal details',
    message: 'This receiver doesn’t report what it’s receiving.',
  },
};

function SignalStatus(props: ComponentProps<typeof StatusView>): ReactElement {
  return <StatusView isCompact isCentered color="textSecondary" {...props} />;
}

function StandbyStatus(): ReactElement {
  const executeAction = useExecuteAction();
  const turnOn = (): void => void executeAction({ type: 'setPower', zone: 'main', isOn: true });
  return (
    <SignalStatus
      icon={Power}
      title="The receiver is in standby"
      message="Turn it on to see what’s playing."
      action={{ label: 'Turn on', onPress: turnOn }}
    />
  );
}

function SignalDetails(): ReactElement {
  const inputs = useInputs();
  const inputCode = useClientState(({ confirmed }) => confirmed.zones.main.inputCode);
  const hasAudioSignal = useClientState(({ confirmed, reportedKeys }) =>
    reportedKeys.has('signal.hasAudioSignal') ? confirmed.signal.hasAudioSignal : null,
  );
  if (hasAudioSignal === null || inputCode === null) {
    return (
      <SignalStatus icon={AudioLines} color="accentText" isPulsing title="Reading the signal" />
    );
  }
  const inputName = getInputName(inputs, inputCode);
  return (
    <>
      {hasAudioSignal ? (
        <>
          <IncomingCard inputName={inputName} />
          <PlayingCard />
        </>
      ) : (
        <SignalStatus
          icon={VolumeOff}
          title="No sound is coming in"
          message={`Play something on ${inputName}, and its details appear here.`}
        />
      )}
      <VideoSection />
    </>
  );
}

export function SignalScreen(): ReactElement {
  useSignalRefresh();
  const router = useRouter();
  const availability = useSignalAvailability();
  return (
    <Screen header={<CompactHeader title="Signal details" onBack={() => router.back()} />}>
      <ConnectionBanner />
      {availability === 'available' ? (
        <SignalDetails />
      ) : availability === 'standby' ? (
        <StandbyStatus />
      ) : (
        <SignalStatus {...UNAVAILABLE_STATUSES[availability]} />
      )}
      <ListSection>
        <ListRow
          icon={Stethoscope}
          title="Sound check"
          subtitle="Find out why it doesn’t sound right"
          onPress={() => router.navigate('/sound-check')}
        />
      </ListSection>
    </Screen>
  );
}
