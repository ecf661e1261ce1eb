import * as fc from 'fast-check';

import { createReceiverState } from '../../domain/receiver-state';
import { ListCollector } from './list-collector';
import { parseLine } from './parse-line';
import { reduceState } from './reduce-state';

test.each([
  ['PWSTANDBY', { kind: 'unitPower', isOn: false }],
  ['ZMON', { kind: 'power', zone: 'main', isOn: true }],
  ['MV395', { kind: 'volume', zone: 'main', volumeRaw: 39.5 }],
  ['MV005', { kind: 'volume', zone: 'main', volumeRaw: 0.5 }],
  ['MV99', { kind: 'volume', zone: 'main', volumeRaw: 0 }],
  ['MV995', { kind: 'volume', zone: 'main', volumeRaw: 0 }],
  ['MV--', { kind: 'volume', zone: 'main', volumeRaw: 0 }],
  ['\nMUON ', { kind: 'mute', zone: 'main', isMuted: true }],
  ['SISAT/CBL', { kind: 'input', zone: 'main', inputCode: 'SAT/CBL' }],
  ['SIUSB DIRECT', { kind: 'input', zone: 'main', inputCode: 'USB DIRECT' }],
  ['MSDOLBY AUDIO-DD+ +DSUR', { kind: 'soundMode', name: 'DOLBY AUDIO-DD+ +DSUR' }],
  ['SSSMG PUR', { kind: 'soundModeGroup', group: 'pure' }],
  ['Z2OFF', { kind: 'power', zone: 'zone2', isOn: false }],
  ['Z2MUON', { kind: 'mute', zone: 'zone2', isMuted: true }],
  ['Z305', { kind: 'volume', zone: 'zone3', volumeRaw: 5 }],
  ['Z28K', { kind: 'input', zone: 'zone2', inputCode: '8K' }],
  ['Z2SOURCE', { kind: 'input', zone: 'zone2', inputCode: 'SOURCE' }],
  ['Z2FAVORITES', { kind: 'input', zone: 'zone2', inputCode: 'FAVORITES' }],
  ['SLP015', { kind: 'sleep', minutes: 15 }],
  ['SLPOFF', { kind: 'sleep', minutes: null }],
  ['SSVCTZMALIM 060', { kind: 'receiverLimit', zone: 'main', limitRaw: 60 }],
  ['SSVCTZMALIM 70', { kind: 'receiverLimit', zone: 'main', limitRaw: 70 }],
  ['SSVCTZ2SLIM OFF', { kind: 'receiverLimit', zone: 'zone2', limitRaw: null }],
  ['SSFUNSAT/CBL Cable box   ', { kind: 'inputName', inputCode: 'SAT/CBL', name: 'Cable box' }],
  ['SSFUNMPLAY     ', { kind: 'inputName', inputCode: 'MPLAY', name: '' }],
  ['SSSODCD DEL', { kind: 'inputVisibility', inputCode: 'CD', isVisible: false }],
  ['PSMULTEQ:BYP.LR', { kind: 'setting', settingId: 'multEq', value: 'BYP.LR' }],
  ['PSBAS 47', { kind: 'setting', settingId: 'bass', value: -3 }],
  ['PSSWL 585', { kind: 'setting', settingId: 'subwooferLevel', value: 8.5 }],
  ['DIM DIM', { kind: 'setting', settingId: 'displayDimmer', value: 'DIM' }],
  ['CVSW2 495', { kind: 'channelTrim', channel: 'SW2', trimDb: -0.5 }],
  ['OPDLSSL2TYP ART', { kind: 'diracSlot', slot: '2', fields: { isArt: true } }],
  ['SSINFAISFSV 441', { kind: 'signal', fields: { sampleRateKhz: 44.1 } }],
  ['SSINFSIGRES I---', { kind: 'signal', fields: { videoInput: null } }],
  ['OPINFASP 220200000000', { kind: 'signal', fields: { activeSpeakers: ['FL', 'FR', 'SW'] } }],
  ['VIALLAVRX3300W E2', { kind: 'modelName', name: 'AVRX3300W' }],
])('parses %j', (line, expected) => {
  expect(parseLine(line)).toEqual(expected);
});

test.each([
  ...['', '?', 'MV?', 'SI?', 'MS?', 'MVMAX 645', 'MV5', 'MV503', 'MV985', 'MV5050', 'ZMFAVORITE1'],
  ...['MSQUICK0', 'MSSMART1', 'Z2SLP060', 'Z2QUICK0', 'Z2CVFL 50', 'Z2STBYOFF', 'Z2CSST', 'Z2403'],
  ...['SSFUN END', 'SSSOD END', 'SSFUNGDNBD Name', 'PSSWL ON', 'PSSWL2 50', 'CVXX 50', 'SI\ufffd'],
  ...['SSVCTZMADIS REL', 'VIALLS/N.ABC123 X', 'OPSTS 0000'],
])('treats %j as unknown', (line) => {
  expect(parseLine(line)).toEqual({ kind: 'unknown' });
});

test('no sequence of malformed lines throws or leaves an impossible value in the state', () => {
  const prefix = fc.constantFrom(
    '',
    'MV',
    'Z2',
    'Z3',
    'SI',
    'MS',
    'CV',
    'CVFL ',
    'SLP',
    'SSFUN',
    'SSSOD',
    'PSBAS ',
    'OPSML ',
    'SSVCTZMALIM ',
  );
  const suffix = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^[0-9A-Z_ -]{0,5}$/),
    fc.constant('__proto__ USE'),
  );
  const context = {
    nowMs: 0,
    hasMainZonePower: true,
    hasSoundModeGroupReports: true,
    commandedGroup: null,
  };
  const property = fc.property(
    fc.array(fc.tuple(prefix, suffix), { maxLength: 50 }),
    (lineParts) => {
      const collector = new ListCollector();
      const state = lineParts
        .map((parts) => parseLine(parts.join('')))
        .reduce(
          (previous, message) =>
            collector.collectMessage(reduceState(previous, message, context), message),
          createReceiverState(),
        );
      for (const { volumeRaw, inputCode } of Object.values(state.zones)) {
        expect([null, ...Array.from({ length: 197 }, (_value, index) => index / 2)]).toContain(
          volumeRaw,
        );
        expect(inputCode ?? 'CD').toMatch(/^[ -~]{1,25}$/);
      }
    },
  );
  fc.assert(property, { seed: 2, numRuns: 300 });
});
