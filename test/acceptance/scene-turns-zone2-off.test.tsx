import { screen } from 'expo-router/testing-library';

import { openTab } from '../support/controls';
import { renderConnectedApp } from '../support/render-app';
import { runSceneFromRow } from '../support/scene-actions';

test('Zone 2 shows as off on the Zones screen after a scene that turns it off', async () => {
  const { simulator } = await renderConnectedApp({
    initialUrl: '/zones',
    scenes: [{ zone2Action: 'off' }],
    simulator: { initialState: { zones: { zone2: { power: true } } } },
  });
  expect(screen.getByRole('switch', { name: 'Zone 2 power' })).toBeChecked();

  await openTab('Scenes');
  await runSceneFromRow('Movie night');
  await openTab('Zones');

  expect(screen.getByRole('switch', { name: 'Zone 2 power' })).not.toBeChecked();
  expect(simulator.getState().zones.zone2.power).toBe(false);
});
