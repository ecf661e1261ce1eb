import { EMPTY_NOW_PLAYING_STATE, getPositionMs, isNowPlayingVisible } from './now-playing';
import { mapZones } from './zones';

const PLAYING_STATE = { ...EMPTY_NOW_PLAYING_STATE, media: { isExternalInput: false } };

/** A zone that `poweredInputs` omits is in standby on the network input. */
function createZones(poweredInputs) {
  return mapZones((zone) => ({
    power: zone in poweredInputs,
    inputCode: poweredInputs[zone] ?? 'NET',
  }));
}

describe('isNowPlayingVisible', () => {
  test.each([
    { inputs: { main: 'NET' }, expected: true },
    { inputs: { main: 'BT' }, expected: true },
    { inputs: { main: 'BD', zone2: 'NET' }, expected: true },
    { inputs: { zone2: 'SOURCE' }, expected: true },
    { inputs: { main: 'BD' }, expected: false },
    { inputs: { main: 'BD', zone2: 'SOURCE' }, expected: false },
    { inputs: { main: 'CD' }, expected: false },
    { inputs: {}, expected: false },
  ])('is $expected with the powered inputs $inputs', ({ inputs, expected }) => {
    expect(isNowPlayingVisible(PLAYING_STATE, createZones(inputs), true)).toBe(expected);
  });

  test('is true for the disc of a CD receiver', () => {
    expect(isNowPlayingVisible(PLAYING_STATE, createZones({ main: 'CD' }), false)).toBe(true);
  });

  test.each([null, { isExternalInput: true }])('is false for the media %j', (media) => {
    const zones = createZones({ main: 'NET' });
    expect(isNowPlayingVisible({ ...PLAYING_STATE, media }, zones, true)).toBe(false);
  });
});

test.each([
  { playState: 'play', now: 7000, expected: 12_000 },
  { playState: 'pause', now: 7000, expected: 10_000 },
  { playState: 'play', now: 900_000, expected: 60_000 },
  { playState: 'play', now: 0, expected: 10_000 },
])('the position in state $playState at $now is $expected', ({ playState, now, expected }) => {
  const progress = { positionMs: 10_000, durationMs: 60_000, reportedAt: 5000 };
  expect(getPositionMs(progress, playState, now)).toBe(expected);
});
