import { addScene, deleteScene } from '../../src/storage/scenes';
import { buildSceneFields } from '../support/stored-records';
import { createWidgetPhone } from '../support/widget-phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function deleteOneOfTwoScenes() {
  const setup = await createWidgetPhone();
  await setup.phone.editStore((store) => {
    addScene(store, 'den', buildSceneFields({ name: 'Movie night' }), 'movie');
    addScene(store, 'den', buildSceneFields({ name: 'Gaming' }), 'gaming');
  });
  const previousScenes = setup.phone.snapshot.scenes;
  await setup.phone.editStore((store) => deleteScene(store, 'movie'));
  return { ...setup, previousScenes };
}

test('the snapshot behind the grid and the automation choices loses the scene', async () => {
  const { phone, previousScenes } = await deleteOneOfTwoScenes();
  expect(previousScenes.map(({ name }) => name)).toEqual(['Movie night', 'Gaming']);
  expect(phone.snapshot.scenes.map(({ name }) => name)).toEqual(['Gaming']);
});

test('a shortcut that still holds the scene explains the deletion and sends nothing', async () => {
  const { phone, commands, previousScenes } = await deleteOneOfTwoScenes();
  expect(await phone.tapButton(previousScenes[0].requestJson)).toEqual({
    isSuccess: false,
    message: 'That scene was deleted. Choose another one.',
  });
  expect(commands).toEqual([]);
});
