import * as fc from 'fast-check';

import { parseMedia } from './parse-media';

const SONG = {
  type: 'song',
  song: 'First Light',
  artist: 'Sample Band',
  album: 'Low Lights',
  image_url: 'http://art.example.com/current.jpg',
  mid: 'track-1',
  sid: 10,
};

test('reads a song', () => {
  expect(parseMedia(SONG)).toMatchObject({
    title: 'First Light',
    artist: 'Sample Band',
    album: 'Low Lights',
    station: null,
    artUrl: 'https://art.example.com/current.jpg',
    fallbackArtUrl: null,
    hasProgress: true,
    isExternalInput: false,
  });
});

test.each([{}, undefined, null, [], { type: 'song', song: '', mid: '' }])(
  'reads %j as no media',
  (payload) => {
    expect(parseMedia(payload)).toBeNull();
  },
);

test.each([
  { song: 'Rock %26 Pop', expected: 'Rock & Pop' },
  { song: 'Rock &amp; Pop', expected: 'Rock & Pop' },
  { song: '100% Hits + More', expected: '100% Hits + More' },
  { song: '%2526', expected: '%26' },
  { song: ' ', expected: null },
  { song: 'Url Stream', expected: null },
  { song: '192 kbps mp3', expected: null },
])('reads the title "$song" as $expected', ({ song, expected }) => {
  expect(parseMedia({ ...SONG, song }).title).toBe(expected);
});

test('omits a station name that repeats the title', () => {
  expect(parseMedia({ ...SONG, type: 'station', station: 'First Light' }).station).toBeNull();
});

test.each([
  { type: 'song', sid: 3, expected: 'play pause stop next previous' },
  { type: 'station', sid: 13, expected: 'play pause stop next previous' },
  { type: 'station', sid: 0, expected: 'play pause stop next previous' },
  { type: 'station', sid: 1, expected: 'play pause stop next' },
  { type: 'station', sid: 4, expected: 'play pause stop next' },
  { type: 'station', sid: 3, expected: 'play stop' },
  { type: 'station', sid: undefined, expected: '' },
])('a $type of source $sid supports "$expected"', ({ type, sid, expected }) => {
  expect(parseMedia({ ...SONG, type, sid }).supportedCommands.join(' ')).toBe(expected);
});

test.each([
  { source: 'radio', fields: { sid: 3 } },
  { source: 'Bluetooth', fields: { sid: 1025, mid: 'Bluetooth' } },
  { source: 'AirPlay', fields: { sid: 1024 } },
])('$source has no progress', ({ fields }) => {
  expect(parseMedia({ ...SONG, type: 'station', ...fields }).hasProgress).toBe(false);
});

test.each([
  { fields: { mid: 'inputs/optical_in_1' }, expected: true },
  { fields: { mid: 'aux', sid: 1027 }, expected: true },
  { fields: { mid: 'Bluetooth', sid: 1027 }, expected: false },
])('the station $fields has isExternalInput $expected', ({ fields, expected }) => {
  expect(parseMedia({ type: 'station', ...fields }).isExternalInput).toBe(expected);
});

test('a new song with the same art URL has another cache key', () => {
  const nextSong = parseMedia({ ...SONG, song: 'Second Wind' });
  expect(nextSong.artCacheKey).not.toBe(parseMedia(SONG).artCacheKey);
});

test('offers an escaped art URL as received, and decoded as the fallback', () => {
  expect(parseMedia({ ...SONG, image_url: 'https://example.com/a?s%3D1' })).toMatchObject({
    artUrl: 'https://example.com/a?s%3D1',
    fallbackArtUrl: 'https://example.com/a?s=1',
  });
});

test('restores any escaped title', () => {
  const unit = fc.constantFrom('%', '&', '=', '+', '2', '5', '6', '3D', 'é');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (title) => {
      const song = title.replace(/[%&=]/g, encodeURIComponent);
      expect(parseMedia({ ...SONG, song }).title).toBe(title);
    }),
    { seed: 4 },
  );
});

test('returns text or null whatever the fields hold', () => {
  const fields = Object.fromEntries(Object.keys(SONG).map((key) => [key, fc.jsonValue()]));
  fc.assert(
    fc.property(fc.record(fields, { requiredKeys: [] }), (payload) => {
      expect(typeof (parseMedia(payload)?.title ?? '')).toBe('string');
    }),
    { seed: 5 },
  );
});
