import { describeLine } from './describe-line';

const INPUTS = [{ code: 'MPLAY', displayName: 'Apple TV', visible: true }];

test.each([
  ['PWSTANDBY', 'Standby'],
  ['Z2ON', 'Zone 2 on'],
  ['MV525', 'Volume −27.5 dB'],
  ['Z240', 'Zone 2 volume −40 dB'],
  ['MUOFF', 'Mute off'],
  ['SIMPLAY', 'Input Apple TV'],
  ['SSVCTZMALIM 060', 'Volume limit −20 dB'],
  ['SLP030', 'Sleep in 30 min'],
  ['PSDYNVOL LIT', 'Dynamic Volume: Light'],
  ['PSBAS 53', 'Bass +3 dB'],
  ['CVC 485', 'Center −1.5 dB'],
  ['MSDOLBY AUDIO-DSUR', 'Sound mode Dolby Surround'],
  ['SSSMG MUS', 'Music group'],
  ['SSINFAISFSV 441', '44.1 kHz'],
  ['SSSODMPLAY DEL', 'Apple TV hidden'],
  ['OPDLSSL2IMP OFF', 'Dirac slot 2 is empty'],
  ['MVMAX 98', null],
  ['SYSDA ?', null],
])('describes %s as %s', (line, expected) => {
  expect(describeLine(line, { unit: 'db', inputs: INPUTS })).toBe(expected);
});
