import { CONTROL_PORT } from '../../src/domain/network';
import { addScene } from '../../src/storage/scenes';
import { buildSceneFields } from '../support/stored-records';
import { createWidgetPhone } from '../support/widget-phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a cold request', () => {
  test.each([
    { button: 'togglePower', expected: ['ZMOFF'] },
    { button: 'toggleMute', expected: ['MUON'] },
    { button: 'increaseVolume', expected: ['MV545'] },
    { button: 'decreaseVolume', expected: ['MV505'] },
    { button: 'toggleNightMode', expected: ['MV45'] },
  ])('from the $button button writes $expected', async ({ button, expected }) => {
    const { phone, commands } = await createWidgetPhone();
    expect(await phone.tapButton(phone.snapshot.buttons[button])).toMatchObject({
      isSuccess: true,
    });
    expect(commands).toEqual(expected);
  });

  test.each([
    {
      action: { type: 'setPower', zone: 'main', isOn: false },
      line: 'ZMOFF',
      message: 'Living Room is off.',
    },
    {
      action: { type: 'setMute', zone: 'main', isMuted: true },
      line: 'MUON',
      message: 'Living Room is muted.',
    },
    {
      action: { type: 'setSpokenVolume', zone: 'main', volume: -30.5 },
      line: 'MV495',
      message: 'Set to −30.5 dB.',
    },
    {
      action: { type: 'setSpokenVolume', zone: 'main', volume: 40 },
      line: 'MV40',
      message: 'Set to −40 dB.',
    },
    {
      action: { type: 'setSpokenVolume', zone: 'main', volume: 95 },
      line: 'MV70',
      message: 'Set to −10 dB, your volume limit.',
    },
    {
      action: { type: 'selectInputByName', zone: 'main', name: ' blu-RAY ' },
      line: 'SIBD',
      message: 'Switched to Blu-ray.',
    },
  ])('from an intent writes $line and answers: $message', async ({ action, line, message }) => {
    const { phone, commands } = await createWidgetPhone();
    expect(await phone.runIntent(action)).toEqual({ isSuccess: true, message });
    expect(commands).toEqual([line]);
  });

  test('closes its socket before it answers', async () => {
    const { phone, receiver } = await createWidgetPhone();
    await phone.tapButton(phone.snapshot.buttons.toggleMute);
    expect(receiver.getOpenSocketCount()).toBe(0);
  });

  test('publishes the new state and its time before it answers', async () => {
    const { phone } = await createWidgetPhone();
    await jest.advanceTimersByTimeAsync(60_000);
    const tappedAt = Date.now();
    await phone.tapButton(phone.snapshot.buttons.increaseVolume);
    expect(phone.snapshot.state.readoutText).toBe('−25.5');
    expect(phone.snapshot.state.updatedAt).toBeGreaterThan(tappedAt);
  });

  test('inverts the mute state of the receiver, not the one on the widget', async () => {
    const { phone, receiver, commands } = await createWidgetPhone();
    receiver.pressRemoteCommand('MUON');
    await phone.tapButton(phone.snapshot.buttons.toggleMute);
    expect(commands).toEqual(['MUOFF']);
  });

  test('steps from the volume of the receiver, not the one on the widget', async () => {
    const { phone, receiver, commands } = await createWidgetPhone();
    receiver.turnVolumeKnob(20);
    await phone.tapButton(phone.snapshot.buttons.increaseVolume);
    expect(commands).toEqual(['MV22']);
  });

  test('adds up with the taps that arrive while it connects', async () => {
    const { phone, receiver } = await createWidgetPhone();
    const tapVolumeUp = () => phone.tapButton(phone.snapshot.buttons.increaseVolume);
    await Promise.all([tapVolumeUp(), tapVolumeUp(), tapVolumeUp()]);
    expect(receiver.getState().zones.main.volumeRaw).toBe(58.5);
  });

  test('fails when the receiver does not confirm the change', async () => {
    const { phone, receiver } = await createWidgetPhone();
    receiver.setFaults({ ignoredCommandPrefixes: ['MUON'] });
    expect(await phone.tapButton(phone.snapshot.buttons.toggleMute)).toEqual({
      isSuccess: false,
      message: 'Living Room didn’t change mute. Try again.',
    });
  });

  test('uses HTTP while another app holds port 23', async () => {
    const { phone, receiver } = await createWidgetPhone();
    receiver.setFaults({ isControlPortRefused: true });
    expect(await phone.tapButton(phone.snapshot.buttons.toggleMute)).toMatchObject({
      isSuccess: true,
    });
    expect(receiver.getState().zones.main.mute).toBe(true);
  });

  test('runs a scene on its own receiver, which is not the default', async () => {
    const { phone, commands } = await createWidgetPhone();
    const study = await phone.addReceiver('study', phone.standIns.study);
    await phone.editStore((store) => addScene(store, 'study', buildSceneFields()));
    await phone.tapButton(phone.snapshot.scenes[0].requestJson);
    expect(study.receiver.getState().zones.main).toMatchObject({
      inputCode: 'BD',
      volumeRaw: 50.5,
    });
    expect(commands).toEqual([]);
  });
});

describe('while the app is open', () => {
  test('a request uses its connection and leaves it open', async () => {
    const { phone, receiver } = await createWidgetPhone();
    await phone.openApp();
    // Only the connection that already exists can now carry a command.
    receiver.setFaults({ isControlPortRefused: true, isHttpDisabled: true });
    await phone.tapButton(phone.snapshot.buttons.toggleMute);
    expect(receiver.getState().zones.main.mute).toBe(true);
    expect(receiver.getOpenSocketCount(CONTROL_PORT)).toBe(1);
  });

  test('a change at the receiver reaches the widgets', async () => {
    const { phone, receiver } = await createWidgetPhone();
    await phone.openApp();
    receiver.turnVolumeKnob(20);
    await jest.advanceTimersByTimeAsync(2000);
    expect(phone.snapshot.state.readoutText).toBe('−60.0');
  });
});
