import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { radii, spacing } from '../../theme/metrics';
import { type Theme, useStyles } from '../../theme/theme';

/** Replaces the progress bar for a live station. */
export function LiveIndicator(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.indicator}>
      <View style={styles.line} />
      <Text variant="captionStrong">Live</Text>
      <View style={styles.line} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    line: { flex: 1, height: spacing.xs, borderRadius: radii.round, backgroundColor: colors.track },
  });
