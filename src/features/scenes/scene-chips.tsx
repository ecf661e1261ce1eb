import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '../../components/chip';
import { getSceneIconAppearance } from '../../components/scene-icons';
import type { Scene } from '../../domain/scene';
import type { SceneLimits } from '../../domain/scene-matching';
import { spacing } from '../../theme/metrics';
import { useIsConnected } from '../runtime/use-client-state';
import { useSceneControl, useSceneLimits, useScenes } from './use-scenes';

const MAX_CHIP_WIDTH = 240;

function SceneChip({ scene, limits }: { scene: Scene; limits: SceneLimits }): ReactElement {
  const { isActive, isDisabled, progress, runScene } = useSceneControl(scene, limits);
  return (
    <Chip
      label={scene.name}
      icon={getSceneIconAppearance(scene.icon).icon}
      isSelected={isActive}
      isDisabled={isDisabled}
      isBusy={progress !== null}
      progress={progress ?? undefined}
      onPress={runScene}
      style={styles.chip}
    />
  );
}

function CreateSceneChip(): ReactElement {
  const router = useRouter();
  return (
    <Chip
      label="Create a scene"
      icon={Plus}
      iconColor="accentText"
      onPress={() => router.navigate('/scenes')}
    />
  );
}

/** Home's strip of scenes. It extends over the screen margin on both sides. */
export function SceneChips(): ReactElement {
  const scenes = useScenes();
  const limits = useSceneLimits();
  const isConnected = useIsConnected();
  return (
    <FlatList
      horizontal
      data={scenes}
      renderItem={({ item }) => <SceneChip scene={item} limits={limits} />}
      ListEmptyComponent={CreateSceneChip}
      scrollEnabled={isConnected}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.xl },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
