import Joi from 'joi';

const FIRST_MULTICAST_OCTET = 224;
const SUBNET_MASK_FIRST_OCTET = 255;

const ipv4Schema = Joi.string().ip({ version: ['ipv4'], cidr: 'forbidden' });

/** Says why no single device can have `host`; null for a unicast address. */
function findAddressProblem(host: string): string | null {
  const firstOctet = Number.parseInt(host, 10);
  if (host === '0.0.0.0') return '0.0.0.0 means that the receiver hasn’t joined the network yet.';
  if (firstOctet === SUBNET_MASK_FIRST_OCTET) return 'That looks like the subnet mask.';
  const isUnicast = firstOctet > 0 && firstOctet < FIRST_MULTICAST_OCTET;
  return isUnicast ? null : 'No receiver can have this one.';
}

function createInvalidResult(cause: string): { error: string } {
  return { error: `Invalid IP address. ${cause}` };
}

/**
 * Receivers display zero-padded octets, which `URL` would read as octal, and some keypads offer
 * a comma instead of a dot. `host` has neither. `error` is a sentence for the user.
 */
export function parseIpAddress(text: string): { host: string } | { error: string } {
  const dottedText = text.normalize('NFKC').trim().replaceAll(',', '.');
  if (dottedText === '') return { error: 'Enter your receiver’s IP address.' };
  if (ipv4Schema.validate(dottedText).error) {
    return createInvalidResult('Use four numbers from 0 to 255, like 192.168.1.30.');
  }
  const host = dottedText.split('.').map(Number).join('.');
  const problem = findAddressProblem(host);
  return problem === null ? { host } : createInvalidResult(problem);
}
