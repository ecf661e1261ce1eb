import { useRouter } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';

import type { MenuItem } from '../../components/action-menu';
import { useToast } from '../../components/toast';
import { announceMessage } from '../../components/use-announcement';
import type { Scene } from '../../domain/scene';
import {
  deleteScene,
  duplicateScene,
  listScenes,
  reorderScenes,
  restoreScene,
} from '../../storage/scenes';
import { useRuntime } from '../runtime/runtime-context';

export function useOpenSceneEditor(): (
  params?: { sceneId: string } | { source: 'playing' },
) => void {
  const router = useRouter();
  return (params) => router.navigate({ pathname: '/modals/scene-editor', params });
}

/** Deletes at once, and offers Undo in a toast. */
export function useDeleteScene(): (sceneId: string) => void {
  const { store } = useRuntime();
  const showToast = useToast();
  return (sceneId) => {
    const scene = deleteScene(store, sceneId);
    if (scene === null) return;
    showToast({
      message: `Deleted “${scene.name}”.`,
      action: { label: 'Undo', onPress: () => restoreScene(store, scene) },
    });
  };
}

/** The commands of a scene's menu, which are also its accessibility actions. */
export function useSceneCommands(scene: Scene, isLast: boolean): MenuItem[] {
  const { store } = useRuntime();
  const showToast = useToast();
  const openEditor = useOpenSceneEditor();
  const deleteWithUndo = useDeleteScene();
  const { id, receiverId, order } = scene;

  function moveScene(newIndex: number): void {
    const sceneIds = listScenes(store, receiverId).map((other) => other.id);
    sceneIds.splice(newIndex, 0, ...sceneIds.splice(order, 1));
    reorderScenes(store, receiverId, sceneIds);
    announceMessage(`${scene.name} is now ${newIndex + 1} of ${sceneIds.length}.`);
  }

  function addCopy(): void {
    const copy = duplicateScene(store, id);
    if (copy !== null) showToast({ message: `Added “${copy.name}”.`, tone: 'success' });
  }

  return [
    { label: 'Edit scene', icon: Pencil, onPress: () => openEditor({ sceneId: id }) },
    { label: 'Duplicate', icon: Copy, onPress: addCopy },
    order > 1 && { label: 'Move to top', icon: ArrowUpToLine, onPress: () => moveScene(0) },
    order > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => moveScene(order - 1) },
    !isLast && { label: 'Move down', icon: ArrowDown, onPress: () => moveScene(order + 1) },
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => deleteWithUndo(id) },
  ].filter((command) => command !== false);
}
