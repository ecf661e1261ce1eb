import * as fc from 'fast-check';

import { parseRequest } from './parse-request';

const REQUEST = { id: 'tap-1', expiresAt: 1000, action: { type: 'toggleMute', zone: 'main' } };

function parseOverrides(overrides: object) {
  return parseRequest(JSON.stringify({ ...REQUEST, ...overrides }));
}

test('returns a valid request unchanged', () => {
  expect(parseOverrides({ receiverId: 'den' })).toEqual({
    request: { ...REQUEST, receiverId: 'den' },
  });
});

test.each([
  { json: '', cause: 'not JSON' },
  { json: '{"id":', cause: 'not JSON' },
  { json: 'null', cause: '"request" must be of type object' },
  { json: ' '.repeat(2049), cause: 'longer than 2048 characters' },
])('refuses text with the cause: $cause', ({ json, cause }) => {
  expect(parseRequest(json)).toEqual({ error: expect.stringContaining(cause) });
});

test.each([
  { overrides: { id: undefined }, cause: '"id" is required' },
  { overrides: { expiresAt: undefined }, cause: '"expiresAt" is required' },
  { overrides: { expiresAt: '1000' }, cause: '"expiresAt" must be a number' },
  { overrides: { action: undefined }, cause: '"action" is required' },
  { overrides: { ceilingRaw: 98 }, cause: '"ceilingRaw" is not allowed' },
  { overrides: { action: { type: 'toggleMute', zone: 'zone9' } }, cause: 'zone' },
])('refuses a request with the cause: $cause', ({ overrides, cause }) => {
  expect(parseOverrides(overrides)).toEqual({ error: expect.stringContaining(cause) });
});

test.each([
  { type: 'sendConsoleCommand', text: 'MV98' },
  { type: 'setCeilings', ceilingRaw: 98 },
  { type: 'pressMenuKey', key: 'setup' },
  { type: 'setChannelTrim', channel: 'C', trimDb: 12 },
])('refuses $type, which only the app may request', (action) => {
  expect(parseOverrides({ action })).toEqual({ error: 'That can only be done in the app.' });
});

test('returns an error for arbitrary text, JSON or action', () => {
  const arbitraryAction = fc.jsonValue().map((action) => JSON.stringify({ ...REQUEST, action }));
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.json(), arbitraryAction), (json) => {
      expect(parseRequest(json)).toEqual({ error: expect.any(String) });
    }),
    { seed: 5, numRuns: 300 },
  );
});
