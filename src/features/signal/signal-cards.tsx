import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { Text } from '../../components/text';
import {
  formatChannelLayout,
  formatIncomingAudio,
  formatResolution,
  formatSampleRate,
  listInputChannels,
} from '../../domain/signal-details';
import { formatSoundMode } from '../../domain/sound-modes';
import { spacing } from '../../theme/metrics';
import { useClientState, useDisplayedState } from '../runtime/use-client-state';
import { ChannelStrip } from './channel-strip';
import { SpeakerDiagram } from './speaker-diagram';
import { usePlayingSpeakers } from './use-signal';

interface StageCardProps {
  caption: string;
  title: string;
  value: string | null;
  children: ReactNode;
}

function StageCard({ caption, title, value, children }: StageCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <View style={styles.titleRow}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          {value !== null && (
            <Text color="textSecondary" isTabular>
              {value}
            </Text>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

export function IncomingCard({ inputName }: { inputName: string }): ReactElement {
  const signal = useDisplayedState((state) => state.signal);
  const inputChannels = listInputChannels(signal);
  return (
    <StageCard
      caption={`Coming in from ${inputName}`}
      title={formatIncomingAudio(signal.audioFormat, inputChannels) ?? 'Format not reported'}
      value={signal.sampleRateKhz === null ? null : formatSampleRate(signal.sampleRateKhz)}
    >
      {inputChannels !== null && <ChannelStrip inputChannels={inputChannels} />}
    </StageCard>
  );
}

export function PlayingCard(): ReactElement {
  const soundMode = useClientState(({ confirmed }) => confirmed.soundMode);
  const playingSpeakers = usePlayingSpeakers();
  return (
    <StageCard
      caption="Playing as"
      title={soundMode === null ? 'Mode not reported' : formatSoundMode(soundMode)}
      value={playingSpeakers?.length ? formatChannelLayout(playingSpeakers) : null}
    >
      {playingSpeakers === null ? (
        <Text variant="caption" color="textSecondary">
          This receiver doesn’t say which speakers are playing.
        </Text>
      ) : (
        <SpeakerDiagram playingSpeakers={playingSpeakers} />
      )}
    </StageCard>
  );
}

/** Renders nothing for a receiver that does not report its video. */
export function VideoSection(): ReactElement | null {
  const isReported = useClientState(({ reportedKeys }) => reportedKeys.has('signal.videoInput'));
  const videoInput = useDisplayedState(({ signal }) => signal.videoInput);
  const videoOutput = useDisplayedState(({ signal }) => signal.videoOutput);
  if (!isReported) return null;
  const formatVideo = (resolution: string | null): string =>
    resolution === null ? 'No picture' : formatResolution(resolution);
  return (
    <ListSection>
      <ListRow title="Video in" value={formatVideo(videoInput)} />
      <ListRow title="Video to the TV" value={formatVideo(videoOutput)} />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { gap: spacing.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
