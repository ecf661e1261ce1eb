import { act, screen } from 'expo-router/testing-library';

import { listScenes } from '../../src/storage/scenes';
import { adjustControl, pressButton } from '../support/controls';
import { advanceTime, renderConnectedApp } from '../support/render-app';
import { typeSceneName } from '../support/scene-actions';

test('a scene at raw 70 cannot be saved under a ceiling of 60, and the message shows the limit', async () => {
  const { runtime, store, receiverId } = await renderConnectedApp({ initialUrl: '/scenes' });
  act(() => void runtime.executeAction({ type: 'setCeilings', ceilingRaw: 60 }));
  await advanceTime(1_000);

  await pressButton('New scene');
  typeSceneName('Blockbuster');
  // A new scene starts at raw 45, and a step is 0.5.
  adjustControl('Scene volume', 50);
  await pressButton('Save');

  expect(screen.getByText('dB (70)')).toBeOnTheScreen();
  expect(screen.getByText('Above your volume limit of −20 dB (60).')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(listScenes(store, receiverId)).toEqual([]);
});
