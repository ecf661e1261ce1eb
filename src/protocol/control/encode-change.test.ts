import {
  RECEIVER_SETTINGS,
  SETTING_IDS,
  type SettingDefinition,
} from '../../domain/receiver-settings';
import type { Change } from './control-message';
import { encodeChange, isWritableLine } from './encode-change';
import { parseLine } from './parse-line';

test.each<[Change, string]>([
  [{ kind: 'volume', zone: 'main', volumeRaw: 0 }, 'MV00'],
  [{ kind: 'volume', zone: 'main', volumeRaw: 0.5 }, 'MV005'],
  [{ kind: 'volume', zone: 'main', volumeRaw: 5 }, 'MV05'],
  [{ kind: 'volume', zone: 'main', volumeRaw: 5.5 }, 'MV055'],
  [{ kind: 'volume', zone: 'main', volumeRaw: 55 }, 'MV55'],
  [{ kind: 'volume', zone: 'zone2', volumeRaw: 5 }, 'Z205'],
  [{ kind: 'power', zone: 'main', isOn: false }, 'ZMOFF'],
  [{ kind: 'unitPower', isOn: false }, 'PWSTANDBY'],
  [{ kind: 'mute', zone: 'zone3', isMuted: true }, 'Z3MUON'],
  [{ kind: 'input', zone: 'main', inputCode: 'SAT/CBL' }, 'SISAT/CBL'],
  [{ kind: 'sleep', minutes: 30 }, 'SLP030'],
  [{ kind: 'setting', settingId: 'multEq', value: 'FLAT' }, 'PSMULTEQ:FLAT'],
  [{ kind: 'setting', settingId: 'lfcAmount', value: 4 }, 'PSCNTAMT 04'],
  [{ kind: 'channelTrim', channel: 'C', trimDb: 0.5 }, 'CVC 505'],
])('encodes %j as %s', (change, expected) => {
  expect(encodeChange(change)).toBe(expected);
});

test('every volume from 0 to 98 encodes and parses back', () => {
  const changes = Array.from({ length: 197 }, (_value, index): Change => ({
    kind: 'volume',
    zone: 'main',
    volumeRaw: index / 2,
  }));
  expect(changes.map((change) => parseLine(encodeChange(change)))).toEqual(changes);
});

test.each(SETTING_IDS)('the allowed values of %s encode and parse back', (settingId) => {
  const setting: SettingDefinition = RECEIVER_SETTINGS[settingId];
  const values =
    setting.type === 'choice'
      ? setting.options.map(({ value }) => value)
      : [setting.min, setting.min + setting.step, setting.max];
  const changes = values.map((value): Change => ({ kind: 'setting', settingId, value }));
  expect(changes.map((change) => parseLine(encodeChange(change)))).toEqual(changes);
});

test.each([-1, 98.5, 5.25, NaN])('refuses to encode the volume %d', (volumeRaw) => {
  expect(() => encodeChange({ kind: 'volume', zone: 'main', volumeRaw })).toThrow(RangeError);
});

test.each(['', 'MUON\rMV98', 'MUON\n', 'SIé', 'A'.repeat(135)])(
  'the line %j is not writable',
  (line) => {
    expect(isWritableLine(line)).toBe(false);
  },
);
