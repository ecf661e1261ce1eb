import { fireEvent, screen } from 'expo-router/testing-library';

import { MemoryPersistence } from '../../dev/stand-ins/memory-persistence';
import { advanceTime, renderApp, renderConnectedApp } from '../support/render-app';

const DAMAGED_CONTENT = '{"damaged';

test('opens Setup on a fresh install', async () => {
  await renderApp();
  expect(screen).toHavePathname('/setup');
});

test('opens Home when a receiver is stored', async () => {
  await renderConnectedApp();
  expect(screen).toHavePathname('/');
});

test('leads an unknown link to Home', async () => {
  await renderConnectedApp({ initialUrl: '/no-such-page' });
  expect(screen).toHavePathname('/');
});

test('leads an unknown link to Setup on a fresh install', async () => {
  await renderApp({ initialUrl: '/no-such-page' });
  await advanceTime(100);
  expect(screen).toHavePathname('/setup');
});

test('leaves unreadable data untouched and says so', async () => {
  const { persistence } = await renderApp({ persistence: new MemoryPersistence(DAMAGED_CONTENT) });
  await advanceTime(5_000);
  expect(screen.getByText('Your settings didn’t open')).toBeOnTheScreen();
  expect(persistence.content).toBe(DAMAGED_CONTENT);
});

test('opens the app when Retry can read the data', async () => {
  const persistence = new MemoryPersistence();
  persistence.isLoadFailing = true;
  await renderApp({ persistence });
  persistence.isLoadFailing = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime(100);
  expect(screen).toHavePathname('/setup');
});

test('keeps the damaged data when the user starts over', async () => {
  const { persistence } = await renderApp({ persistence: new MemoryPersistence(DAMAGED_CONTENT) });
  fireEvent.press(screen.getByRole('button', { name: 'Start over' }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Start over' }).at(-1)!);
  await advanceTime(100);
  expect(persistence.archivedContents).toEqual([DAMAGED_CONTENT]);
});
