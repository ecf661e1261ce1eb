import { isAddressPrefix } from './is-address-prefix';

test.each(['', '0', '19', '192.', '192,168', '192.168.001.', '192.168.1.30', ' 10.0.0.5 '])(
  'accepts "%s" as the start of an address',
  (text) => {
    expect(isAddressPrefix(text)).toBe(true);
  },
);

test.each(['192.168.1.300', '300', '192..', '192.168.1.30.', '224.', 'denon.local'])(
  'rejects "%s", which no further character makes valid',
  (text) => {
    expect(isAddressPrefix(text)).toBe(false);
  },
);
