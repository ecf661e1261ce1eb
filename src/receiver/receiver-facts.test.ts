import { createReceiver } from '../domain/receiver';
import { createReceiverState } from '../domain/receiver-state';
import { createEmptyDescription } from '../protocol/http/parse-description';
import { applyDescription, applyReports, listProfileInputCodes } from './receiver-facts';

const NEW_RECEIVER = createReceiver({ id: 'den', name: 'Den', host: '192.0.2.10', port: 23 });
const STEREO_MODES = ['STEREO', 'DIRECT', 'PURE DIRECT'];

function describeReceiver(fields, receiver = NEW_RECEIVER) {
  return applyDescription(receiver, { ...createEmptyDescription(), ...fields });
}

function reportKeys(receiver, keys, stateFields = {}) {
  const confirmed = { ...createReceiverState(), ...stateFields };
  return applyReports(receiver, { reportedKeys: new Set(keys), confirmed });
}

describe('volume scale', () => {
  test.each([
    { keys: ['unitPower', 'main.volume', 'main.input'], hasDbScale: false, volumeMaxRaw: 60 },
    { keys: ['main.power'], hasDbScale: true, volumeMaxRaw: 98 },
    { keys: ['soundMode'], hasDbScale: true, volumeMaxRaw: 98 },
  ])('without a description, $keys give a maximum of $volumeMaxRaw', ({ keys, ...expected }) => {
    expect(reportKeys(NEW_RECEIVER, keys).capabilities).toMatchObject(expected);
  });

  test('a described CD receiver keeps its scale although it answers ZM? and MS?', () => {
    const receiver = describeReceiver({ category: 'cdReceiver', volumeMaxRaw: 50 });
    expect(reportKeys(receiver, ['main.power', 'soundMode']).capabilities).toMatchObject({
      hasDbScale: false,
      volumeMaxRaw: 50,
      hasMainZonePower: false,
      soundModeCommands: [],
    });
  });

  test.each([
    ['RCDN11', 'RCD-N11'],
    ['MCR612', 'M-CR612'],
  ])('the reported model %p takes back the dB scale', (reportedModelName, modelCode) => {
    const keys = ['main.power', 'soundMode'];
    expect(reportKeys(reportKeys(NEW_RECEIVER, keys), keys, { reportedModelName })).toMatchObject({
      modelCode,
      capabilities: { hasDbScale: false, hasMainZonePower: false, soundModeCommands: [] },
    });
  });

  test('a change to the CD scale lowers the limits', () => {
    const loudReceiver = { ...reportKeys(NEW_RECEIVER, ['main.power']), ceilingRaw: 75 };
    expect(describeReceiver({ category: 'cdReceiver' }, loudReceiver)).toMatchObject({
      ceilingRaw: 40,
      nightCeilingRaw: 20,
    });
  });
});

describe('sound modes', () => {
  test.each(['DRA-900H', 'NR1200', 'STEREO 70s'])('%p has only stereo modes', (modelCode) => {
    const receiver = describeReceiver({ category: 'stereoReceiver', modelCode });
    const { soundModeCommands } = reportKeys(receiver, ['soundMode']).capabilities;
    expect(soundModeCommands).toEqual(STEREO_MODES);
  });

  test('a stereo model that is reported after the sound mode loses the surround modes', () => {
    const receiver = reportKeys(NEW_RECEIVER, ['soundMode']);
    const { capabilities } = reportKeys(receiver, ['soundMode'], { reportedModelName: 'DRA900H' });
    expect(capabilities.soundModeCommands).toEqual(STEREO_MODES);
  });

  test('an unlisted model has no sound modes until it reports one', () => {
    const receiver = describeReceiver({ category: 'avReceiver', modelCode: 'NR1711' });
    expect(reportKeys(receiver, ['main.power']).capabilities.soundModeCommands).toEqual([]);
  });
});

describe('profiles', () => {
  test.each([
    ['AVC-X3700H', 'avr-x3700h', 'verified'],
    ['DRA-800H', 'dra-800h', 'experimental'],
    ['NR1711', null, 'experimental'],
  ])('%p gets profile %p and mode %p', (modelCode, profileId, mode) => {
    expect(describeReceiver({ modelCode })).toMatchObject({ profileId, mode });
  });

  test('the described zone count overrides the profile', () => {
    const receiver = describeReceiver({ modelCode: 'AVC-A10H', zoneCount: 2 });
    expect(receiver.capabilities.zoneCount).toBe(2);
  });

  test('the described model overrides the reported one', () => {
    const receiver = describeReceiver({ modelCode: 'SR6012' });
    expect(reportKeys(receiver, [], { reportedModelName: 'AVRX2000' }).modelCode).toBe('SR6012');
  });

  test.each([
    ['SR6012', ['BT']],
    ['SR5008', []],
  ])('the profile of %p adds the inputs %p', (modelCode, expected) => {
    expect(listProfileInputCodes(describeReceiver({ modelCode }))).toEqual(expected);
  });
});

describe('features', () => {
  test('an unlisted model gets no Audyssey from its description alone', () => {
    const receiver = describeReceiver({ modelCode: 'NR1711', hasAudyssey: true });
    expect(receiver.capabilities.hasAudyssey).toBe(false);
  });

  test('a feature outlasts a connection that does not report it', () => {
    const receiver = reportKeys(NEW_RECEIVER, ['zone3.power', 'setting.lfc']);
    expect(reportKeys(receiver, []).capabilities).toMatchObject({
      zoneCount: 3,
      hasLfc: true,
      settingIds: ['lfc'],
    });
  });

  test("a reported limit replaces only its own zone's stored limit", () => {
    const receiver = { ...NEW_RECEIVER, receiverLimits: { main: 60, zone2: 50, zone3: null } };
    const { receiverLimits } = reportKeys(receiver, ['main.receiverLimit'], {
      receiverLimits: { main: null },
    });
    expect(receiverLimits).toEqual({ main: null, zone2: 50, zone3: null });
  });
});
