import { connectToNewReceiver } from '../../test/support/simulator-client';
import { RECEIVER_SETTINGS } from '../domain/receiver-settings';
import { SIGNALS } from './signals';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function listModeLines(lines: string[]) {
  return lines.filter((line) => line.startsWith('MS'));
}

function connectAfter(remoteCommands: string[]) {
  const client = connectToNewReceiver();
  for (const line of remoteCommands) client.receiver.pressRemoteCommand(line);
  client.readLines();
  return client;
}

describe('sound modes', () => {
  test('reports the old mode and then the new one under another name', () => {
    const lines = connectToNewReceiver().sendLine('MSMOVIE');
    expect(lines.slice(0, 3)).toEqual(['MSSTEREO', 'MSDOLBY AUDIO-DSUR', 'SSSMG MOV']);
  });

  test('reports a mode that is selected again', () => {
    expect(connectToNewReceiver().sendLine('MSSTEREO')).toEqual(['MSSTEREO']);
  });

  test('steps to the next mode when the group is already active', () => {
    const { receiver } = connectAfter(['MSMOVIE', 'MSMOVIE']);
    expect(receiver.getState()).toMatchObject({ soundMode: 'NEURAL:X', soundModeGroup: 'MOV' });
  });

  test.each(['MSPURE', 'MSDOLBY ATMOS', 'MSALL ZONE STEREO'])('ignores %s', (line) => {
    expect(connectToNewReceiver().sendLine(line)).toEqual([]);
  });

  test('remembers the mode of each input', () => {
    const { sendLine } = connectAfter(['MSJAZZ CLUB', 'SIMPLAY']);
    expect(listModeLines(sendLine('SINET'))).toEqual(['MSJAZZ CLUB']);
  });

  test('changes the mode with the signal', () => {
    const { receiver, readLines } = connectAfter(['SIMPLAY']);
    receiver.setSignal('MPLAY', SIGNALS.stereoPcm);
    expect(listModeLines(readLines())).toEqual(['MSDOLBY AUDIO-DSUR']);
  });

  test('reports Auto as the decoded format and selects it only in OPSML', () => {
    const { sendLine } = connectAfter(['SIGAME1', 'MSAUTO']);
    expect(sendLine('MS?')).toContain('MSMULTI CH IN');
    expect(sendLine('OPSML ?')).toContain('OPSML 031Auto');
  });

  test('loses a mode that is sent during an input change', () => {
    const { receiver, sendLine } = connectToNewReceiver({ inputSwitchDelayMs: 1000 });
    sendLine('SIMPLAY');
    sendLine('MSDIRECT', 2000);
    expect(receiver.getState().soundMode).toBe('DOLBY ATMOS');
  });

  test('blocks mode changes during All Zone Stereo', () => {
    const { sendLine } = connectToNewReceiver();
    expect(sendLine('MNZST ON')).toContain('MSALL ZONE STEREO');
    expect(sendLine('MSMOVIE')).toEqual([]);
  });
});

describe('settings', () => {
  test.each(Object.values(RECEIVER_SETTINGS))('answers $query', ({ query, prefix }) => {
    const lines = connectToNewReceiver().sendLine(query);
    expect(lines.map((line) => line.slice(0, prefix.length))).toEqual([prefix]);
  });

  test.each([
    { setup: [], line: 'PSMULTEQ:FLAT' },
    { setup: [], line: 'PSSWL 475' },
    { setup: [], line: 'PSDIRAC 1' },
    { setup: ['PSDYNEQ OFF', 'PSTONE CTRL ON'], line: 'PSBAS 53' },
    { setup: ['PSDIRAC 1'], line: 'CVFL 505' },
  ])('accepts $line after $setup', ({ setup, line }) => {
    expect(connectAfter(setup).sendLine(line)).toContain(line);
  });

  test.each([
    { setup: [], line: 'PSTONE CTRL ON' },
    { setup: [], line: 'PSSWL 63' },
    { setup: [], line: 'PSDIRAC 3' },
    { setup: [], line: 'CVC 52' },
    { setup: ['PSDYNEQ OFF'], line: 'PSBAS 53' },
    { setup: ['PSDYNEQ OFF'], line: 'PSREFLEV 5' },
    { setup: ['PSDYNEQ OFF', 'PSTONE CTRL ON', 'PSDYNEQ ON'], line: 'PSTRE 53' },
    { setup: ['PSDIRAC 1'], line: 'PSDYNEQ OFF' },
    { setup: ['PSDIRAC 1'], line: 'PSDYNVOL MED' },
    { setup: ['PSDIRAC 1'], line: 'PSLFC ON' },
    { setup: ['PSDIRAC 2'], line: 'CVFL 52' },
    { setup: ['MSDIRECT'], line: 'PSMULTEQ:FLAT' },
  ])('ignores $line after $setup', ({ setup, line }) => {
    expect(connectAfter(setup).sendLine(line)).toEqual([]);
  });

  test('lists the height channels only in a mode that drives them', () => {
    expect(connectAfter(['MSDIRECT']).sendLine('CV?')).not.toContain('CVTFL 50');
    expect(connectAfter(['MSMOVIE']).sendLine('CV?')).toContain('CVTFL 50');
  });

  test('keeps the trims of each input apart', () => {
    expect(connectAfter(['CVFL 53', 'SIPHONO']).sendLine('CV?')).toContain('CVFL 50');
  });

  test('lists the Dirac slots with their filters', () => {
    const lines = connectToNewReceiver().sendLine('OPDLS ?');
    expect(lines.map((line) => line.trim())).toEqual(
      expect.arrayContaining(['OPDLSSL1NAME Cinema', 'OPDLSSL3IMP OFF', 'OPDLS END']),
    );
  });

  test.each(['MNCUP', 'MNENT', 'MNRTN', 'MNINF'])('does not answer the menu key %s', (line) => {
    expect(connectAfter(['MNMEN ON']).sendLine(line)).toEqual([]);
  });
});

test.each([
  { inputCode: 'MPLAY', query: 'SYSDA ?', expected: 'SYSDA Dolby Atmos          ' },
  { inputCode: 'MPLAY', query: 'SSINFSIGRES ?', expected: 'SSINFSIGRES I4K60' },
  { inputCode: 'TV', query: 'SSINFAISFOR ?', expected: 'SSINFAISFOR 2/0/.0' },
  { inputCode: 'GAME1', query: 'OPINFINS ?', expected: 'OPINFINS 22222211111111000000' },
  { inputCode: 'CD', query: 'SSINFAISSIG ?', expected: 'SSINFAISSIG 12' },
])('answers $query on $inputCode with $expected', ({ inputCode, query, expected }) => {
  expect(connectAfter([`SI${inputCode}`]).sendLine(query)).toContain(expected);
});
