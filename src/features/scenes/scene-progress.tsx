import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/progress-bar';
import { spacing } from '../../theme/metrics';

/** Lies over the bottom padding of a scene's card, so that it moves nothing. */
export function SceneProgress({ progress }: { progress: number | null }): ReactElement | null {
  if (progress === null) return null;
  return (
    <View style={styles.overlay}>
      <ProgressBar label="Starting the scene" progress={progress} height={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, bottom: spacing.xs },
});
