import Scale from 'lucide-react-native/icons/scale';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ProgressBar } from '../../components/progress-bar';
import { StatusView } from '../../components/status-view';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { getComparisonResult, ROUND_COUNT } from '../../domain/blind-comparison';
import { spacing } from '../../theme/metrics';
import type { CandidatePair } from './comparison-kinds';
import type { ComparisonControls } from './use-comparison';

/** The buttons share a line only in a window that is wider than a phone in portrait. */
const MIN_BUTTON_WIDTH = 220;

interface ResultProps {
  candidates: CandidatePair;
  controls: ComparisonControls;
}

interface VoteBarProps {
  name: string;
  voteCount: number;
  isLeader?: boolean;
}

function VoteBar({ name, voteCount, isLeader = false }: VoteBarProps): ReactElement {
  const countText = `${voteCount} of ${ROUND_COUNT}`;
  return (
    <View style={styles.voteBar}>
      <View aria-hidden style={styles.voteTexts}>
        <Text variant={isLeader ? 'bodyStrong' : 'body'} style={styles.name}>
          {name}
        </Text>
        <Text color="textSecondary" isTabular>
          {countText}
        </Text>
      </View>
      <ProgressBar
        label={name}
        spokenValue={countText}
        progress={voteCount / ROUND_COUNT}
        color={isLeader ? 'accent' : 'textSecondary'}
      />
    </View>
  );
}

export function ComparisonResultView({ candidates, controls }: ResultProps): ReactElement {
  const result = getComparisonResult(controls.comparison);
  const { voteCounts, leaderIndex, isClear } = result;
  const leaderName = leaderIndex === null ? null : candidates[leaderIndex].name;
  const undecidedCount = ROUND_COUNT - voteCounts[0] - voteCounts[1];
  const chanceText = `${Math.round(result.chanceProbability * 100)}% of the time`;
  const title = isClear ? `You prefer ${leaderName}` : 'No clear preference';
  const leadMessage = isClear
    ? `Guessing gives a result this one-sided only ${chanceText}.`
    : `${leaderName} is ahead, but guessing gives such a lead ${chanceText}.`;
  useAnnouncement(title);
  return (
    <>
      <StatusView
        isCompact
        icon={isClear ? Trophy : Scale}
        title={title}
        message={leaderName === null ? 'Neither came out ahead.' : leadMessage}
      />
      <Card style={styles.card}>
        {([0, 1] as const).map((index) => (
          <VoteBar
            key={index}
            name={candidates[index].name}
            voteCount={voteCounts[index]}
            isLeader={index === leaderIndex}
          />
        ))}
        {undecidedCount > 0 && <VoteBar name="Couldn’t tell" voteCount={undecidedCount} />}
      </Card>
    </>
  );
}

export function ResultButtons({ candidates, controls }: ResultProps): ReactElement {
  const { leaderIndex, isClear } = getComparisonResult(controls.comparison);
  const { pendingOperation, finishComparison } = controls;
  return (
    <View style={styles.buttons}>
      {leaderIndex !== null && (
        <Button
          variant={isClear ? 'primary' : 'secondary'}
          label={`Keep ${candidates[leaderIndex].name}`}
          isLoading={pendingOperation === 'keep'}
          isDisabled={pendingOperation === 'restore'}
          onPress={() => finishComparison(candidates[leaderIndex])}
          style={styles.button}
        />
      )}
      <Button
        variant={isClear ? 'secondary' : 'primary'}
        label="Restore my settings"
        isLoading={pendingOperation === 'restore'}
        isDisabled={pendingOperation === 'keep'}
        onPress={() => finishComparison(null)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, paddingBottom: spacing.xl },
  voteBar: { gap: spacing.sm },
  voteTexts: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  button: { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH },
});
