import { fireEvent, screen } from 'expo-router/testing-library';

import { PROBE_DURATION_MS } from './connected-runtime';
import { advanceTime, renderApp } from './render-app';

/** Covers a navigation and a confirmed correction of the volume. */
const SETTLE_DURATION_MS = 1_000;

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function setSwitch(name: string, isOn: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await advanceTime(SETTLE_DURATION_MS);
}

/** A negative `stepCount` decrements. */
export function adjustControl(name: string, stepCount: number) {
  const actionName = stepCount < 0 ? 'decrement' : 'increment';
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

/** Starts and ends on the Settings tab. */
export async function changeLimit(name: 'Volume limit' | 'Night limit', stepCount: number) {
  await pressButton(new RegExp(`^${name}`));
  adjustControl(name, stepCount);
  await pressButton('Save');
}

/** Ends the app's process, and starts a new one on the data that it saved. */
export async function restartApp(app: Awaited<ReturnType<typeof renderApp>>, initialUrl: string) {
  await advanceTime(0);
  app.unmount();
  app.runtime.dispose();
  const restartedApp = await renderApp({ initialUrl, persistence: app.persistence });
  await advanceTime(PROBE_DURATION_MS);
  return restartedApp;
}
