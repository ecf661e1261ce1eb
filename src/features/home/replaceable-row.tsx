import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface ReplaceableRowProps {
  minHeight: number;
  replacement: ReactElement | null;
  children: ReactNode;
}

/** Shows `replacement` in place of `children` and keeps their height, so that no other row moves. */
export function ReplaceableRow({
  minHeight,
  replacement,
  children,
}: ReplaceableRowProps): ReactElement {
  const [childrenHeight, setChildrenHeight] = useState(0);
  if (replacement !== null) {
    return (
      <View
        key="replacement"
        style={[styles.row, { minHeight: Math.max(minHeight, childrenHeight) }]}
      >
        {replacement}
      </View>
    );
  }
  return (
    <View
      key="children"
      style={[styles.row, { minHeight }]}
      onLayout={({ nativeEvent }) => setChildrenHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
