import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { TONES } from '../../components/tones';
import { useAnnouncement } from '../../components/use-announcement';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const FILL_COLORS = { danger: 'dangerSurface', warning: 'accentSurface' } as const;

interface NoticeCardProps {
  tone: keyof typeof FILL_COLORS;
  title: string;
  messages: string[];
}

/** Unlike a `Banner`, it has room for several sentences, and announces all of them. */
export function NoticeCard({ tone, title, messages }: NoticeCardProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(`${title}. ${messages.join(' ')}`);
  return (
    <View
      accessible
      role="alert"
      style={[styles.card, { backgroundColor: colors[FILL_COLORS[tone]] }]}
    >
      <Icon icon={TONES[tone].icon} color={TONES[tone].color} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {messages.map((message, index) => (
          <Text key={index} variant="caption">
            {message}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  texts: { flex: 1, gap: spacing.xs },
});
