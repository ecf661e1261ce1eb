import type { DeviceDescription } from '../../domain/device-description';
import { FOLLOW_MAIN_INPUT_CODE } from '../../domain/inputs';
import { findBrand, findCategory, getModelCode } from '../../domain/profiles/model-name';
import type { Brand } from '../../domain/receiver';
import { DB_SCALE_MAX_RAW } from '../../domain/volume';
import { ZONE_IDS } from '../../domain/zones';
import { getInputCode } from './input-code';
import { parseMacAddress } from './mac-address';
import { extractElement, getRootName, getText, listChildren, parseElement, readText } from './xml';

const BRANDS = new Map<string, Brand>([
  ['0', 'Denon'],
  ['1', 'Marantz'],
]);
const CATEGORIES = new Map<string, DeviceDescription['category']>([
  ['01', 'avReceiver'],
  ['02', 'cdReceiver'],
  ['07', 'stereoReceiver'],
]);
const FIRST_HEOS_API_VERSION = 301;
const MAX_SLEEP_MINUTES = 120;

export function createEmptyDescription(): DeviceDescription {
  return {
    httpPort: null,
    modelCode: null,
    brand: null,
    macAddress: null,
    category: null,
    zoneCount: null,
    volumeMaxRaw: null,
    sleepMaxMinutes: null,
    hasAudyssey: false,
    hasLfc: false,
    hasDirac: false,
    hasHeos: false,
    inputCodes: [],
  };
}

/** A positive whole number, lowered to `maximum`; null for other text. */
function parseCount(text: string, maximum: number): number | null {
  const count = Math.floor(Number(text));
  return count >= 1 ? Math.min(count, maximum) : null;
}

function isEnabled(xml: string, featureName: string): boolean {
  return readText(extractElement(xml, featureName), 'Control') === '1';
}

function parseInputCodes(zoneXml: string): string[] {
  const list = parseElement(extractElement(zoneXml, 'InputSource'), 'List');
  const codes = listChildren(list, 'Source').flatMap(
    (source) => getInputCode(getText(source, 'FuncName'), getText(source, 'DefaultName')) ?? [],
  );
  return [...new Set(codes)].filter((code) => code !== FOLLOW_MAIN_INPUT_CODE);
}

/**
 * Reads `Deviceinfo.xml`; null when the root is not `Device_Info`. The document has up to 70 kB
 * and delays the first command of a connection, so only the elements in use are parsed.
 */
export function parseDeviceInfo(xml: string, httpPort: number): DeviceDescription | null {
  if (getRootName(xml) !== 'Device_Info') return null;
  const setupXml = extractElement(extractElement(xml, 'DeviceCapabilities'), 'Setup');
  const mainZoneXml = extractElement(xml, 'DeviceZoneCapabilities');
  const modelName = readText(xml, 'ModelName');
  const modelCategory = findCategory(modelName);
  const statedCategory = CATEGORIES.get(readText(xml, 'ProductCategory'));
  return {
    httpPort,
    modelCode: getModelCode(modelName),
    brand: BRANDS.get(readText(xml, 'BrandCode')) ?? findBrand(modelName),
    macAddress: parseMacAddress(readText(xml, 'MacAddress')),
    // The CD scale is the safer one, so a CD receiver's name overrides the stated category.
    category: modelCategory === 'cdReceiver' ? modelCategory : (statedCategory ?? modelCategory),
    zoneCount: parseCount(readText(xml, 'DeviceZones'), ZONE_IDS.length),
    volumeMaxRaw: parseCount(readText(mainZoneXml, 'Volume', 'MaxValue'), DB_SCALE_MAX_RAW),
    sleepMaxMinutes: isEnabled(setupXml, 'SleepTimer')
      ? parseCount(readText(setupXml, 'SleepTimer', 'MaxTimeMin'), MAX_SLEEP_MINUTES)
      : null,
    hasAudyssey: isEnabled(setupXml, 'Audyssey'),
    hasLfc: isEnabled(setupXml, 'AudysseyLfc'),
    hasDirac: isEnabled(setupXml, 'DiracLive'),
    hasHeos: Number(readText(xml, 'CommApiVers')) >= FIRST_HEOS_API_VERSION,
    inputCodes: parseInputCodes(mainZoneXml),
  };
}

/** Reads a UPnP device description; null unless it is that of a Denon or Marantz receiver. */
export function parseUpnpDescription(xml: string): DeviceDescription | null {
  if (getRootName(xml) !== 'root') return null;
  // The root device's fields precede those of its embedded devices.
  const brand = findBrand(readText(xml, 'manufacturer'));
  const modelName = readText(xml, 'modelName');
  const category = findCategory(modelName);
  if (brand === null || category === null) return null;
  return {
    ...createEmptyDescription(),
    modelCode: getModelCode(modelName),
    brand,
    category,
    macAddress: parseMacAddress(readText(xml, 'lanMac')),
    hasHeos: readText(xml, 'deviceType').includes(':AiosDevice:'),
  };
}
