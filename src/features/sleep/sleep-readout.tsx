import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { formatDuration, formatSpokenMinutes } from '../../domain/duration-format';
import { spacing } from '../../theme/metrics';
import { useClientState, useDisplayedState } from '../runtime/use-client-state';
import { formatMinuteOfDay } from '../settings/night-schedule-text';
import { useIs24HourClock } from '../settings/use-is-24-hour-clock';
import { useSleepRemainingSeconds } from './use-sleep-countdown';

function formatClockTime(epochMs: number, is24HourClock: boolean): string {
  const date = new Date(epochMs);
  return formatMinuteOfDay(date.getHours() * 60 + date.getMinutes(), is24HourClock);
}

interface ReadoutText {
  valueText: string;
  spokenValue: string;
  caption: string;
}

const OFF_TEXT: ReadoutText = {
  valueText: 'Off',
  spokenValue: 'Off',
  caption: 'Choose when the receiver turns off',
};
const UNKNOWN_TEXT: ReadoutText = {
  valueText: '–',
  spokenValue: 'Unknown',
  caption: 'Waiting for the receiver',
};

/** Null unless the timer is running. */
function useRunningText(): ReadoutText | null {
  const endsAt = useDisplayedState((state) => state.sleepEndsAt);
  const remainingSeconds = useSleepRemainingSeconds();
  const is24HourClock = useIs24HourClock();
  if (endsAt === null || remainingSeconds === 0) return null;
  return {
    valueText: formatDuration(remainingSeconds),
    // Whole minutes, because a screen reader repeats a focused label whenever it changes.
    spokenValue: `${formatSpokenMinutes(Math.ceil(remainingSeconds / 60))} left`,
    caption: `Turns off at ${formatClockTime(endsAt, is24HourClock)}`,
  };
}

/** Says "Off" only when the current connection has reported the timer; HTTP never does. */
export function SleepReadout(): ReactElement {
  const runningText = useRunningText();
  const isReported = useClientState(({ reportedKeys }) => reportedKeys.has('sleep'));
  const { valueText, spokenValue, caption } = runningText ?? (isReported ? OFF_TEXT : UNKNOWN_TEXT);
  return (
    <View accessible role="timer" aria-label={`${spokenValue}. ${caption}`} style={styles.readout}>
      <Text variant="readoutLarge" color={runningText === null ? 'textSecondary' : 'accentText'}>
        {valueText}
      </Text>
      <Text color="textSecondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ readout: { alignItems: 'center', paddingBottom: spacing.sm } });
