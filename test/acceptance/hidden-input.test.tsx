import { screen } from 'expo-router/testing-library';

import { pressButton } from '../support/controls';
import { renderApp } from '../support/render-app';
import { startDemo } from '../support/setup-steps';

test('omits an input that was hidden on the demo receiver from the Inputs sheet', async () => {
  await renderApp();
  await startDemo();
  await pressButton('Demo controls');
  await pressButton('Hide Blu-ray');
  await pressButton('Close');
  await pressButton(/^Input/);
  expect(screen.getByRole('radio', { name: 'Apple TV' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Blu-ray' })).toBeNull();
});
