import { useRouter } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ComponentProps, ReactElement } from 'react';

import { ListSection } from '../../components/list-section';
import { Screen } from '../../components/screen';
import { CompactHeader } from '../../components/screen-header';
import { StatusView } from '../../components/status-view';
import { getInputName } from '../../domain/inputs';
import { ConnectionBanner } from '../connection/connection-banner';
import { useClientState } from '../runtime/use-client-state';
import { useInputs } from '../runtime/use-stored';
import { UnavailableView } from '../sound/unavailable-view';
import { SoundCheckRow } from '../sound-check/sound-check-row';
import { IncomingCard, PlayingCard, VideoSection } from './signal-cards';
import { useSignalAvailability, useSignalRefresh } from './use-signal';

function SignalStatus(props: ComponentProps<typeof StatusView>): ReactElement {
  return <StatusView isCompact isCentered color="textSecondary" {...props} />;
}

function SignalDetails(): ReactElement {
  const inputs = useInputs();
  const inputCode = useClientState(({ confirmed }) => confirmed.zones.main.inputCode);
  const hasAudioSignal = useClientState(({ confirmed, reportedKeys }) =>
    reportedKeys.has('signal.hasAudioSignal') ? confirmed.signal.hasAudioSignal : null,
  );
  if (hasAudioSignal === null || inputCode === null) {
    return (
      <SignalStatus icon={AudioLines} color="accentText" isPulsing title="Reading the signal…" />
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

function SignalContent(): ReactElement {
  const availability = useSignalAvailability();
  if (availability === 'available') return <SignalDetails />;
  if (availability === 'unsupported') {
    return (
      <SignalStatus
        icon={AudioLines}
        title="No signal details"
        message="This receiver doesn’t report what it’s receiving."
      />
    );
  }
  return <UnavailableView reason={availability} purpose="see signal details" />;
}

export function SignalScreen(): ReactElement {
  useSignalRefresh();
  const router = useRouter();
  return (
    <Screen header={<CompactHeader title="Signal details" onBack={() => router.back()} />}>
      <ConnectionBanner />
      <SignalContent />
      <ListSection>
        <SoundCheckRow />
      </ListSection>
    </Screen>
  );
}
