import { formatXml } from '../../../test/support/http-stand-in';
import { parseStatusPage, parseStatusReply } from './parse-status';
import { formatStatusLines } from './status-lines';

function convertReply(cmd, options = { zoneCount: 3, hasMainZonePower: true }) {
  return formatStatusLines(parseStatusReply(formatXml({ rx: { cmd } })), options);
}

test('reports every zone as port 23 would', () => {
  const lines = convertReply([
    { zone1: 'OFF', zone2: 'ON' },
    { zone1: { volume: '-29.5', limit: '-20.0' }, zone2: { volume: ' -4', limit: 'OFF' } },
    { zone1: 'on', zone2: 'off' },
    { zone1: { source: 'CBL/SAT' }, zone2: { source: 'SOURCE' } },
    { surround: 'Stereo      ' },
  ]);
  expect(lines).toEqual([
    ...['PWON', 'SSVCTZMALIM 060', 'ZMOFF', 'MV505', 'MUON', 'SISAT/CBL', 'MSSTEREO'],
    ...['SSVCTZ2SLIM OFF', 'Z2ON', 'Z276', 'Z2MUOFF', 'Z2SOURCE'],
  ]);
});

test('does not read mute as power when the power reply is omitted', () => {
  expect(parseStatusReply(formatXml({ rx: { cmd: { zone1: 'on' } } })).main).toEqual({
    mute: true,
  });
});

test('reports only PW for a unit without main zone power', () => {
  const lines = convertReply([{ zone1: 'STANDBY' }], { zoneCount: 1, hasMainZonePower: false });
  expect(lines).toEqual(['PWSTANDBY']);
});

test.each([
  ['--', ['MV00']],
  ['-80.5', ['MV00']],
  ['-79.5', ['MV005']],
  ['-74.5', ['MV055']],
  ['-72.0', ['MV08']],
  ['  0', ['MV80']],
  ['18.0', ['MV98']],
  ['19.0', []],
  ['', []],
])('reports the volume %p as %p', (volume, expected) => {
  expect(convertReply([{ zone1: { volume } }]).slice(1)).toEqual(expected);
});

test.each([
  ['Pure Direct', 'MSPURE DIRECT'],
  ['Multi Ch Stereo', 'MSMCH STEREO'],
  ['Dolby Audio - Dolby Surround', 'MSDOLBY AUDIO-DSUR'],
  ['PLIIx Music', 'MSDOLBY PL2X M'],
  ['DTS Neo:X Cinema', 'MSDTS NEO:X C'],
  ['DTS Neural:X', 'MSNEURAL:X'],
  ['Auro-2D Surround', 'MSAURO2DSURR'],
  ['Video Game', 'MSVIDEO GAME'],
])('reports the surround text %p as %p', (surround, expected) => {
  expect(convertReply([{ surround }])).toContain(expected);
});

test.each(['98', 'On', 'MUOFF', 'SLP060', 'UP'])(
  'the source %p is not reported as another setting',
  (source) => {
    expect(convertReply([{ zone2: { source } }])).toEqual(['PWSTANDBY']);
  },
);

test('ignores the status page of a zone that the unit lacks', () => {
  const item = { Power: { value: '' }, MasterVolume: { value: '  0' } };
  expect(parseStatusPage(formatXml({ item }))).toBeNull();
});
