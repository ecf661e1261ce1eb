import { createPlaybackCommand, encodeHeosCommand } from './heos-commands';

test('encodes a command without parameters', () => {
  expect(encodeHeosCommand({ path: 'player/get_players' })).toBe('heos://player/get_players\r\n');
});

test.each([
  { command: 'play', expected: 'heos://player/set_play_state?pid=-42&state=play\r\n' },
  { command: 'pause', expected: 'heos://player/set_play_state?pid=-42&state=pause\r\n' },
  { command: 'stop', expected: 'heos://player/set_play_state?pid=-42&state=stop\r\n' },
  { command: 'next', expected: 'heos://player/play_next?pid=-42\r\n' },
  { command: 'previous', expected: 'heos://player/play_previous?pid=-42\r\n' },
])('encodes $command for a negative player id', ({ command, expected }) => {
  expect(encodeHeosCommand(createPlaybackCommand(command, -42))).toBe(expected);
});
