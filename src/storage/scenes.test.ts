import { buildSceneFields, createStoreWithReceivers } from '../../test/support/stored-records';
import { removeReceiver } from './receivers';
import {
  addScene,
  deleteScene,
  duplicateScene,
  getScene,
  listScenes,
  reorderScenes,
  restoreScene,
  updateScene,
} from './scenes';

/** Each scene's id is its name. */
function createStoreWithScenes(...names) {
  const store = createStoreWithReceivers({}, { id: 'loft' });
  names.forEach((name) => addScene(store, 'den', buildSceneFields({ name }), name));
  return store;
}

const listNames = (store) => listScenes(store, 'den').map((scene) => scene.name);

test('appends a new scene', () => {
  const store = createStoreWithScenes('A');
  const { id } = addScene(store, 'den', buildSceneFields());
  expect(getScene(store, id)).toEqual({ id, receiverId: 'den', order: 1, ...buildSceneFields() });
});

test('does not share scenes between receivers', () => {
  expect(listScenes(createStoreWithScenes('A'), 'loft')).toEqual([]);
});

test('refuses a scene for a receiver that is not stored', () => {
  expect(() => addScene(createStoreWithScenes(), 'attic', buildSceneFields())).toThrow('attic');
});

test('updates a scene at its index', () => {
  const store = createStoreWithScenes('A', 'B');
  updateScene(store, 'A', { name: 'Z' });
  expect(listNames(store)).toEqual(['Z', 'B']);
});

test('does not update a deleted scene', () => {
  const store = createStoreWithScenes('A');
  deleteScene(store, 'A');
  updateScene(store, 'A', buildSceneFields());
  expect(store.database.hasTable('scenes')).toBe(false);
});

test('inserts a duplicate after the original', () => {
  const store = createStoreWithScenes('A', 'B');
  duplicateScene(store, 'A');
  expect(listNames(store)).toEqual(['A', 'A copy', 'B']);
});

test('gives each duplicate an unused name', () => {
  const store = createStoreWithScenes('A', 'a COPY');
  expect(duplicateScene(store, 'A').name).toBe('A copy 2');
});

test('shortens a duplicate’s name to 24 whole characters', () => {
  const name = '🇩🇪'.repeat(24);
  expect(duplicateScene(createStoreWithScenes(name), name).name).toBe(`${'🇩🇪'.repeat(19)} copy`);
});

test('reorders scenes', () => {
  const store = createStoreWithScenes('A', 'B', 'C');
  reorderScenes(store, 'den', ['C', 'A', 'B']);
  expect(listNames(store)).toEqual(['C', 'A', 'B']);
});

test('loses no scene when the new order is outdated', () => {
  const store = createStoreWithScenes('A', 'B', 'C');
  reorderScenes(store, 'den', ['C', 'deleted', 'C']);
  expect(listNames(store)).toEqual(['C', 'A', 'B']);
});

test('restores a deleted scene at its old index', () => {
  const store = createStoreWithScenes('A', 'B', 'C');
  restoreScene(store, deleteScene(store, 'B'));
  expect(listNames(store)).toEqual(['A', 'B', 'C']);
});

test('does not restore a scene of a removed receiver', () => {
  const store = createStoreWithScenes('A');
  const scene = deleteScene(store, 'A');
  removeReceiver(store, 'den');
  restoreScene(store, scene);
  expect(getScene(store, 'A')).toBeNull();
});
