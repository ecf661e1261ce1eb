import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';
import { insertNoBreakSpaces } from './line-breaks';

interface SceneDescriptionProps {
  name: string;
  /** A word beside the name, such as "Active". */
  status: string | null;
  details: string;
  warnings: string[];
}

export function SceneDescription({
  name,
  status,
  details,
  warnings,
}: SceneDescriptionProps): ReactElement {
  return (
    <View style={styles.description}>
      <View style={styles.titleRow}>
        <Text variant="headline" style={styles.shrinking}>
          {name}
        </Text>
        {status !== null && (
          <Text variant="captionStrong" color="accentText">
            {status}
          </Text>
        )}
      </View>
      <Text variant="caption" color="textSecondary">
        {insertNoBreakSpaces(details)}
      </Text>
      {warnings.map((warning) => (
        <View key={warning} style={styles.warning}>
          <Icon icon={TriangleAlert} size={15} color="danger" />
          <Text variant="caption" color="danger" style={styles.shrinking}>
            {insertNoBreakSpaces(warning)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1, gap: spacing.xxs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  warning: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xxs },
  shrinking: { flexShrink: 1 },
});
