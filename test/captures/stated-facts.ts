import { findReply, listRecordedLines } from './control-recording';
import { isDescriptionMissing } from './http-recording';
import type { Recordings } from './replay-network';
import {
  BRANDS_BY_CODE,
  getExpectedProfileId,
  getModelKey,
  isCdReceiverName,
} from './stated-model';
import { findElement, findText } from './xml-text';

/** An undefined field is not stated by the replies, and is not checked. */
export interface Facts {
  modelKey?: string;
  profileId?: string | null;
  brand?: string | null;
  zoneCount?: number;
  hasDbScale?: boolean;
  volumeMaxRaw?: number;
  hasMainZonePower?: boolean;
  isOn?: boolean | null;
  volumeRaw?: number | null;
  hasSurroundModes?: boolean;
  hasAudyssey?: boolean;
  hasLfc?: boolean;
  hasDirac?: boolean;
}

const REFERENCE_VOLUME_RAW = 80;

function listLines({ control }: Recordings): string[] {
  return control === null ? [] : listRecordedLines(control);
}

function hasLine(recordings: Recordings, pattern: RegExp): boolean {
  return listLines(recordings).some((line) => pattern.test(line));
}

/** Silence in standby is no evidence. */
function isSilent(recordings: Recordings, query: string): boolean {
  return recordings.control?.silentQueries.includes(query) === true && hasLine(recordings, /^ZMON/);
}

function readModelName(recordings: Recordings): string {
  const { deviceInfo, upnpDescription } = recordings.http;
  const versionLine = listLines(recordings).find((line) => /^VIALL[^:.]+ \S+$/.test(line));
  return (
    findText(deviceInfo, 'ModelName') ||
    findText(upnpDescription, 'modelName') ||
    (versionLine?.slice('VIALL'.length).split(' ')[0] ?? '')
  );
}

function readZoneCount(recordings: Recordings): number | undefined {
  const describedCount = Number(findText(recordings.http.deviceInfo, 'DeviceZones'));
  if (hasLine(recordings, /^Z3(ON|OFF)/)) return 3;
  if (describedCount > 0) return Math.min(describedCount, 3);
  // A profile can list a zone that this recording does not show.
  if (getExpectedProfileId(readModelName(recordings)) !== null) return undefined;
  if (hasLine(recordings, /^Z2(ON|OFF)/)) return 2;
  return listLines(recordings).length > 0 ? 1 : undefined;
}

/** Without a description, only `ZM` or a sound mode shows the dB scale; the CD scale is safer. */
function hasDbScale(recordings: Recordings): boolean {
  const { control, http } = recordings;
  const modelName = readModelName(recordings);
  if (isCdReceiverName(modelName) || findText(http.deviceInfo, 'ProductCategory') === '02') {
    return false;
  }
  const pageMode = isDescriptionMissing(http) ? '' : findText(http.statusPage, 'SurrMode', 'value');
  const httpMode =
    findText(http.repliesByCommand.GetSurroundModeStatus ?? '', 'surround') ||
    findText(http.statusPage, 'SurrMode', 'value');
  const hasModeReply = control === null ? httpMode !== '' : hasLine(recordings, /^(ZMO|MS)/);
  return modelName !== '' || pageMode !== '' || hasModeReply;
}

function readControlState({ control }: Recordings): Facts {
  const findValue = (query: string, pattern: RegExp) =>
    findReply(control!, query)
      .map(({ text }) => pattern.exec(text)?.[1])
      .find(Boolean);
  const power = findValue('ZM?', /^ZM(ON|OFF)/);
  const digits = findValue('MV?', /^MV(\d+)/);
  const level = Number(digits) / (digits?.length === 3 ? 10 : 1);
  return {
    isOn: power === undefined ? undefined : power === 'ON',
    volumeRaw: digits === undefined ? undefined : level >= 99 ? 0 : level,
  };
}

function readHttpState({ http: { repliesByCommand, statusPage } }: Recordings): Facts {
  const { GetAllZonePowerStatus = '', GetAllZoneVolume = '' } = repliesByCommand;
  const power = findText(GetAllZonePowerStatus, 'zone1') || findText(statusPage, 'Power', 'value');
  const volumeDb =
    findText(GetAllZoneVolume, 'zone1', 'volume') || findText(statusPage, 'MasterVolume', 'value');
  const volumeRaw = /\d/.test(volumeDb) ? Math.max(0, Number(volumeDb) + REFERENCE_VOLUME_RAW) : 0;
  return { isOn: power === 'ON', volumeRaw: volumeDb === '' ? undefined : volumeRaw };
}

function readSoundFacts(recordings: Recordings): Facts {
  const { deviceInfo, hasHeos } = recordings.http;
  const setup = findElement(deviceInfo, 'DeviceCapabilities', 'Setup');
  const isDescribed = (feature: string) => findText(setup, feature, 'Control') === '1';
  const isTwoChannel = ['02', '07'].includes(findText(deviceInfo, 'ProductCategory'));
  // Over port 23, an unlisted model gets only the features whose queries it answers.
  const isDescriptionUsed =
    recordings.control === null || getExpectedProfileId(readModelName(recordings)) !== null;
  const readFeature = (feature: string, linePattern: RegExp, isAbsent: boolean) => {
    if (hasLine(recordings, linePattern)) return true;
    if (isDescribed(feature)) return isDescriptionUsed || undefined;
    return isAbsent || isTwoChannel ? false : undefined;
  };
  // Descriptions from before HEOS omit Audyssey settings that the unit has.
  const isLfcAbsent = (hasHeos && isDescribed('MultEq')) || isSilent(recordings, 'PSLFC ?');
  const isDiracAbsent = setup !== '' || isSilent(recordings, 'PSDIRAC ?');
  return {
    hasSurroundModes: isTwoChannel || !hasDbScale(recordings) ? false : undefined,
    hasAudyssey: readFeature('Audyssey', /^PS(MULTEQ:|DYNEQ )/, isSilent(recordings, 'PSDYNEQ ?')),
    hasLfc: readFeature('AudysseyLfc', /^PSLFC /, isLfcAbsent),
    hasDirac: readFeature('DiracLive', /^PSDIRAC /, isDiracAbsent),
  };
}

/** What the app must conclude from `recordings`. */
export function readStatedFacts(recordings: Recordings): Facts {
  const { control, http } = recordings;
  const modelName = readModelName(recordings);
  const isDbScale = hasDbScale(recordings);
  const maxText = findText(http.deviceInfo, 'DeviceZoneCapabilities', 'Volume', 'MaxValue');
  const hasZonePower = !isDescriptionMissing(http) && http.statusPage !== '';
  return {
    modelKey: getModelKey(modelName),
    profileId: getExpectedProfileId(modelName),
    brand: BRANDS_BY_CODE[findText(http.deviceInfo, 'BrandCode')],
    zoneCount: readZoneCount(recordings),
    hasDbScale: isDbScale,
    volumeMaxRaw: Number(maxText) || (isDbScale ? 98 : 60),
    hasMainZonePower: isDbScale && (hasZonePower || hasLine(recordings, /^ZMO/) || undefined),
    ...(control === null ? readHttpState(recordings) : readControlState(recordings)),
    ...readSoundFacts(recordings),
  };
}
