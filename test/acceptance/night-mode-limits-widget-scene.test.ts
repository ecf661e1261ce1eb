import { updatePreferences } from '../../src/storage/preferences';
import { updateReceiver } from '../../src/storage/receivers';
import { addScene } from '../../src/storage/scenes';
import { buildSceneFields } from '../support/stored-records';
import { createWidgetPhone } from '../support/widget-phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createPhoneWithScene(isNightModeOn: boolean, mainZone = {}) {
  const setup = await createWidgetPhone({
    initialState: { zones: { main: { volumeRaw: 30, ...mainZone } } },
  });
  await setup.phone.editStore((store) => {
    updateReceiver(store, 'den', { nightCeilingRaw: 45 });
    updatePreferences(store, { isNightModeOn });
    addScene(store, 'den', buildSceneFields({ volumeRaw: 55 }));
  });
  return { ...setup, sceneRequestJson: setup.phone.snapshot.scenes[0].requestJson };
}

function listVolumeCommands(commands: string[]) {
  return commands.filter((line) => line.startsWith('MV'));
}

test('a widget scene at 55 sets the receiver to the Night Mode limit of 45', async () => {
  const { phone, receiver, commands, sceneRequestJson } = await createPhoneWithScene(true);
  await phone.tapButton(sceneRequestJson);
  expect(listVolumeCommands(commands)).toEqual(['MV45']);
  expect(receiver.getState().zones.main.volumeRaw).toBe(45);
});

test('the answer names the Night Mode limit', async () => {
  const { phone, sceneRequestJson } = await createPhoneWithScene(true);
  expect(await phone.tapButton(sceneRequestJson)).toEqual({
    isSuccess: true,
    message: 'Movie night is on at −35 dB, your Night Mode limit.',
  });
});

test('the limit also holds when the scene wakes the receiver', async () => {
  const { phone, receiver, commands, sceneRequestJson } = await createPhoneWithScene(true, {
    power: false,
  });
  await phone.tapButton(sceneRequestJson);
  expect(new Set(listVolumeCommands(commands))).toEqual(new Set(['MV45']));
  expect(receiver.getState().zones.main).toMatchObject({ power: true, volumeRaw: 45 });
});

test('Night Mode from a control limits a widget that was drawn before it', async () => {
  const { phone, commands, sceneRequestJson } = await createPhoneWithScene(false);
  await phone.tapButton(phone.snapshot.buttons.toggleNightMode);
  phone.restartProcess();
  await phone.tapButton(sceneRequestJson);
  expect(listVolumeCommands(commands)).toEqual(['MV45']);
});

test('the same scene reaches 55 while Night Mode is off', async () => {
  const { phone, commands, sceneRequestJson } = await createPhoneWithScene(false);
  await phone.tapButton(sceneRequestJson);
  expect(listVolumeCommands(commands)).toEqual(['MV55']);
});
