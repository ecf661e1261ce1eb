import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Scene } from '../../domain/scene';
import { spacing } from '../../theme/metrics';
import { SavePlayingButton } from './save-playing-button';
import { SceneRow } from './scene-row';
import { useSceneEnvironment, useSceneLimits } from './use-scenes';

export function SceneList({ scenes }: { scenes: Scene[] }): ReactElement {
  const environment = useSceneEnvironment();
  const limits = useSceneLimits();
  return (
    <FlatList
      data={scenes}
      renderItem={({ item, index }) => (
        <SceneRow
          scene={item}
          isLast={index === scenes.length - 1}
          environment={environment}
          limits={limits}
        />
      )}
      ListFooterComponent={SavePlayingButton}
      windowSize={7}
      style={sceneListStyles.list}
      contentContainerStyle={sceneListStyles.content}
    />
  );
}

/** The list extends over the screen margin, so that its scroll indicator is at the edge. */
export const sceneListStyles = StyleSheet.create({
  list: { marginHorizontal: -spacing.xl },
  content: { gap: spacing.gap, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
