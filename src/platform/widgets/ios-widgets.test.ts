import { createAppStore } from '../../storage/app-store';
import { createWidgetSnapshot } from '../../widgets/create-widget-snapshot';
import { createIosWidgets } from './ios-widgets';

const COUNTDOWN = { receiverId: 'den', receiverName: 'Den', endsAt: 900_000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function createPlatform() {
  const unclaimedRequests: { id: string; requestJson: string }[] = [];
  const listeners: (() => void)[] = [];
  const nativeModule = {
    addListener: (_eventName: string, listener: () => void) => listeners.push(listener),
    claimRequests: async () => unclaimedRequests.splice(0),
    completeRequest: jest.fn(async () => {}),
    saveSnapshot: jest.fn(async (_json: string) => {}),
    showCountdown: jest.fn(async (_json: string) => {}),
    removeCountdown: jest.fn(async () => {}),
  };
  const submitRequest = (id: string, requestJson: string) => {
    unclaimedRequests.push({ id, requestJson });
    listeners.forEach((listener) => listener());
  };
  return { nativeModule, submitRequest, ...createIosWidgets(nativeModule) };
}

const echoRequest = async (requestJson: string) => ({ isSuccess: true, message: requestJson });

test('answers the request that was submitted before the handler existed', async () => {
  const { nativeModule, submitRequest, registerRequestHandler } = createPlatform();
  submitRequest('launch', 'mute');
  registerRequestHandler(echoRequest);
  await jest.runAllTimersAsync();
  expect(nativeModule.completeRequest.mock.calls).toEqual([['launch', true, 'mute']]);
});

test('answers a later request while an earlier one is still running', async () => {
  const { nativeModule, submitRequest, registerRequestHandler } = createPlatform();
  registerRequestHandler((json) => (json === 'scene' ? new Promise(() => {}) : echoRequest(json)));
  submitRequest('first', 'scene');
  submitRequest('second', 'mute');
  await jest.runAllTimersAsync();
  expect(nativeModule.completeRequest.mock.calls).toEqual([['second', true, 'mute']]);
});

test('saves the snapshot as JSON', async () => {
  const { nativeModule, widgets } = createPlatform();
  const snapshot = createWidgetSnapshot(createAppStore());
  await widgets.publishSnapshot(snapshot);
  expect(JSON.parse(nativeModule.saveSnapshot.mock.calls[0][0])).toEqual(snapshot);
});

test('gives the countdown a cancel request for its own receiver', async () => {
  const { nativeModule, countdown } = createPlatform();
  await countdown.showCountdown(COUNTDOWN);
  expect(JSON.parse(nativeModule.showCountdown.mock.calls[0][0])).toEqual({
    ...COUNTDOWN,
    cancelRequestJson: '{"action":{"type":"cancelSleepTimer"},"receiverId":"den"}',
  });
});

test('does not remove a countdown until the call that shows it has finished', async () => {
  const { nativeModule, countdown } = createPlatform();
  nativeModule.showCountdown.mockReturnValue(new Promise(() => {}));
  void countdown.showCountdown(COUNTDOWN);
  void countdown.removeCountdown('den');
  await jest.runAllTimersAsync();
  expect(nativeModule.removeCountdown).not.toHaveBeenCalled();
});

test('logs a refused Live Activity instead of rejecting', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { nativeModule, countdown } = createPlatform();
  const error = new Error('Live Activities are disabled');
  nativeModule.showCountdown.mockRejectedValue(error);
  await countdown.showCountdown(COUNTDOWN);
  expect(warn).toHaveBeenCalledWith('showCountdown failed', error);
});
