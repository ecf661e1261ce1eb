import { connectToNewReceiver } from '../../test/support/simulator-client';
import { MODELS } from './models';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['nr1711', 'PSMULTEQ: ?', []],
  ['nr1711', 'PSDYNEQ OFF', []],
  ['nr1711', 'OPDLS ?', []],
  ['nr1711', 'Z3?', []],
  ['nr1711', 'Z3ON', []],
  ['nr1711', 'MSSMART ?', ['MSSMART0']],
  ['avrX2000', 'SSSMG ?', []],
  ['avrX2000', 'OPSML ?', []],
  ['avrX2000', 'SYSDA ?', []],
  ['avrX2000', 'SSINFAISFSV ?', ['SSINFAISFSV 48K']],
  ['avrX2000', 'MSMUSIC', ['MSDOLBY PL2 C', 'MSSTEREO']],
  ['mCr610', 'ZM?', []],
  ['mCr610', 'ZMOFF', []],
  ['mCr610', 'MS?', []],
  ['mCr610', 'MSSTEREO', []],
  ['mCr610', 'PWSTANDBY', ['PWSTANDBY']],
  ['mCr610', 'MV60', ['MV60']],
  ['mCr610', 'MV61', []],
  ['mCr610', 'MV205', []],
  ['mCr610', 'SLP091', []],
  ['mCr610', 'PSBAS 53', []],
  ['dra800h', 'MSMOVIE', []],
  ['dra800h', 'MSDIRECT', ['MSSTEREO', 'MSDIRECT']],
  ['dra800h', 'PSBAS 53', ['PSBAS 53']],
  ['dra800h', 'CV?', ['CVSW 50', 'CVEND']],
] as const)('%s answers %s with %j', (modelId, line, expected) => {
  expect(connectToNewReceiver({ model: MODELS[modelId] }).sendLine(line)).toEqual(expected);
});

test.each(['SSFUN ?', 'SSSOD ?', 'CV?'])('a unit of 2013 answers %s without END', (query) => {
  const lines = connectToNewReceiver({ model: MODELS.avrX2000 }).sendLine(query);
  expect(lines).not.toEqual([]);
  expect(lines.filter((line) => line.endsWith('END'))).toEqual([]);
});

test('a unit without HEOS refuses port 1255', () => {
  expect(connectToNewReceiver({ model: MODELS.avrX2000 }, 1255).events).toEqual(['refused']);
});
