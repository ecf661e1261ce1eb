import { testConnection } from '../../src/actions/connection-test';
import { MODELS } from '../../src/demo/models';
import { getZoneLimit } from '../../src/domain/volume-limits';
import {
  createConnectedRuntime,
  createTestRuntime,
  settlePromise,
} from '../support/connected-runtime';

const UNLISTED_AUDYSSEY_MODEL = { ...MODELS.avcA10h, modelName: 'AVR-X9900H' };

async function addModel(model, faults = {}, modelCode?: string) {
  const { simulator } = createTestRuntime({ model });
  simulator.setFaults(faults);
  const result = await settlePromise(
    testConnection(simulator, { host: simulator.options.host, modelCode }),
  );
  if (result.status !== 'passed') throw new Error(`Connection test ended as ${result.status}`);
  return result.receiver;
}

describe('an unlisted model', () => {
  test('is experimental, without a profile', async () => {
    expect(await addModel(MODELS.nr1711)).toMatchObject({ mode: 'experimental', profileId: null });
  });

  test('gets only the settings that answer', async () => {
    expect((await addModel(MODELS.nr1711)).capabilities).toMatchObject({
      zoneCount: 2,
      hasAudyssey: false,
      hasLfc: false,
      hasDirac: false,
      settingIds: ['toneControl', 'bass', 'treble', 'subwooferLevel', 'ecoMode', 'displayDimmer'],
    });
  });

  test('gets the room correction that answers', async () => {
    const { capabilities } = await addModel(UNLISTED_AUDYSSEY_MODEL);
    expect(capabilities).toMatchObject({ hasAudyssey: true, hasLfc: true, hasDirac: true });
  });

  test('gets no room correction that is described but silent', async () => {
    const { capabilities } = await addModel(UNLISTED_AUDYSSEY_MODEL, {
      ignoredCommandPrefixes: ['PSMULTEQ', 'PSDYN', 'PSLFC', 'PSDIRAC'],
    });
    expect(capabilities).toMatchObject({ hasAudyssey: false, hasLfc: false, hasDirac: false });
  });

  test('gains its controls once it is on, after being added in standby', async () => {
    const { session, runAction } = await createConnectedRuntime({
      model: UNLISTED_AUDYSSEY_MODEL,
      initialState: { zones: { main: { power: false } } },
    });
    expect(session.record.getReceiver().capabilities.hasAudyssey).toBe(false);
    await runAction({ type: 'setPower', zone: 'main', isOn: true });
    await jest.advanceTimersByTimeAsync(10_000);
    expect(session.record.getReceiver().capabilities.hasAudyssey).toBe(true);
  });

  test('gains its controls when its own remote turns it on', async () => {
    const { session, simulator } = await createConnectedRuntime({
      model: UNLISTED_AUDYSSEY_MODEL,
      powerOnDelayMs: 4_000,
      initialState: { zones: { main: { power: false } } },
    });
    simulator.pressRemoteCommand('ZMON');
    await jest.advanceTimersByTimeAsync(15_000);
    expect(session.record.getReceiver().capabilities.hasAudyssey).toBe(true);
  });
});

