import type { DeviceDescription } from '../../domain/device-description';
import type { Receiver } from '../../domain/receiver';
import type { DeviceInfo, Services, TextFile } from '../../domain/services';
import type { ClientState } from '../../receiver/client-state';
import { fetchDescription } from '../../receiver/http/fetch-description';
import type { Runtime } from '../runtime';
import type { ReceiverSession } from '../session/receiver-session';
import type { QueryResult } from './query-results';
import { redactError } from './redaction';
import { type RunOptions, runQueries } from './run-queries';

export const REPORT_FORMAT = 'av-receiver-remote-diagnostics';
export const REPORT_FORMAT_VERSION = 1;
const DESCRIPTION_TIMEOUT_MS = 3_000;

/** Only `on` gives a complete report. `http`: port 23 is taken, so no query can be sent. */
export type ReceiverCondition = 'on' | 'standby' | 'http' | 'unreachable';

/** Every field is named here, so that a field added to a stored record stays out of reports. */
export interface DiagnosticReport {
  format: typeof REPORT_FORMAT;
  formatVersion: number;
  /** ISO 8601. */
  createdAt: string;
  app: DeviceInfo;
  condition: ReceiverCondition;
  receiver: Pick<Receiver, 'brand' | 'modelCode' | 'profileId' | 'mode' | 'capabilities'>;
  description: Omit<DeviceDescription, 'macAddress'> | null;
  queries: QueryResult[];
  errors: { loggedAt: string; text: string }[];
}

interface ReportSources {
  runtime: Pick<Runtime, 'errorLog' | 'demoReceiver'>;
  services: Pick<Services, 'deviceInfo' | 'sendHttpRequest'>;
  session: ReceiverSession;
}

export function getReceiverCondition({ connection, confirmed }: ClientState): ReceiverCondition {
  if (connection.status !== 'connected') return 'unreachable';
  if (connection.transport === 'http') return 'http';
  return confirmed.zones.main.power === false ? 'standby' : 'on';
}

async function fetchRedactedDescription(
  { runtime, services, session }: ReportSources,
  signal: AbortSignal | undefined,
): Promise<DiagnosticReport['description']> {
  const { host, mode } = session.record.getReceiver();
  const network = mode === 'demo' ? runtime.demoReceiver : services;
  const facts = await fetchDescription(network, host, {
    timeoutMs: DESCRIPTION_TIMEOUT_MS,
    signal,
  });
  if (facts === null) return null;
  const { httpPort, modelCode, brand, category, zoneCount, volumeMaxRaw, sleepMaxMinutes } = facts;
  const { hasAudyssey, hasLfc, hasDirac, hasHeos, inputCodes } = facts;
  return {
    ...{ httpPort, modelCode, brand, category, zoneCount, volumeMaxRaw, sleepMaxMinutes },
    ...{ hasAudyssey, hasLfc, hasDirac, hasHeos, inputCodes },
  };
}

/** Reads the current values from the receiver, with queries only. Never rejects. */
export async function createDiagnosticReport(
  sources: ReportSources,
  options: RunOptions = {},
): Promise<DiagnosticReport> {
  const { runtime, services, session } = sources;
  const { client, record } = session;
  const condition = getReceiverCondition(client.getState());
  const [description, queries] = await Promise.all([
    condition === 'unreachable' ? null : fetchRedactedDescription(sources, options.signal),
    condition === 'on' || condition === 'standby' ? runQueries(client, options) : [],
  ]);
  const { appVersion, phoneModel, systemVersion } = services.deviceInfo;
  const { brand, modelCode, profileId, mode, capabilities } = record.getReceiver();
  const finalCondition = getReceiverCondition(client.getState());
  return {
    format: REPORT_FORMAT,
    formatVersion: REPORT_FORMAT_VERSION,
    createdAt: new Date().toISOString(),
    app: { appVersion, phoneModel, systemVersion },
    condition: finalCondition === 'on' ? condition : finalCondition,
    receiver: { brand, modelCode, profileId, mode, capabilities },
    description,
    queries,
    errors: runtime.errorLog.listErrors().map(({ loggedAt, text }) => ({
      loggedAt: new Date(loggedAt).toISOString(),
      text: redactError(text),
    })),
  };
}

export function createReportFile(report: DiagnosticReport): TextFile {
  const model = report.receiver.modelCode?.toLowerCase().replace(/[^a-z0-9]+/g, '-') ?? 'receiver';
  return {
    fileName: `diagnostic-report-${model}.json`,
    mimeType: 'application/json',
    text: `${JSON.stringify(report, null, 2)}\n`,
  };
}
