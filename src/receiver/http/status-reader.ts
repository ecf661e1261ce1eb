import type { HttpResponse } from '../../domain/network';
import { listZoneIds, mapZones, type ZoneId } from '../../domain/zones';
import {
  parseStatusPage,
  parseStatusReply,
  type HttpStatus,
  type ZoneStatus,
} from '../../protocol/http/parse-status';
import {
  createLiteStatusPageRequest,
  createStatusPageRequest,
  STATUS_REQUEST,
  type GoformRequest,
} from '../../protocol/http/requests';

export const FORBIDDEN_STATUS = 403;

interface StatusSource {
  request: GoformRequest;
  /** The source is skipped when earlier sources completed this zone. */
  zone: ZoneId;
  parseBody: (body: string) => HttpStatus;
}

export type StatusResult =
  { kind: 'status'; status: HttpStatus } | { kind: 'forbidden' } | { kind: 'failed' };

function listStatusSources(zoneCount: number): StatusSource[] {
  const pageSources = listZoneIds(zoneCount).flatMap((zone) =>
    [createLiteStatusPageRequest(zone), createStatusPageRequest(zone)].map((request) => ({
      request,
      zone,
      parseBody: (body: string) =>
        mapZones((pageZone) => (pageZone === zone ? (parseStatusPage(body) ?? {}) : {})),
    })),
  );
  return [{ request: STATUS_REQUEST, zone: 'main', parseBody: parseStatusReply }, ...pageSources];
}

/** Fills the fields that `status` lacks from `addition`. Returns whether there were any. */
function fillMissingFields(status: ZoneStatus, addition: ZoneStatus): boolean {
  const newEntries = Object.entries(addition).filter(
    ([field, value]) => value !== undefined && !(field in status),
  );
  Object.assign(status, Object.fromEntries(newEntries));
  return newEntries.length > 0;
}

/** Reads all zones from `AppCommand.xml`, and what that lacks from the zones' status pages. */
export class StatusReader {
  /** Whether a source has given a value. One that has not is skipped until a read finds none. */
  private readonly hasValuesBySource = new Map<StatusSource, boolean>();
  private readonly sources: StatusSource[];

  constructor(
    private readonly sendRequest: (request: GoformRequest) => Promise<HttpResponse | null>,
    private readonly options: { zoneCount: number; hasDbScale: boolean },
  ) {
    this.sources = listStatusSources(options.zoneCount);
  }

  async readStatus(): Promise<StatusResult> {
    const status = mapZones((): ZoneStatus => ({}));
    let isForbidden = false;
    for (const source of this.sources) {
      if (this.hasValuesBySource.get(source) === false) continue;
      if (this.isComplete(status, source.zone)) continue;
      const response = await this.sendRequest(source.request);
      if (response === null) return { kind: 'failed' };
      isForbidden ||= response.status === FORBIDDEN_STATUS;
      const addition = source.parseBody(response.status === 200 ? response.body : '');
      const isFilled = mapZones((zone) => fillMissingFields(status[zone], addition[zone]));
      // A 5xx status is temporary, so it says nothing about the source.
      if (!this.hasValuesBySource.has(source) && response.status < 500) {
        this.hasValuesBySource.set(source, Object.values(isFilled).includes(true));
      }
    }
    if (status.main.power !== undefined) return { kind: 'status', status };
    this.hasValuesBySource.clear();
    // A 403 for some pages is normal on HEOS units; it matters only when nothing else answers.
    return { kind: isForbidden ? 'forbidden' : 'failed' };
  }

  private isComplete(status: HttpStatus, zone: ZoneId): boolean {
    const { power, volumeRaw, mute, inputCode, surroundText } = status[zone];
    const hasSoundModes = zone === 'main' && this.options.hasDbScale;
    return (
      [power, volumeRaw, mute, inputCode].every((value) => value !== undefined) &&
      (!hasSoundModes || surroundText !== undefined)
    );
  }
}
