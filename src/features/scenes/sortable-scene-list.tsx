import Menu from 'lucide-react-native/icons/menu';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import type { Scene } from '../../domain/scene';
import { reorderScenes } from '../../storage/scenes';
import { sizes, spacing } from '../../theme/metrics';
import { useServices, useSession } from '../runtime/runtime-context';
import { sceneListStyles } from './scene-list';
import { SceneRow } from './scene-row';
import { useSceneEnvironment, useSceneLimits } from './use-scenes';

/** `Sortable.Grid` mounts every item, so a long list is shown one page at a time. */
const PAGE_SIZE = 40;

function DragHandle(): ReactElement {
  return (
    <Sortable.Handle style={styles.handle}>
      <Icon icon={Menu} color="textSecondary" />
    </Sortable.Handle>
  );
}

export function SortableSceneList({ scenes }: { scenes: Scene[] }): ReactElement {
  const { haptics } = useServices();
  const { record } = useSession();
  const environment = useSceneEnvironment();
  const limits = useSceneLimits();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Animated.ScrollView
      ref={scrollRef}
      style={sceneListStyles.list}
      contentContainerStyle={sceneListStyles.content}
    >
      <Sortable.Grid
        data={scenes.slice(0, shownCount)}
        renderItem={({ item }) => (
          <SceneRow
            scene={item}
            isLast={item.order === scenes.length - 1}
            environment={environment}
            limits={limits}
            dragHandle={<DragHandle />}
          />
        )}
        customHandle
        overDrag="vertical"
        rowGap={spacing.gap}
        activeItemScale={1.03}
        dragActivationDelay={0}
        scrollableRef={scrollRef}
        onOrderChange={() => haptics.playStep()}
        onDragEnd={({ indexToKey }) => reorderScenes(record.store, record.id, indexToKey)}
      />
      {shownCount < scenes.length && (
        <Button
          variant="secondary"
          label="Show more scenes"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
        Tap a scene to change it, or drag it by its handle. Home and the widgets use the same order.
      </Text>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.minTarget,
  },
  hint: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
});
