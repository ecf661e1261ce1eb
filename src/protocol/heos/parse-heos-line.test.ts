import * as fc from 'fast-check';

import { parseHeosLine } from './parse-heos-line';

function parseMessage(heos, payload) {
  return parseHeosLine(`${JSON.stringify({ heos, payload })}\r`);
}

test('reads a reply with a negative player id and a padded command', () => {
  const command = ' player/get_play_state ';
  expect(parseMessage({ command, result: 'success', message: 'pid=-42&state=pause' })).toEqual({
    reply: { path: 'player/get_play_state', errorId: null },
    report: { kind: 'playState', playState: 'pause' },
    playerId: -42,
  });
});

test('an interim reply is neither an answer nor a report', () => {
  const message = 'command under process&sequence=15&pid=-42';
  const heos = { command: 'player/get_now_playing_media', result: 'success', message };
  expect(parseMessage(heos, {})).toMatchObject({ reply: null, report: null });
});

test('a failure has its error id and no report', () => {
  const heos = { command: 'player/get_players', result: 'fail', message: 'eid=13&text=Busy' };
  expect(parseMessage(heos)).toMatchObject({ reply: { errorId: 13 }, report: null });
});

test('lists the players that have an id', () => {
  const payload = [
    { pid: -42, ip: '192.0.2.20', model: 'Marantz NR1711' },
    { pid: '7' },
    { name: 'Den' },
    null,
  ];
  const { report } = parseMessage({ command: 'player/get_players', result: 'success' }, payload);
  expect(report.players).toEqual([
    { playerId: -42, host: '192.0.2.20', modelName: 'Marantz NR1711' },
    { playerId: 7, host: '', modelName: '' },
  ]);
});

test.each([
  ['player_state_changed', 'pid=1&state=stop', { kind: 'playState', playState: 'stop' }],
  ['player_state_changed', 'pid=1&state=unknown', { kind: 'playState', playState: null }],
  ['player_now_playing_changed', 'pid=1', { kind: 'mediaChanged' }],
  [
    'player_now_playing_progress',
    'pid=1&cur_pos=1000&duration=9000',
    { kind: 'progress', positionMs: 1000, durationMs: 9000 },
  ],
  ['player_playback_error', 'pid=1&error=Could Not Download', { kind: 'playbackError' }],
  ['players_changed', undefined, { kind: 'playersChanged' }],
  ['shuffle_mode_changed', 'pid=1&shuffle=on', null],
])('reads the event %s with message %s', (eventName, message, expected) => {
  const { reply, report } = parseMessage({ command: `event/${eventName}`, message });
  expect({ reply, report }).toEqual({ reply: null, report: expected });
});

test('ignores any text that is not a HEOS message', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (line) => {
      expect(parseHeosLine(line)).toEqual({ reply: null, report: null, playerId: null });
    }),
    { seed: 6 },
  );
});

test('never throws for a known command with any message and payload', () => {
  const heosArbitrary = fc.record({
    command: fc.constantFrom(
      'player/get_players',
      'player/get_play_state',
      'player/get_now_playing_media',
      'event/player_now_playing_progress',
    ),
    result: fc.oneof(fc.constant('success'), fc.jsonValue()),
    message: fc.oneof(fc.webQueryParameters(), fc.jsonValue()),
  });
  fc.assert(
    fc.property(heosArbitrary, fc.jsonValue(), (heos, payload) => {
      expect(() => parseMessage(heos, payload)).not.toThrow();
    }),
    { seed: 7, numRuns: 300 },
  );
});
