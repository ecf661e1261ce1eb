import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { useIsLargeText } from './use-is-large-text';

interface GridProps {
  /** Halved at large text sizes. */
  columnCount: number;
  children: ReactNode;
}

/** Equal columns. A child with `flexGrow: 1` takes the height of its row. */
export function Grid({ columnCount, children }: GridProps): ReactElement {
  const fittingCount = useIsLargeText() ? Math.ceil(columnCount / 2) : columnCount;
  // Rounded down, because a sum just above 100 % wraps the last column.
  const widthPercent = Math.floor(10_000 / fittingCount) / 100;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child !== null && (
            <View style={[styles.cell, { width: `${widthPercent}%` }]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.gap / 2 },
  cell: { padding: spacing.gap / 2 },
});
