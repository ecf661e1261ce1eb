import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionMenu } from '../../components/action-menu';
import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { PressableBase } from '../../components/pressable-base';
import { SceneIconBadge } from '../../components/scene-icon-badge';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import type { Scene } from '../../domain/scene';
import type { SceneLimits } from '../../domain/scene-matching';
import { formatSceneDetails } from '../../domain/scene-summary';
import {
  getFavoriteName,
  listSceneWarnings,
  type SceneEnvironment,
} from '../../domain/scene-warnings';
import { spacing } from '../../theme/metrics';
import { SceneDescription } from './scene-description';
import { SceneProgress } from './scene-progress';
import { useOpenSceneEditor, useSceneCommands } from './use-scene-commands';
import { useSceneControl } from './use-scenes';

const BADGE_SIZES = { regular: 54, narrow: 38 };

interface SceneRowProps {
  scene: Scene;
  isLast: boolean;
  environment: SceneEnvironment;
  limits: SceneLimits;
  /** Given in Edit mode, where it replaces the menu button and a press opens the editor. */
  dragHandle?: ReactElement;
}

export function SceneRow({
  scene,
  isLast,
  environment,
  limits,
  dragHandle,
}: SceneRowProps): ReactElement {
  const { isActive, isDisabled, progress, runScene } = useSceneControl(scene, limits);
  const commands = useSceneCommands(scene, isLast);
  const openEditor = useOpenSceneEditor();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const badgeSize = BADGE_SIZES[useIsNarrowWindow() ? 'narrow' : 'regular'];
  const isEditing = dragHandle !== undefined;
  const isRunning = progress !== null;
  const { inputs, unit } = environment;
  const details = formatSceneDetails(scene, inputs, unit, getFavoriteName(scene, environment));
  const warnings = listSceneWarnings(scene, environment);
  const status = isActive ? 'Active' : null;

  return (
    <Card isSelected={isActive} style={styles.card}>
      <PressableBase
        label={[scene.name, status, details, ...warnings].filter(Boolean).join(', ')}
        accessibilityHint={isEditing ? 'Edits the scene' : 'Starts the scene'}
        accessibilityActions={commands.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          commands.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        isDisabled={isDisabled && !isEditing}
        isBusy={isRunning}
        onPress={isEditing ? () => openEditor({ sceneId: scene.id }) : runScene}
        onLongPress={() => setIsMenuVisible(true)}
        style={styles.main}
      >
        <SceneIconBadge sceneIcon={scene.icon} size={badgeSize} isBusy={isRunning} />
        <SceneDescription name={scene.name} status={status} details={details} warnings={warnings} />
      </PressableBase>
      {dragHandle ?? (
        <IconButton
          icon={Ellipsis}
          label={`Options for ${scene.name}`}
          variant="plain"
          iconColor="textSecondary"
          onPress={() => setIsMenuVisible(true)}
        />
      )}
      <SceneProgress progress={progress} />
      <ActionMenu
        isVisible={isMenuVisible}
        title={scene.name}
        items={commands}
        onClose={() => setIsMenuVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: 0,
  },
});
