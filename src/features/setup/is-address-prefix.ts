import { parseIpAddress } from '../../domain/ip-address';

const ADDRESS_SUFFIXES = ['', '1', '.1', '1.1', '.1.1', '1.1.1', '.1.1.1', '1.1.1.1'];

/** Whether appending characters can make `text` a valid address. */
export function isAddressPrefix(text: string): boolean {
  return ADDRESS_SUFFIXES.some((suffix) => 'host' in parseIpAddress(text + suffix));
}
