import type { HttpRequest } from '../../domain/network';
import type { ZoneId } from '../../domain/zones';
import { isWritableLine } from '../control/encode-change';

export type GoformRequest = Pick<HttpRequest, 'path' | 'body'>;

const STATUS_PAGE_PREFIXES: Record<ZoneId, string> = {
  main: '/goform/formMainZone_MainZone',
  zone2: '/goform/formZone2_Zone2',
  zone3: '/goform/formZone3_Zone3',
};

/** At most five commands. Without the line breaks, the receiver answers with an empty reply. */
function createAppCommandRequest(commandNames: string[]): GoformRequest {
  const lines = [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<tx>',
    ...commandNames.map((commandName) => `<cmd id="1">${commandName}</cmd>`),
    '</tx>',
  ];
  return { path: '/goform/AppCommand.xml', body: `${lines.join('\n')}\n` };
}

export const DEVICE_INFO_REQUEST: GoformRequest = { path: '/goform/Deviceinfo.xml' };
/** HEOS units answer it with 403. */
export const MAIN_ZONE_PAGE_REQUEST: GoformRequest = {
  path: `${STATUS_PAGE_PREFIXES.main}Xml.xml`,
};
export const FRIENDLY_NAME_REQUEST = createAppCommandRequest(['GetFriendlyName']);
export const INPUTS_REQUEST = createAppCommandRequest(['GetRenameSource', 'GetDeletedSource']);
export const STATUS_REQUEST = createAppCommandRequest([
  'GetAllZonePowerStatus',
  'GetAllZoneVolume',
  'GetAllZoneMuteStatus',
  'GetAllZoneSource',
  'GetSurroundModeStatus',
]);

export function createLiteStatusPageRequest(zone: ZoneId): GoformRequest {
  return { path: `${STATUS_PAGE_PREFIXES[zone]}XmlStatusLite.xml` };
}

/** Has the sound mode and the input lists. HEOS units answer it with 403. */
export function createStatusPageRequest(zone: ZoneId): GoformRequest {
  return { path: `${STATUS_PAGE_PREFIXES[zone]}XmlStatus.xml` };
}

/** Runs one port 23 command. Null when `line` is not a valid command line. */
export function createCommandRequest(line: string): GoformRequest | null {
  if (!isWritableLine(line)) return null;
  // Both are valid in a query, and `SAT/CBL` and `PSMULTEQ:FLAT` are known to work unencoded.
  const query = encodeURIComponent(line).replace(/%2F/g, '/').replace(/%3A/g, ':');
  return { path: `/goform/formiPhoneAppDirect.xml?${query}` };
}
