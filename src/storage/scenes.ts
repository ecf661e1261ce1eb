import { truncateName } from '../domain/name-length';
import { getNameKey } from '../domain/name-matching';
import { MAX_SCENE_NAME_LENGTH, type Scene, type SceneFields } from '../domain/scene';
import type { SceneEntry } from '../domain/scene-validation';
import { createId, runTransaction, type AppStore } from './app-store';
import { applyPatch } from './apply-patch';

/** Drops every other property, and fixes the key order so that equal scenes store equal JSON. */
function pickSceneFields(fields: SceneFields): SceneFields {
  return {
    name: fields.name,
    icon: fields.icon,
    inputCode: fields.inputCode,
    volumeRaw: fields.volumeRaw,
    soundMode: fields.soundMode,
    soundFavoriteSlot: fields.soundFavoriteSlot,
    zone2Action: fields.zone2Action,
    zone2InputCode: fields.zone2InputCode,
    zone2VolumeRaw: fields.zone2VolumeRaw,
  };
}

function listSceneIds(store: AppStore, receiverId: string): string[] {
  return store.database
    .getSortedRowIds('scenes', 'order')
    .filter((id) => store.database.getCell('scenes', id, 'receiverId') === receiverId);
}

export function getScene(store: AppStore, id: string): Scene | null {
  const { receiverId, order, fields } = store.database.getRow('scenes', id);
  if (receiverId === undefined || order === undefined) return null;
  return { id, receiverId, order, ...(fields as unknown as SceneFields) };
}

/** Ordered; the `order` of each scene is its index. */
export function listScenes(store: AppStore, receiverId: string): Scene[] {
  return listSceneIds(store, receiverId).flatMap((id) => getScene(store, id) ?? []);
}

export function listSceneEntries(store: AppStore, receiverId: string): SceneEntry[] {
  return listScenes(store, receiverId).map((scene) => ({
    id: scene.id,
    ...pickSceneFields(scene),
  }));
}

/** Makes `entries` the receiver's whole list of scenes. */
export function replaceScenes(
  store: AppStore,
  receiverId: string,
  entries: readonly SceneEntry[],
): void {
  runTransaction(store, () => {
    listSceneIds(store, receiverId).forEach((id) => store.database.delRow('scenes', id));
    entries.forEach((entry, order) => {
      const fields = { ...pickSceneFields(entry) };
      store.database.setRow('scenes', entry.id, { receiverId, order, fields });
    });
  });
}

function insertScene(store: AppStore, scene: Scene): Scene {
  const scenes = listScenes(store, scene.receiverId).filter(({ id }) => id !== scene.id);
  scenes.splice(scene.order, 0, scene);
  replaceScenes(store, scene.receiverId, scenes);
  return scene;
}

/** Appends the scene. Throws for a removed receiver. */
export function addScene(
  store: AppStore,
  receiverId: string,
  fields: SceneFields,
  id = createId(),
): Scene {
  if (!store.database.hasRow('receivers', receiverId)) {
    throw new RangeError(`receiverId must name a stored receiver, got ${receiverId}`);
  }
  const order = listSceneIds(store, receiverId).length;
  return insertScene(store, { id, receiverId, order, ...pickSceneFields(fields) });
}

/** Does nothing for a deleted scene. */
export function updateScene(store: AppStore, id: string, patch: Partial<SceneFields>): void {
  const scene = getScene(store, id);
  if (scene === null) return;
  const fields = pickSceneFields(applyPatch<SceneFields>(scene, patch));
  runTransaction(store, () => store.database.setCell('scenes', id, 'fields', { ...fields }));
}

/** The name is unused, because a voice command could not tell two equal names apart. */
function createCopyName(name: string, scenes: Scene[]): string {
  const usedNameKeys = new Set(scenes.map((scene) => getNameKey(scene.name)));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const copyName = truncateName(name, MAX_SCENE_NAME_LENGTH - suffix.length) + suffix;
    if (!usedNameKeys.has(getNameKey(copyName))) return copyName;
  }
}

/** Inserts the copy after the original. Returns null for a deleted scene. */
export function duplicateScene(store: AppStore, id: string): Scene | null {
  const scene = getScene(store, id);
  if (scene === null) return null;
  const name = createCopyName(scene.name, listScenes(store, scene.receiverId));
  return insertScene(store, { ...scene, id: createId(), name, order: scene.order + 1 });
}

/** Ignores unknown ids. Scenes that `sceneIds` omits go to the end, in their current order. */
export function reorderScenes(
  store: AppStore,
  receiverId: string,
  sceneIds: readonly string[],
): void {
  const scenes = listScenes(store, receiverId);
  const orderedIds = new Set([...sceneIds, ...scenes.map((scene) => scene.id)]);
  const orderedScenes = [...orderedIds].flatMap((id) => scenes.filter((scene) => scene.id === id));
  replaceScenes(store, receiverId, orderedScenes);
}

/** Returns the scene for `restoreScene`, or null if it was already deleted. */
export function deleteScene(store: AppStore, id: string): Scene | null {
  const scene = getScene(store, id);
  if (scene === null) return null;
  const otherScenes = listScenes(store, scene.receiverId).filter((other) => other.id !== id);
  replaceScenes(store, scene.receiverId, otherScenes);
  return scene;
}

/** Inserts a deleted scene at its old index. Does nothing if its receiver has been removed. */
export function restoreScene(store: AppStore, scene: Scene): void {
  if (store.database.hasRow('receivers', scene.receiverId)) insertScene(store, scene);
}
