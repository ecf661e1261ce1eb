import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MemoryPersistence } from '../../dev/stand-ins/memory-persistence';
import { pressButton } from '../support/controls';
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

describe('when a screen throws', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  /** Settings reads `deviceInfo` as it renders, and throws on every attempt. */
  async function failSettingsRender() {
    const app = await renderConnectedApp();
    Object.defineProperty(app.standIns.services, 'deviceInfo', {
      get: () => {
        throw new TypeError('deviceInfo is unreadable');
      },
    });
    act(() => router.navigate('/settings'));
    await advanceTime(100);
    return app;
  }

  test('shows the recovery screen', async () => {
    await failSettingsRender();
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('logs the error for the diagnostic report', async () => {
    const { runtime } = await failSettingsRender();
    expect(runtime.errorLog.listErrors()).toMatchObject([
      { text: 'A screen threw TypeError: deviceInfo is unreadable' },
    ]);
  });

  test('recovers to a connected Home, although the other screen still throws', async () => {
    await failSettingsRender();
    await pressButton('Try again');
    expect(screen.getByRole('switch', { name: 'Power' })).toBeEnabled();
  });
});
