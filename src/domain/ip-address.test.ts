import * as fc from 'fast-check';

import { parseIpAddress } from './ip-address';

test.each([
  { text: '192.0.2.31', expected: '192.0.2.31' },
  { text: ' 192.0.2.31\n', expected: '192.0.2.31' },
  { text: '192.000.002.031', expected: '192.0.2.31' },
  { text: '192,0,2,031', expected: '192.0.2.31' },
  { text: '１９２．０．２．３１', expected: '192.0.2.31' },
  { text: '127.0.0.1', expected: '127.0.0.1' },
  { text: '192.0.2.255', expected: '192.0.2.255' },
])('reads $text as $expected', ({ text, expected }) => {
  expect(parseIpAddress(text)).toEqual({ host: expected });
});

test.each([
  { text: ' ', cause: 'Enter your receiver’s IP address' },
  { text: '192.0.2', cause: 'four numbers' },
  { text: '192.0.2.300', cause: 'four numbers' },
  { text: '192.0.2.1/24', cause: 'four numbers' },
  { text: '192.0.2.1:23', cause: 'four numbers' },
  { text: '::1', cause: 'four numbers' },
  { text: 'receiver.local', cause: 'four numbers' },
  { text: '000.000.000.000', cause: 'hasn’t joined the network' },
  { text: '224.0.0.251', cause: 'No receiver can have' },
  { text: '239.255.255.250', cause: 'No receiver can have' },
  { text: '255.255.255.0', cause: 'subnet mask' },
  { text: '0.1.2.3', cause: 'No receiver can have' },
])('refuses "$text" with the cause "$cause"', ({ text, cause }) => {
  expect(parseIpAddress(text)).toEqual({ error: expect.stringContaining(cause) });
});

test('reads any zero-padded unicast address as decimal', () => {
  const octet = fc.integer({ min: 0, max: 255 });
  const address = fc.tuple(fc.integer({ min: 1, max: 223 }), octet, octet, octet);
  const property = fc.property(address, (octets) => {
    const paddedText = octets.map((value) => String(value).padStart(3, '0')).join('.');
    expect(parseIpAddress(paddedText)).toEqual({ host: octets.join('.') });
  });
  fc.assert(property, { seed: 1 });
});