describe('a CD receiver', () => {
  test.each([
    ['both ports', {}],
    ['port 23 alone', { isHttpDisabled: true }],
    ['HTTP alone', { isControlPortRefused: true }],
  ])('gets its own scale and limit over %s', async (_transport, faults) => {
    const receiver = await addModel(MODELS.mCr610, faults);
    expect(receiver.capabilities).toMatchObject({
      hasDbScale: false,
      volumeMaxRaw: 60,
      soundModeCommands: [],
    });
    expect(getZoneLimit(receiver, 'main', false)).toMatchObject({ limitRaw: 40, stepRaw: 1 });
  });

  test('shows no dB', async () => {
    const { session } = await createConnectedRuntime({ model: MODELS.mCr610 });
    expect(session.record.formatVolume(25)).toBe('25');
  });

  test('is sent whole volume steps', async () => {
    const { runAction, listCommands } = await createConnectedRuntime({ model: MODELS.mCr610 });
    await runAction({ type: 'setVolume', zone: 'main', volumeRaw: 12.5 });
    expect(listCommands()).toEqual(['MV12']);
  });

  test('is switched with PW', async () => {
    const { runAction, listCommands } = await createConnectedRuntime({ model: MODELS.mCr610 });
    await runAction({ type: 'setPower', zone: 'main', isOn: false });
    await runAction({ type: 'setPower', zone: 'main', isOn: true });
    expect(listCommands()).toEqual(['PWSTANDBY', 'PWON']);
  });

  test.each([
    { ignoredCommandPrefixes: [], hasPower: true, hasInputSelection: true },
    { ignoredCommandPrefixes: ['SI'], hasPower: true, hasInputSelection: false },
    { ignoredCommandPrefixes: ['PW'], hasPower: false, hasInputSelection: true },
  ])(
    'that ignores $ignoredCommandPrefixes has power $hasPower and inputs $hasInputSelection',
    async ({ ignoredCommandPrefixes, ...expected }) => {
      const { capabilities } = await addModel(MODELS.mCr610, { ignoredCommandPrefixes });
      expect(capabilities).toMatchObject(expected);
    },
  );
});

describe('a stereo receiver', () => {
  test.each([
    ['DRA-800H', {}],
    ['DRA-900H', {}],
    ['DRA-900H', { isHttpDisabled: true }],
    ['DRA-900H', { isControlPortRefused: true }],
  ])(
    '%s with faults %p has the dB scale, and no surround or Audyssey',
    async (modelName, faults) => {
      const { capabilities } = await addModel({ ...MODELS.dra800h, modelName }, faults);
      expect(capabilities).toMatchObject({ hasDbScale: true, hasAudyssey: false, hasLfc: false });
      expect([...capabilities.soundModeCommands].sort()).toEqual([
        'DIRECT',
        'PURE DIRECT',
        'STEREO',
      ]);
    },
  );
});

describe('the tone of a CD receiver', () => {
  test('is set and reported up to 10 dB', async () => {
    const { runAction, client } = await createConnectedRuntime({ model: MODELS.mCr610 });
    await runAction({ type: 'setSetting', settingId: 'bass', value: 10 });
    expect(client.getState().confirmed.settings.bass).toBe(10);
  });

  test.each([
    { model: MODELS.mCr610, value: 3 },
    { model: MODELS.dra800h, value: 8 },
  ])('$model.modelName is not sent $value dB', async ({ model, value }) => {
    const { runAction, listCommands } = await createConnectedRuntime({ model });
    const { isSuccess } = await runAction({ type: 'setSetting', settingId: 'bass', value });
    expect([isSuccess, listCommands()]).toEqual([false, []]);
  });
});

describe('a unit without a description or a VIALL reply', () => {
  const UNNAMED_FAULTS = { isHttpDisabled: true, ignoredCommandPrefixes: ['VIALL'] };

  test('gets the model that HEOS names', async () => {
    expect(await addModel(MODELS.avcA10h, UNNAMED_FAULTS)).toMatchObject({
      modelCode: 'AVC-A10H',
      mode: 'verified',
    });
  });

  test('gets the model that discovery found', async () => {
    const receiver = await addModel(MODELS.avrX2000, UNNAMED_FAULTS, 'AVR-X2000');
    expect(receiver).toMatchObject({ modelCode: 'AVR-X2000', profileId: 'avr-x2000' });
  });
});

test('a description overrides the model that discovery found', async () => {
  expect((await addModel(MODELS.mCr610, {}, 'AVR-X2000')).modelCode).toBe('M-CR610');
});

test.each([
  { hasHeos: true, expected: 'HEOS Music' },
  { hasHeos: false, expected: 'Network' },
])('NET is called $expected when hasHeos is $hasHeos', async ({ hasHeos, expected }) => {
  const inputs = [{ code: 'NET', name: '', isHidden: false }];
  const model = { ...MODELS.nr1711, hasHeos, httpPort: hasHeos ? 8080 : 80, inputs };
  const { session } = await createConnectedRuntime({ model });
  expect(session.record.listInputs()[0].displayName).toBe(expected);
});
