import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { formatDuration } from '../../domain/duration-format';
import { getPositionMs } from '../../domain/now-playing';
import { spacing } from '../../theme/metrics';
import { useSession } from '../runtime/runtime-context';
import { useSubscribedValue } from '../runtime/use-observable';

const TICK_INTERVAL_MS = 500;
const UNKNOWN_TIME_TEXT = '-:--';

interface TrackTimes {
  positionSeconds: number;
  durationSeconds: number;
}

/** Advances between the receiver's reports, which can be several seconds apart. */
function useTrackTimes(): TrackTimes | null {
  const { heos } = useSession();
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, TICK_INTERVAL_MS);
      const unsubscribe = heos.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [heos],
  );
  return useSubscribedValue(subscribe, () => {
    const { progress, playState } = heos.getState();
    if (progress === null) return null;
    return {
      positionSeconds: Math.floor(getPositionMs(progress, playState, Date.now()) / 1000),
      durationSeconds: Math.floor(progress.durationMs / 1000),
    };
  });
}

/** The only component that follows the position. It keeps its height until a position is known. */
export function TrackProgress(): ReactElement {
  const times = useTrackTimes();
  const { positionSeconds, durationSeconds } = times ?? { positionSeconds: 0, durationSeconds: 0 };
  const positionText = formatDuration(positionSeconds);
  const remainingText = `−${formatDuration(durationSeconds - positionSeconds)}`;
  return (
    <View style={styles.progress}>
      <ProgressBar
        label="Track position"
        color="textPrimary"
        progress={durationSeconds === 0 ? 0 : positionSeconds / durationSeconds}
        spokenValue={
          times === null ? 'Unknown' : `${positionText} of ${formatDuration(durationSeconds)}`
        }
      />
      <View aria-hidden style={styles.times}>
        <Text variant="caption" color="textSecondary" isTabular>
          {times === null ? UNKNOWN_TIME_TEXT : positionText}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {times === null ? UNKNOWN_TIME_TEXT : remainingText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
