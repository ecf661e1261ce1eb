import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { PressableBase } from '../../components/pressable-base';
import { ProgressBar } from '../../components/progress-bar';
import { Spinner } from '../../components/spinner';
import { useSelectableStyle } from '../../components/surface';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import {
  BLIND_LABELS,
  type BlindLabel,
  canVote,
  type Comparison,
  ROUND_COUNT,
} from '../../domain/blind-comparison';
import { radii, sizes, spacing } from '../../theme/metrics';
import { useCanCaptureSound } from '../sound/use-sound-status';
import type { ComparisonControls } from './use-comparison';

const MAX_TILE_HEIGHT = 320;
/** Two buttons share a line on a phone in portrait, and three in a wider window. */
const MIN_VOTE_BUTTON_WIDTH = 132;

const TILE_STATUSES = {
  unplayed: { icon: Play, text: 'Listen' },
  switching: { icon: null, text: 'Switching' },
  playing: { icon: AudioLines, text: 'Playing' },
  played: { icon: Check, text: 'Heard' },
};

function getTileStatus(
  controls: ComparisonControls,
  label: BlindLabel,
): keyof typeof TILE_STATUSES {
  if (controls.pendingOperation === label) return 'switching';
  if (controls.playingLabel === label) return 'playing';
  return controls.comparison.playedLabels.includes(label) ? 'played' : 'unplayed';
}

interface RoundProps {
  controls: ComparisonControls;
}

function ListenTile({ controls, label }: RoundProps & { label: BlindLabel }): ReactElement {
  const isAvailable = useCanCaptureSound();
  const status = getTileStatus(controls, label);
  const { icon, text } = TILE_STATUSES[status];
  const isPlaying = status === 'playing';
  const selectableStyle = useSelectableStyle(isPlaying);
  const statusColor = isPlaying ? 'accentText' : 'textSecondary';
  return (
    <PressableBase
      label={`${label} ${text}`}
      isSelected={isPlaying}
      isBusy={status === 'switching'}
      isDisabled={!isAvailable || controls.pendingOperation !== null}
      disabledStyle={status === 'switching' ? null : undefined}
      onPress={() => {
        if (!isPlaying) controls.playLabel(label);
      }}
      style={[styles.tile, selectableStyle]}
    >
      <Text variant="readoutLarge" color={isPlaying ? 'accentText' : 'textPrimary'}>
        {label}
      </Text>
      <View style={styles.tileStatus}>
        {icon === null ? <Spinner /> : <Icon icon={icon} size={18} color={statusColor} />}
        <Text variant="label" color={statusColor}>
          {text}
        </Text>
      </View>
    </PressableBase>
  );
}

export function formatRound({ votes }: Comparison): string {
  return `Round ${votes.length + 1} of ${ROUND_COUNT}`;
}

export function ComparisonRound({ controls }: RoundProps): ReactElement {
  const { comparison, playingLabel } = controls;
  useAnnouncement(formatRound(comparison));
  useAnnouncement(playingLabel === null ? undefined : `${playingLabel} is playing`);
  return (
    <>
      <ProgressBar label="Rounds finished" progress={comparison.votes.length / ROUND_COUNT} />
      <View style={styles.stage}>
        <View style={styles.tiles}>
          {BLIND_LABELS.map((label) => (
            <ListenTile key={label} controls={controls} label={label} />
          ))}
        </View>
        <Text variant="caption" color="textSecondary" align="center">
          A and B are shuffled every round. Don’t look at the receiver’s display.
        </Text>
      </View>
    </>
  );
}

export function VoteButtons({ controls }: RoundProps): ReactElement {
  const areBothLabelsPlayed = canVote(controls.comparison);
  const isDisabled = !areBothLabelsPlayed || controls.pendingOperation !== null;
  return (
    <>
      <Text variant="bodyStrong" align="center">
        {areBothLabelsPlayed ? 'Which sounds better?' : 'Listen to both, then vote'}
      </Text>
      <View style={styles.votes}>
        {BLIND_LABELS.map((label) => (
          <Button
            key={label}
            label={`${label} is better`}
            isDisabled={isDisabled}
            onPress={() => controls.voteForLabel(label)}
            style={styles.vote}
          />
        ))}
        <Button
          variant="text"
          label="I can’t tell"
          isDisabled={isDisabled}
          onPress={() => controls.voteForLabel(null)}
          style={styles.vote}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  tiles: { flexGrow: 1, flexDirection: 'row', gap: spacing.gap, maxHeight: MAX_TILE_HEIGHT },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 2 * sizes.tile,
    padding: spacing.sm,
    borderRadius: radii.sheet,
  },
  tileStatus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  votes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  vote: { flexGrow: 1, flexBasis: MIN_VOTE_BUTTON_WIDTH },
});
