import { AppRegistry, AppState, PermissionsAndroid, ToastAndroid } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { createAppStore } from '../../storage/app-store';
import { createWidgetSnapshot } from '../../widgets/create-widget-snapshot';
import { createAndroidWidgets } from './android-widgets';

jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  AppState: {},
  PermissionsAndroid: {
    request: jest.fn(() => new Promise((resolve) => setTimeout(resolve, 5000, 'granted'))),
  },
  ToastAndroid: { LONG: 1, show: jest.fn() },
}));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const SIZE = { width: 340, height: 170 };
const SNAPSHOT = createWidgetSnapshot(createAppStore());
const COUNTDOWN = { receiverId: 'den', receiverName: 'Den', endsAt: 900_000 };
const SUCCESS = { isSuccess: true, message: 'Muted' };
const FAILURE = { isSuccess: false, message: 'Receiver unreachable' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(requestWidgetUpdate).mockImplementation(async ({ renderWidget }) => {
    renderWidget(SIZE);
  });
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

function createPlatform(result = SUCCESS) {
  let snapshotJson: string | null = null;
  const unclaimedRequests = [{ id: 'tap', requestJson: 'mute' }];
  const nativeModule = {
    claimRequests: async () => unclaimedRequests.splice(0),
    loadSnapshot: async () => snapshotJson,
    saveSnapshot: async (json: string) => void (snapshotJson = json),
    showCountdown: jest.fn(async () => {}),
    removeCountdown: jest.fn(async () => {}),
  };
  const renderRemote = jest.fn();
  const handleRequest = jest.fn(async () => result);
  const platform = createAndroidWidgets(nativeModule, { Remote: renderRemote });
  platform.registerRequestHandler(handleRequest);
  const [[runWidgetTask]] = jest.mocked(registerWidgetTaskHandler).mock.calls;
  const [[, getServiceTask]] = jest.mocked(AppRegistry.registerHeadlessTask).mock.calls;
  return {
    ...platform,
    nativeModule,
    renderRemote,
    handleRequest,
    runWidgetTask,
    runServiceTask: getServiceTask(),
  };
}

test('redraws the widgets with a published snapshot', async () => {
  const { widgets, renderRemote } = createPlatform();
  await widgets.publishSnapshot(SNAPSHOT);
  expect(renderRemote).toHaveBeenCalledWith(SNAPSHOT, SIZE);
});

test('draws a new widget from the saved snapshot', async () => {
  const { nativeModule, renderRemote, runWidgetTask } = createPlatform();
  await nativeModule.saveSnapshot(JSON.stringify(SNAPSHOT));
  await runWidgetTask({ widgetAction: 'WIDGET_ADDED' });
  expect(renderRemote).toHaveBeenCalledWith(SNAPSHOT, SIZE);
});

test('draws a new widget without a snapshot before the first launch', async () => {
  const { renderRemote, runWidgetTask } = createPlatform();
  await runWidgetTask({ widgetAction: 'WIDGET_ADDED' });
  expect(renderRemote).toHaveBeenCalledWith(null, SIZE);
});

test('executes a tap once although the system repeats its task', async () => {
  const { handleRequest, runWidgetTask } = createPlatform();
  const task = { widgetAction: 'WIDGET_CLICK', clickActionData: { requestJson: 'mute' } };
  await runWidgetTask(task);
  await runWidgetTask(task);
  expect(handleRequest.mock.calls).toEqual([['mute']]);
});

test.each([
  { result: SUCCESS, expected: [] },
  { result: FAILURE, expected: [FAILURE.message] },
])('shows the toasts $expected after a widget tap', async ({ result, expected }) => {
  await createPlatform(result).runWidgetTask({ widgetAction: 'WIDGET_CLICK' });
  expect(jest.mocked(ToastAndroid.show).mock.calls.map(([text]) => text)).toEqual(expected);
});

test('shows the result of a tile or shortcut in a toast', async () => {
  await createPlatform().runServiceTask({});
  expect(ToastAndroid.show).toHaveBeenCalledWith('Muted', ToastAndroid.LONG);
});

test('posts the countdown again after the permission dialog', async () => {
  const { countdown, nativeModule } = createPlatform();
  await countdown.showCountdown(COUNTDOWN);
  await jest.runAllTimersAsync();
  expect(nativeModule.showCountdown).toHaveBeenCalledTimes(2);
});

test('does not post a countdown again that was removed during the permission dialog', async () => {
  const { countdown, nativeModule } = createPlatform();
  await countdown.showCountdown(COUNTDOWN);
  await countdown.removeCountdown('den');
  await jest.runAllTimersAsync();
  expect(nativeModule.showCountdown).toHaveBeenCalledTimes(1);
});

test('asks for the notification permission only once', async () => {
  const { countdown } = createPlatform();
  await countdown.showCountdown(COUNTDOWN);
  await countdown.showCountdown(COUNTDOWN);
  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(1);
});

test('does not ask for the notification permission in the background', async () => {
  AppState.currentState = 'background';
  await createPlatform().countdown.showCountdown(COUNTDOWN);
  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});
