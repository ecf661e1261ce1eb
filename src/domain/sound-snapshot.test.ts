import { captureSoundSnapshot, isSnapshotInEffect, type SnapshotState } from './sound-snapshot';

const STATE: SnapshotState = {
  soundMode: 'DOLBY AUDIO-DSUR',
  soundModeGroup: 'movie',
  settings: { multEq: 'FLAT', dynamicEq: 'OFF', toneControl: 'ON', bass: 2 },
  channelTrims: { FL: 0, C: 1.5 },
  diracSlots: { '2': { name: 'Music', hasFilter: true, isArt: true } },
};

describe('captureSoundSnapshot', () => {
  test('stores the mode as a command code', () => {
    expect(captureSoundSnapshot(STATE).soundMode).toBe('DOLBY DIGITAL');
  });

  test('omits device settings', () => {
    const settings = { multEq: 'FLAT', speakerPreset: '2', ecoMode: 'ON', hdmiOutput: '1' };
    expect(captureSoundSnapshot({ ...STATE, settings }).settings).toEqual({ multEq: 'FLAT' });
  });

  test('omits a blocked setting', () => {
    const settings = { dynamicEq: 'ON', bass: 2 };
    expect(captureSoundSnapshot({ ...STATE, settings }).settings).toEqual({ dynamicEq: 'ON' });
  });

  test('omits a reported value that is not a command', () => {
    const settings = { dynamicVolume: 'NGT' };
    expect(captureSoundSnapshot({ ...STATE, settings }).settings).toEqual({});
  });

  test('omits the trims under Active Room Treatment', () => {
    const settings = { diracSlot: '2' };
    expect(captureSoundSnapshot({ ...STATE, settings }).channelTrims).toEqual({});
  });
});

test.each<[string, Partial<SnapshotState>, boolean]>([
  ['nothing', {}, true],
  ['a device setting', { settings: { ...STATE.settings, ecoMode: 'ON' } }, true],
  ['the active channels', { channelTrims: { FL: 0 } }, true],
  ['the mode', { soundMode: 'STEREO' }, false],
  ['the bass', { settings: { ...STATE.settings, bass: 3 } }, false],
  ['a trim', { channelTrims: { FL: 0, C: 2 } }, false],
])('isSnapshotInEffect after a change of %s', (_, patch, expected) => {
  expect(isSnapshotInEffect(captureSoundSnapshot(STATE), { ...STATE, ...patch })).toBe(expected);
});
