import { fireEvent, screen } from 'expo-router/testing-library';

import { adjustControl, pressButton } from '../support/controls';
import { advanceTime, renderApp } from '../support/render-app';
import { startDemo } from '../support/setup-steps';

async function renderDemo() {
  const { runtime } = await renderApp();
  await startDemo();
  return { getMainZone: () => runtime.demoReceiver.getState().zones.main };
}

test('opens Home from a fresh install', async () => {
  await renderDemo();
  expect(screen).toHavePathname('/');
  expect(screen.getByText('Demo receiver')).toBeOnTheScreen();
});

test('turns the demo receiver off', async () => {
  const { getMainZone } = await renderDemo();
  fireEvent.press(screen.getByRole('switch', { name: 'Power' }));
  await advanceTime(500);
  expect(getMainZone().power).toBe(false);
});

test('raises the volume of the demo receiver', async () => {
  const { getMainZone } = await renderDemo();
  adjustControl('Volume', 1);
  await advanceTime(500);
  expect(getMainZone().volumeRaw).toBe(53);
});

test('selects an input of the demo receiver', async () => {
  const { getMainZone } = await renderDemo();
  await pressButton(/^Input/);
  fireEvent.press(screen.getByRole('radio', { name: 'Blu-ray' }));
  await advanceTime(500);
  expect(getMainZone().inputCode).toBe('BD');
});
