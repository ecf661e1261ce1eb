import { listRecordedLines } from './control-recording';
import type { HttpRecording } from './http-recording';
import type { Recordings } from './replay-network';
import { findElement, findText, listElements, listValues } from './xml-text';

interface StatedInput {
  /** Undefined or empty where the app chooses a default name. */
  name?: string;
  isVisible?: boolean;
}

export interface StatedInputs {
  /** By port 23 code. */
  inputs: Map<string, StatedInput>;
  /** The other codes that the app may list; null where the unit states no complete list. */
  optionalCodes: string[] | null;
}

/** By the HTTP name in upper case. Any other name is its own code. */
const CODES_BY_HTTP_NAME: Record<string, string> = {
  AUX: 'AUX1',
  'BLU-RAY': 'BD',
  'CBL/SAT': 'SAT/CBL',
  FM: 'TUNER',
  'HD RADIO': 'HDRADIO',
  'HEOS MUSIC': 'NET',
  'INTERNET RADIO': 'IRADIO',
  'IPOD/USB': 'USB/IPOD',
  'LAST.FM': 'LASTFM',
  'M-XPORT': 'MXPORT',
  'MEDIA PLAYER': 'MPLAY',
  'MEDIA SERVER': 'SERVER',
  'MUSIC SERVER': 'SERVER',
  NETWORK: 'NET',
  'ONLINE MUSIC': 'NET',
  SPOTIFYCONNECT: 'SPOTIFY',
  'TV AUDIO': 'TV',
};

function getCode(httpName: string, { deviceInfo }: HttpRecording): string {
  if (httpName === 'Bluetooth') return 'BT';
  const has8kInput = /<FuncName>AUX2<\/FuncName>\s*<DefaultName>8K</.test(deviceInfo);
  if (httpName === 'AUX2' && has8kInput) return '8K';
  return CODES_BY_HTTP_NAME[httpName.toUpperCase()] ?? httpName.toUpperCase();
}

function readControlInputs(lines: string[]): Map<string, StatedInput> {
  const inputs = new Map<string, StatedInput>();
  for (const line of lines) {
    const [, list, code, text = ''] = /^SS(FUN|SOD)(?!GDN|GAR)(\S+)(?: (.*))?$/.exec(line) ?? [];
    if (code === undefined) continue;
    const fields = list === 'FUN' ? { name: text.trim() } : { isVisible: text.trim() === 'USE' };
    inputs.set(code, { ...inputs.get(code), ...fields });
  }
  return inputs;
}

/** The two lists spell some inputs differently. The second then has the label of the first. */
function readReplyInputs(http: HttpRecording): Map<string, StatedInput> {
  const { GetRenameSource = '', GetDeletedSource = '' } = http.repliesByCommand;
  const inputs = new Map<string, StatedInput>();
  for (const entry of listElements(GetRenameSource, 'list')) {
    inputs.set(getCode(findText(entry, 'name'), http), { name: findText(entry, 'rename') });
  }
  for (const entry of listElements(GetDeletedSource, 'list')) {
    const ownCode = getCode(findText(entry, 'FuncName'), http);
    const labelCode = [...inputs].find(([, { name }]) => name === findText(entry, 'name'))?.[0];
    const code = inputs.has(ownCode) ? ownCode : (labelCode ?? ownCode);
    inputs.set(code, { ...inputs.get(code), isVisible: findText(entry, 'use') !== '0' });
  }
  return inputs;
}

function readPageInputs(page: string, http: HttpRecording): Map<string, StatedInput> {
  const names = listValues(page, 'RenameSource');
  const usages = listValues(page, 'SourceDelete');
  return new Map(
    listValues(page, 'InputFuncList').map((httpName, index) => [
      getCode(httpName, http),
      { name: names[index], isVisible: usages.length > 0 ? usages[index] !== 'DEL' : undefined },
    ]),
  );
}

function readHttpInputs(http: HttpRecording): Map<string, StatedInput> {
  const mainPageInputs = readPageInputs(http.mainZonePage, http);
  const statusInputs = readPageInputs(http.statusPage, http);
  statusInputs.forEach((input, code) => (input.isVisible ??= mainPageInputs.get(code)?.isVisible));
  const inputs =
    [readReplyInputs(http), statusInputs].find(({ size }) => size > 0) ?? mainPageInputs;
  inputs.delete('SOURCE');
  inputs.delete('');
  return inputs;
}

function listDescribedCodes(http: HttpRecording): string[] {
  const sourceList = findElement(http.deviceInfo, 'DeviceZoneCapabilities', 'InputSource', 'List');
  return listElements(sourceList, 'FuncName')
    .map((httpName) => getCode(httpName.trim(), http))
    .filter((code) => code !== 'SOURCE');
}

/** Port 23's lists outrank those of HTTP, and those outrank the description. */
export function readStatedInputs({ control, http }: Recordings): StatedInputs {
  const controlInputs = readControlInputs(control === null ? [] : listRecordedLines(control));
  // Bluetooth is in neither port 23 list.
  if (controlInputs.size > 0) return { inputs: controlInputs, optionalCodes: ['BT'] };
  const describedCodes = listDescribedCodes(http);
  const httpInputs = readHttpInputs(http);
  if (httpInputs.size > 0) return { inputs: httpInputs, optionalCodes: describedCodes };
  return { inputs: new Map(describedCodes.map((code) => [code, {}])), optionalCodes: null };
}
