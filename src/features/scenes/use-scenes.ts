import type { Scene } from '../../domain/scene';
import { isSceneActive, type SceneLimits } from '../../domain/scene-matching';
import type { SceneEnvironment } from '../../domain/scene-warnings';
import { getCeilings } from '../../domain/volume-limits';
import { listScenes } from '../../storage/scenes';
import { listSoundFavorites } from '../../storage/sound-favorites';
import { useServices, useSession } from '../runtime/runtime-context';
import { useClientState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useSelectedState } from '../runtime/use-observable';
import {
  useInputs,
  useReceiver,
  useStored,
  useVolumeLimit,
  useVolumeUnit,
} from '../runtime/use-stored';

export function useScenes(): Scene[] {
  const receiverId = useSession().record.id;
  return useStored((store) => listScenes(store, receiverId));
}

export function useSceneEnvironment(): SceneEnvironment {
  const receiverId = useSession().record.id;
  return {
    inputs: useInputs(),
    favorites: useStored((store) => listSoundFavorites(store, receiverId)),
    ceilingRaw: useReceiver((receiver) => getCeilings(receiver).ceilingRaw),
    hasDbScale: useReceiver((receiver) => receiver.capabilities.hasDbScale),
    unit: useVolumeUnit(),
  };
}

export function useSceneLimits(): SceneLimits {
  const main = useVolumeLimit('main');
  const zone2 = useVolumeLimit('zone2');
  const hasZone2 = useReceiver((receiver) => receiver.capabilities.zoneCount >= 2);
  return { main, zone2: hasZone2 ? zone2 : null };
}

interface SceneControl {
  isActive: boolean;
  isDisabled: boolean;
  /** From 0 to 1 while the scene runs; otherwise null. */
  progress: number | null;
  runScene: () => void;
}

/** Call it in the component of one scene, so that a state change re-renders no other scene. */
export function useSceneControl(scene: Scene, limits: SceneLimits): SceneControl {
  const { haptics } = useServices();
  const executeAction = useExecuteAction();
  const isConnected = useIsConnected();
  const isMatching = useClientState(({ displayed }) => isSceneActive(scene, displayed, limits));
  const progress = useSelectedState(useSession().sequenceRunner.progress, (sequence) =>
    // The running step counts as half, so that the first step already shows progress.
    sequence?.sequenceId === scene.id
      ? (sequence.finishedStepCount + 0.5) / sequence.stepCount
      : null,
  );
  return {
    isActive: isConnected && isMatching && progress === null,
    isDisabled: !isConnected,
    progress,
    runScene: () => {
      haptics.playStep();
      void executeAction({ type: 'runScene', sceneId: scene.id });
    },
  };
}
