import { screen } from 'expo-router/testing-library';

import { SAMPLE_SCENES } from '../../dev/sample-data';
import { openTab } from '../support/controls';
import { advanceTime, renderConnectedApp } from '../support/render-app';
import { chooseSceneOption } from '../support/scene-actions';

async function deleteGamingScene() {
  await openTab('Scenes');
  await chooseSceneOption('Gaming', 'Delete');
}

test('a deleted scene disappears from Home', async () => {
  await renderConnectedApp({ scenes: SAMPLE_SCENES });
  expect(screen.getByRole('button', { name: 'Gaming' })).toBeOnTheScreen();

  await deleteGamingScene();
  await openTab('Home');

  expect(screen.getByRole('button', { name: 'Vinyl' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Gaming' })).toBeNull();
});

test('a deleted scene disappears from the snapshot of the widget grid and the automation choices', async () => {
  const { standIns } = await renderConnectedApp({ scenes: SAMPLE_SCENES });
  const listSnapshotNames = () =>
    standIns.widgetSnapshot.getState()?.scenes.map(({ name }) => name);
  expect(listSnapshotNames()).toContain('Gaming');

  await deleteGamingScene();
  await advanceTime(2_000);

  expect(listSnapshotNames()).toEqual(['Movie night', 'Vinyl', 'Patio party']);
});
