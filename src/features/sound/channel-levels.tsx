import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { Stepper } from '../../components/stepper';
import { useToast } from '../../components/toast';
import { CHANNEL_LABELS } from '../../domain/channels';
import { CHANNEL_TRIM_RANGE } from '../../domain/receiver-settings';
import { getTrimBlockReason } from '../../domain/setting-blockers';
import { useServices } from '../runtime/runtime-context';
import { useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { formatLevel } from './setting-presentation';
import { SpeakerMap } from './speaker-map';

const HEADER = 'Channel levels';
const MAP_FOOTER = 'Shows the speakers that the current sound mode uses.';

export function ChannelLevels(): ReactElement {
  const { haptics } = useServices();
  const executeAction = useExecuteAction();
  const showToast = useToast();
  const isConnected = useIsConnected();
  const channelTrims = useDisplayedState((state) => state.channelTrims);
  const blockReason = useDisplayedState(getTrimBlockReason);
  const [preferredChannel, setPreferredChannel] = useState('C');
  const channels = Object.keys(channelTrims);
  const channel = channels.includes(preferredChannel) ? preferredChannel : channels[0];

  if (channel === undefined) {
    return (
      <ListSection header={HEADER}>
        <ListRow title="No speaker levels" subtitle="The receiver lists none right now" />
      </ListSection>
    );
  }

  async function resetTrims(): Promise<void> {
    const snapshot = { soundMode: null, settings: {}, channelTrims };
    const { isSuccess, message } = await executeAction({ type: 'resetChannelTrims' });
    const undoReset = (): void => void executeAction({ type: 'applySoundSnapshot', snapshot });
    if (isSuccess) showToast({ message, action: { label: 'Undo', onPress: undoReset } });
  }

  const channelLabel = CHANNEL_LABELS[channel] ?? channel;
  const trimDb = channelTrims[channel] ?? 0;
  const isDisabled = !isConnected || blockReason !== null;
  const hasMap = channels.length > 1;
  const mapFooter = hasMap ? MAP_FOOTER : undefined;
  return (
    <ListSection header={HEADER} footer={blockReason === null ? mapFooter : `${blockReason}.`}>
      {hasMap && (
        <SpeakerMap
          channelTrims={channelTrims}
          selectedChannel={channel}
          onSelect={setPreferredChannel}
        />
      )}
      <ListRow
        title={channelLabel}
        isTitleStrong
        isDisabled={isDisabled}
        accessory={
          <Stepper
            {...CHANNEL_TRIM_RANGE}
            {...formatLevel({ ...CHANNEL_TRIM_RANGE, isDecibels: true }, trimDb)}
            label={`${channelLabel} channel`}
            value={trimDb}
            isDisabled={isDisabled}
            onChange={(newTrimDb) => {
              haptics.playStep();
              void executeAction({ type: 'setChannelTrim', channel, trimDb: newTrimDb });
            }}
          />
        }
      />
      <ListRow
        title={hasMap ? 'Reset all to 0 dB' : 'Reset to 0 dB'}
        icon={RotateCcw}
        tone="accent"
        isDisabled={isDisabled || Object.values(channelTrims).every((value) => value === 0)}
        onPress={() => void resetTrims()}
      />
    </ListSection>
  );
}
