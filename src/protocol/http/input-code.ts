import { isInputCode } from '../../domain/inputs';

const CODE_CHARACTERS_PATTERN = /^[A-Z0-9 ./_-]+$/;

/** HTTP names whose port 23 code is not their upper-case form. */
const INPUT_CODES = new Map([
  ['AUX', 'AUX1'],
  ['Blu-ray', 'BD'],
  ['Bluetooth', 'BT'],
  ['CBL/SAT', 'SAT/CBL'],
  ['FM', 'TUNER'],
  ['HD Radio', 'HDRADIO'],
  ['HEOS Music', 'NET'],
  ['Internet Radio', 'IRADIO'],
  ['iPod/USB', 'USB/IPOD'],
  ['Last.fm', 'LASTFM'],
  ['M-XPort', 'MXPORT'],
  ['M-XPORT', 'MXPORT'],
  ['Media Player', 'MPLAY'],
  ['Media Server', 'SERVER'],
  ['Music Server', 'SERVER'],
  ['NETWORK', 'NET'],
  ['Online Music', 'NET'],
  ['SpotifyConnect', 'SPOTIFY'],
  ['TV AUDIO', 'TV'],
]);

/** Some units give these inputs an `AUX` name over HTTP; only the factory label identifies them. */
const AUX_CODES_BY_LABEL: [RegExp, string][] = [
  [/^8K$/, '8K'],
  [/Digital In/i, 'AUXD'],
  [/Analog In 2/i, 'AUXC'],
  [/Analog In/i, 'AUXB'],
];

/** Null when `httpName` cannot be a code, or would read as another command after `Z2`. */
export function getInputCode(httpName: string, factoryLabel = httpName): string | null {
  const auxCode =
    /^AUX/i.test(httpName) || httpName === factoryLabel
      ? AUX_CODES_BY_LABEL.find(([pattern]) => pattern.test(factoryLabel))?.[1]
      : undefined;
  const code = auxCode ?? INPUT_CODES.get(httpName) ?? httpName.toUpperCase();
  return CODE_CHARACTERS_PATTERN.test(code) && isInputCode(code) ? code : null;
}
