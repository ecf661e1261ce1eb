import { stampRequest } from '../../src/domain/widget-request';
import { replaceInputs } from '../../src/storage/inputs';
import { removeReceiver } from '../../src/storage/receivers';
import { createWidgetPhone } from '../support/widget-phone';

const MUTE_ACTION = { type: 'setMute', zone: 'main', isMuted: true } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function encodeRequest(overrides = {}) {
  return JSON.stringify({
    id: 'tap',
    expiresAt: Date.now() + 15_000,
    action: MUTE_ACTION,
    ...overrides,
  });
}

function createFailure(messagePart: string) {
  return { isSuccess: false, message: expect.stringContaining(messagePart) };
}

test.each([
  { problem: 'is malformed', getJson: () => '{"action":', message: 'isn’t valid' },
  {
    problem: 'is oversized',
    getJson: () => encodeRequest({ id: 'x'.repeat(100_000) }),
    message: 'longer than',
  },
  {
    problem: 'has expired',
    getJson: () => encodeRequest({ expiresAt: Date.now() - 1 }),
    message: 'took too long',
  },
  {
    problem: 'names a removed receiver',
    getJson: () => encodeRequest({ receiverId: 'attic' }),
    message: 'was removed',
  },
  {
    problem: 'holds a Console command',
    getJson: () => encodeRequest({ action: { type: 'sendConsoleCommand', text: 'MV98' } }),
    message: 'only be done in the app',
  },
])(
  'a request that $problem sends nothing and shows on the widgets',
  async ({ getJson, message }) => {
    const { phone, receiver } = await createWidgetPhone();
    const onLine = jest.fn();
    receiver.subscribeToCommands(onLine);
    expect(await phone.sendRequest(getJson())).toEqual(createFailure(message));
    expect(phone.snapshot.lastResult).toMatchObject(createFailure(message));
    expect(onLine).not.toHaveBeenCalled();
  },
);

test('an ambiguous input name lists the matches and sends no command', async () => {
  const { phone, receiver, commands } = await createWidgetPhone();
  receiver.renameInput('BD', 'Player');
  receiver.renameInput('CD', 'Player');
  await phone.editStore((store) =>
    replaceInputs(store, 'den', [
      { code: 'BD', displayName: 'Player (Blu-ray)', visible: true },
      { code: 'CD', displayName: 'Player (CD)', visible: true },
    ]),
  );
  expect(
    await phone.runIntent({ type: 'selectInputByName', zone: 'main', name: 'player' }),
  ).toEqual(createFailure('could mean Player (Blu-ray) or Player (CD)'));
  expect(commands).toEqual([]);
});

test('a request without any receiver asks for Setup', async () => {
  const { phone } = await createWidgetPhone();
  await phone.editStore((store) => removeReceiver(store, 'den'));
  expect(await phone.runIntent(MUTE_ACTION)).toEqual(createFailure('add your receiver'));
});

describe.each([
  { fault: 'unplugged', setFault: (receiver, hasFault) => receiver.setPluggedIn(!hasFault) },
  { fault: 'silent', setFault: (receiver, hasFault) => receiver.setFaults({ isSilent: hasFault }) },
])('with the receiver $fault', ({ setFault }) => {
  test('the answer says that it is unreachable, before the deadline', async () => {
    const { phone, receiver } = await createWidgetPhone();
    setFault(receiver, true);
    const expiresAt = Date.now() + 15_000;
    expect(await phone.sendRequest(encodeRequest({ expiresAt }))).toEqual(
      createFailure('Living Room is unreachable'),
    );
    expect(Date.now()).toBeLessThan(expiresAt);
  });

  test('the widgets keep the last state and its time', async () => {
    const { phone, receiver } = await createWidgetPhone();
    const { state } = phone.snapshot;
    setFault(receiver, true);
    await phone.runIntent(MUTE_ACTION);
    expect(phone.snapshot).toMatchObject({ state, lastResult: createFailure('unreachable') });
  });

  test('the request does not run after the receiver returns', async () => {
    const { phone, receiver, commands } = await createWidgetPhone();
    setFault(receiver, true);
    await phone.runIntent(MUTE_ACTION);
    setFault(receiver, false);
    await phone.openApp();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(commands).toEqual([]);
  });
});

describe('with an unreadable store', () => {
  test('the request says so and sends nothing', async () => {
    const { phone, commands } = await createWidgetPhone();
    phone.persistence.isLoadFailing = true;
    expect(await phone.runIntent(MUTE_ACTION)).toEqual(createFailure('couldn’t be read'));
    expect(commands).toEqual([]);
  });

  test('the widgets keep their snapshot', async () => {
    const { phone } = await createWidgetPhone();
    const { snapshot } = phone;
    phone.persistence.isLoadFailing = true;
    await phone.runIntent(MUTE_ACTION);
    expect(phone.snapshot).toBe(snapshot);
  });

  test('the next request works once the store is readable', async () => {
    const { phone, commands } = await createWidgetPhone();
    phone.persistence.isLoadFailing = true;
    await phone.runIntent(MUTE_ACTION);
    phone.persistence.isLoadFailing = false;
    await phone.runIntent(MUTE_ACTION);
    expect(commands).toEqual(['MUON']);
  });
});

test('a request that expires while it connects sends no command', async () => {
  const { phone, receiver, commands } = await createWidgetPhone();
  receiver.setFaults({ extraReplyDelayMs: 500 });
  const result = await phone.sendRequest(encodeRequest({ expiresAt: Date.now() + 300 }));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(result.isSuccess).toBe(false);
  expect(commands).toEqual([]);
});

test('a request that is delivered again after its answer runs once', async () => {
  const { phone, commands } = await createWidgetPhone();
  const requestJson = stampRequest(phone.snapshot.buttons.increaseVolume, 'tap');
  await phone.sendRequest(requestJson);
  expect(await phone.sendRequest(requestJson)).toEqual(createFailure('already received'));
  expect(commands).toEqual(['MV545']);
});

test('a request that is delivered again while it runs runs once', async () => {
  const { phone, commands } = await createWidgetPhone();
  const requestJson = stampRequest(phone.snapshot.buttons.increaseVolume, 'tap');
  await Promise.all([phone.sendRequest(requestJson), phone.sendRequest(requestJson)]);
  expect(commands).toEqual(['MV545']);
});
