import { type CaptureUnit, listWireFileNames, listWireFiles } from './capture-unit';
import { findText, listElements } from './xml-text';

/** What a unit sent over HTTP. */
export interface HttpRecording {
  /** The recorded bodies by request path, HTML error pages included. */
  bodiesByPath: Record<string, string>;
  /** '' without a `Deviceinfo.xml`, or when that file is an error page. */
  deviceInfo: string;
  upnpDescription: string;
  statusPage: string;
  mainZonePage: string;
  /** The content of each command's `cmd` element. */
  repliesByCommand: Record<string, string>;
  hasHeos: boolean;
}

export const APP_COMMAND_PATH = '/goform/AppCommand.xml';
export const DEVICE_INFO_PATH = '/goform/Deviceinfo.xml';
const FIRST_HEOS_API_VERSION = 301;

/** The files do not hold the requests, and replies are unnamed, so their form identifies them. */
const REPLY_PATTERNS: Record<string, RegExp> = {
  GetAllZonePowerStatus: /<zone1>(ON|OFF|STANDBY)</,
  GetAllZoneMuteStatus: /<zone1>(on|off)</,
  GetAllZoneVolume: /<zone1>\s*<volume>/,
  GetAllZoneSource: /<zone1>\s*<source>/,
  GetSurroundModeStatus: /^\s*<surround/,
  GetRenameSource: /<functionrename>/,
  GetDeletedSource: /<functiondelete>/,
  GetFriendlyName: /<friendlyname>/,
};

function getRequestPath(fileName: string): string {
  if (fileName.startsWith('aios_device')) return '/upnp/desc/aios_device/aios_device.xml';
  if (fileName.startsWith('description')) return '/description.xml';
  return `/goform/${/^[^-.]+/.exec(fileName)?.[0]}.xml`;
}

export function readHttpRecording(unit: CaptureUnit): HttpRecording {
  const bodiesByPath: Record<string, string> = {};
  for (const fileName of listWireFileNames(unit, /\.xml$/)) {
    bodiesByPath[getRequestPath(fileName)] ??= unit.files[fileName];
  }
  const findDocument = (fileNamePattern: RegExp, rootTag: string) =>
    listWireFiles(unit, fileNamePattern).find((body) => body.includes(rootTag)) ?? '';
  const replies = listWireFiles(unit, /^AppCommand(-.*)?\.xml$/).flatMap((body) =>
    listElements(body, 'cmd'),
  );
  const replyEntries = Object.entries(REPLY_PATTERNS).flatMap(([command, pattern]) =>
    replies.filter((reply) => pattern.test(reply)).map((reply) => [command, reply]),
  );
  const deviceInfo = findDocument(/^Deviceinfo.*\.xml$/, '<Device_Info');
  const upnpDescription = findDocument(/^(aios_device|description).*\.xml$/, '<root');
  return {
    bodiesByPath,
    deviceInfo,
    upnpDescription,
    statusPage: findDocument(/^formMainZone_MainZoneXmlStatus.*\.xml$/, '<item'),
    mainZonePage: findDocument(/^formMainZone_MainZoneXml(-.*)?\.xml$/, '<item'),
    repliesByCommand: Object.fromEntries(replyEntries.reverse()),
    hasHeos:
      Number(findText(deviceInfo, 'CommApiVers')) >= FIRST_HEOS_API_VERSION ||
      upnpDescription.includes(':AiosDevice:'),
  };
}

export function hasHttpStatus({ statusPage, repliesByCommand }: HttpRecording): boolean {
  return statusPage !== '' || 'GetAllZonePowerStatus' in repliesByCommand;
}

/** Whether the unit has `/goform` replies, but not the document by which the app finds the port. */
export function isDescriptionMissing(recording: HttpRecording): boolean {
  const hasReplies = recording.statusPage !== '' || Object.keys(recording.repliesByCommand).length;
  return Boolean(hasReplies) && !(DEVICE_INFO_PATH in recording.bodiesByPath);
}
