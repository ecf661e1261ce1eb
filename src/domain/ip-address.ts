import Joi from 'joi';

const FIRST_MULTICAST_OCTET = 224;
const FIRST_RESERVED_OCTET = 240;
const ADDRESS_ADVICE = 'Enter the address shown in your receiver’s network settings.';

const ipv4Schema = Joi.string().ip({ version: ['ipv4'], cidr: 'forbidden' });

/** Names the kind of an address that no single device can have; null for a unicast address. */
function findAddressProblem(host: string): string | null {
  const firstOctet = Number.parseInt(host, 10);
  if (host === '0.0.0.0') return '0.0.0.0 means that the receiver hasn’t joined the network yet.';
  if (host === '255.255.255.255') return `That is a broadcast address. ${ADDRESS_ADVICE}`;
  if (firstOctet === 0 || firstOctet >= FIRST_RESERVED_OCTET) {
    return `That address is reserved. ${ADDRESS_ADVICE}`;
  }
  if (firstOctet >= FIRST_MULTICAST_OCTET) return `That is a multicast address. ${ADDRESS_ADVICE}`;
  return null;
}

/**
 * Receivers display zero-padded octets, which `URL` would read as octal, and some keypads offer
 * a comma instead of a dot. `host` has neither. `error` is a sentence for the user.
 */
export function parseIpAddress(text: string): { host: string } | { error: string } {
  const dottedText = text.normalize('NFKC').trim().replaceAll(',', '.');
  if (dottedText === '') return { error: 'Enter your receiver’s IP address.' };
  if (ipv4Schema.validate(dottedText).error) {
    return { error: 'Enter four numbers from 0 to 255 with dots between, like 192.168.1.30.' };
  }
  const host = dottedText.split('.').map(Number).join('.');
  const problem = findAddressProblem(host);
  return problem === null ? { host } : { error: problem };
}
