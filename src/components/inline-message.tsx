import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Icon } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './use-announcement';

interface InlineMessageProps {
  message: string;
  tone?: Tone;
}

/** A line beside the control that it concerns. A `danger` message is announced. */
export function InlineMessage({ message, tone = 'danger' }: InlineMessageProps): ReactElement {
  const { icon, color } = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : undefined);
  return (
    <View accessible role={isError ? 'alert' : undefined} style={styles.row}>
      <Icon icon={icon} size={17} color={color} />
      <Text variant="caption" color={isError ? color : 'textSecondary'} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
