import { useRouter } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { PressableCard } from '../../components/card';
import { Grid } from '../../components/grid';
import { Icon } from '../../components/icon';
import { IconBadge } from '../../components/icon-badge';
import { getSceneIconAppearance } from '../../components/scene-icons';
import { Spinner } from '../../components/spinner';
import { Text } from '../../components/text';
import type { Scene } from '../../domain/scene';
import type { SceneLimits } from '../../domain/scene-matching';
import { formatSceneSummary } from '../../domain/scene-summary';
import { spacing } from '../../theme/metrics';
import { useInputs, useVolumeUnit } from '../runtime/use-stored';
import { insertNoBreakSpaces } from './line-breaks';
import { SceneProgress } from './scene-progress';
import { useSceneControl, useSceneLimits, useScenes } from './use-scenes';

const MAX_CARD_COUNT = 6;
const ICON_SIZE = 26;
const EMPTY_TITLE = 'Create a scene';
const EMPTY_MESSAGE = 'One tap turns the receiver on and sets the input and volume.';

interface SceneCardProps {
  scene: Scene;
  summary: string;
  limits: SceneLimits;
}

function SceneCard({ scene, summary, limits }: SceneCardProps): ReactElement {
  const { isActive, isDisabled, progress, runScene } = useSceneControl(scene, limits);
  const { icon, color } = getSceneIconAppearance(scene.icon);
  return (
    <PressableCard
      label={`${scene.name}, ${summary}`}
      isSelected={isActive}
      isDisabled={isDisabled}
      isBusy={progress !== null}
      onPress={runScene}
      style={styles.card}
    >
      <View style={styles.icon}>
        {progress === null ? (
          <Icon icon={icon} color={color} size={ICON_SIZE} />
        ) : (
          <Spinner color={color} />
        )}
      </View>
      <Text variant="bodyStrong" numberOfLines={2}>
        {scene.name}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {insertNoBreakSpaces(summary)}
      </Text>
      <SceneProgress progress={progress} />
    </PressableCard>
  );
}

/** The first scenes as cards, for Home in standby. */
export function SceneGrid(): ReactElement {
  const router = useRouter();
  const scenes = useScenes();
  const limits = useSceneLimits();
  const inputs = useInputs();
  const unit = useVolumeUnit();
  const openScenes = (): void => router.navigate('/scenes');

  if (scenes.length === 0) {
    return (
      <PressableCard
        label={`${EMPTY_TITLE}. ${EMPTY_MESSAGE}`}
        onPress={openScenes}
        style={styles.emptyCard}
      >
        <IconBadge icon={Clapperboard} size={48} />
        <View style={styles.emptyText}>
          <Text variant="bodyStrong">{EMPTY_TITLE}</Text>
          <Text variant="caption" color="textSecondary">
            {EMPTY_MESSAGE}
          </Text>
        </View>
      </PressableCard>
    );
  }
  return (
    <View style={styles.container}>
      <Grid columnCount={2}>
        {scenes.slice(0, MAX_CARD_COUNT).map((scene) => (
          <SceneCard
            key={scene.id}
            scene={scene}
            summary={formatSceneSummary(scene, inputs, unit)}
            limits={limits}
          />
        ))}
      </Grid>
      {scenes.length > MAX_CARD_COUNT && (
        <Button variant="text" label={`Show all ${scenes.length} scenes`} onPress={openScenes} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap },
  card: { flexGrow: 1 },
  icon: { width: ICON_SIZE, height: ICON_SIZE, justifyContent: 'center', marginBottom: spacing.lg },
  emptyCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  emptyText: { flex: 1, gap: spacing.xxs },
});
