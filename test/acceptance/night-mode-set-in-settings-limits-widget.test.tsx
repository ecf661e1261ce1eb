import { act } from 'expo-router/testing-library';

import { stampRequest } from '../../src/domain/widget-request';
import { settlePromise } from '../support/connected-runtime';
import { setSwitch } from '../support/controls';
import { advanceTime, renderConnectedApp } from '../support/render-app';
import { changeLimit } from '../support/settings-actions';

/** The receiver plays at raw 30, below every limit, and the widget's scene asks for 55. */
function renderSettings() {
  return renderConnectedApp({
    initialUrl: '/settings',
    simulator: { initialState: { zones: { main: { volumeRaw: 30 } } } },
    scenes: [{ volumeRaw: 55 }],
  });
}

/** Leaves the app, taps the widget's scene, and returns the volume commands on the wire. */
async function tapWidgetScene({ standIns, widgetBridge, listCommands }) {
  act(() => standIns.isForeground.setState(false));
  await advanceTime(1_000);
  const { requestJson } = standIns.widgetSnapshot.getState().scenes[0];
  await act(() => settlePromise(widgetBridge.handleRequest(stampRequest(requestJson, 'tap-1'))));
  return listCommands().filter((line) => line.startsWith('MV'));
}

test('Night Mode from Settings holds a widget scene at the night limit of 45', async () => {
  const app = await renderSettings();
  await setSwitch('Night Mode', true);
  expect(await tapWidgetScene(app)).toEqual(['MV45']);
});

test('the widget follows a night limit that was changed in Settings', async () => {
  const app = await renderSettings();
  await changeLimit('Night limit', -5);
  await setSwitch('Night Mode', true);
  expect(await tapWidgetScene(app)).toEqual(['MV425']);
});

test('the widget scene reaches 55 after Night Mode is switched off again', async () => {
  const app = await renderSettings();
  await setSwitch('Night Mode', true);
  await setSwitch('Night Mode', false);
  expect(await tapWidgetScene(app)).toEqual(['MV55']);
});
