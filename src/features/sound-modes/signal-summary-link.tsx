import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/icon';
import { PressableBase } from '../../components/pressable-base';
import { Text } from '../../components/text';
import { summarizeSignal } from '../../domain/signal-details';
import { spacing } from '../../theme/metrics';
import { useDisplayedState } from '../runtime/use-client-state';
import { usePlayingSpeakers, useSignalAvailability, useSignalRefresh } from '../signal/use-signal';

const TITLE = 'Signal details';

/** The sheet's subtitle. Like the sheet's other link, it replaces the sheet. */
export function SignalSummaryLink(): ReactElement {
  useSignalRefresh();
  const router = useRouter();
  const isAvailable = useSignalAvailability() === 'available';
  const playingSpeakers = usePlayingSpeakers();
  const summary = useDisplayedState(({ signal }) =>
    isAvailable ? summarizeSignal(signal, playingSpeakers) : null,
  );
  return (
    <PressableBase
      label={summary === null ? TITLE : `${TITLE}: ${summary}`}
      onPress={() => router.replace('/signal')}
      style={styles.link}
    >
      <Text variant="caption" color="textSecondary" isTabular style={styles.summary}>
        {summary ?? TITLE}
      </Text>
      <Icon icon={ChevronRight} size={15} color="accentText" />
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  // The negative margins fit a full-size target into the sheet's gaps.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xxs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
    marginTop: -spacing.xl,
    marginBottom: -spacing.xl,
  },
  summary: { flexShrink: 1 },
});
