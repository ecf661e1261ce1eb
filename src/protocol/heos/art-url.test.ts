import * as fc from 'fast-check';

import { normalizeArtUrl } from './art-url';

test.each([
  'https://art.example.com/a.jpg',
  'demo-art://night-drive',
  'http://192.168.1.40:8015//art/Track%202.wav',
  'http://10.0.0.5/a.jpg',
  'http://172.31.0.5/a.jpg',
  'http://media-server.local:9000/a.jpg',
  'http://nas/a.jpg',
])('keeps %s', (url) => {
  expect(normalizeArtUrl(url)).toBe(url);
});

test.each([
  { url: 'http://example.com/a.jpg?s=1', expected: 'https://example.com/a.jpg?s=1' },
  { url: 'HTTP://example.com:80/a.jpg', expected: 'https://example.com/a.jpg' },
  { url: 'http://172.32.0.5/a.jpg', expected: 'https://172.32.0.5/a.jpg' },
  { url: 'http://10.0.0.5.example.com/a', expected: 'https://10.0.0.5.example.com/a' },
  { url: 'http://10.0.0.5@example.com/a', expected: 'https://10.0.0.5@example.com/a' },
])('upgrades $url', ({ url, expected }) => {
  expect(normalizeArtUrl(url)).toBe(expected);
});

test.each(['', 'file:///app/store.db', 'content://media/1', 'data:,a', '/a.jpg', 'http://'])(
  'drops "%s"',
  (url) => {
    expect(normalizeArtUrl(url)).toBeNull();
  },
);

test('returns no cleartext URL for an internet domain', () => {
  const urlArbitrary = fc.webUrl().filter((url) => !new URL(url).hostname.endsWith('.local'));
  fc.assert(
    fc.property(urlArbitrary, (url) => {
      expect(normalizeArtUrl(url)).toMatch(/^https:\/\//);
    }),
    { seed: 3 },
  );
});
