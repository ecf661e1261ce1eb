import { PROBE_DURATION_MS } from './connected-runtime';
import { adjustControl, pressButton } from './controls';
import { advanceTime, renderApp } from './render-app';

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
