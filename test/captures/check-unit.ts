import { findCategory } from '../../src/domain/profiles/model-name';
import { findProfile } from '../../src/domain/profiles/profile';
import type { CaptureUnit } from './capture-unit';
import { type ControlRecording, readControlRecording } from './control-recording';
import { hasHttpStatus, isDescriptionMissing, readHttpRecording } from './http-recording';
import type { Recordings } from './replay-network';
import { listMismatches, replayRecordings, type ReplayResult } from './replay-recordings';
import {
  getExpectedProfileId,
  readHeosMessages,
  readStatedModel,
  type StatedModel,
} from './stated-model';

export interface UnitResult {
  status: 'passed' | 'failed' | 'skipped';
  summary: string;
  mismatches: string[];
}

/** A port 23 that answers only the heartbeat, so that the HTTP documents are all the app has. */
const EMPTY_CONTROL_RECORDING: ControlRecording = { transcripts: [], silentQueries: [] };

/** The recordings to serve in each replay, by the replay's label. */
function listReplays(unit: CaptureUnit): [label: string, recordings: Recordings][] {
  const control = readControlRecording(unit);
  const http = readHttpRecording(unit);
  const sharedRecordings = { http, heosMessages: readHeosMessages(unit) };
  const replays: [string, Recordings][] = [];
  if (control.transcripts.length > 0) {
    replays.push(['port 23', { ...sharedRecordings, control }]);
  } else if (http.deviceInfo || http.upnpDescription || hasHttpStatus(http)) {
    replays.push(['stand-in port 23', { ...sharedRecordings, control: EMPTY_CONTROL_RECORDING }]);
  }
  if (hasHttpStatus(http)) {
    const label = isDescriptionMissing(http) ? 'HTTP with an empty description' : 'HTTP';
    replays.push([label, { ...sharedRecordings, control: null }]);
  }
  return replays;
}

function listProfileMismatches({ name, isCdReceiver, ...fields }: StatedModel): string[] {
  if (name === undefined) return [];
  const profile = findProfile(name);
  const category = findCategory(name);
  const knownEntries = Object.entries(profile ?? {}).filter(([, value]) => value !== null);
  return listMismatches<object>(
    { profileId: getExpectedProfileId(name), isReceiver: true, isCdReceiver, ...fields },
    {
      ...fields,
      ...Object.fromEntries(knownEntries),
      profileId: profile?.id ?? null,
      isReceiver: category !== null,
      isCdReceiver: category === 'cdReceiver',
    },
  ).map((mismatch) => `stated model ${name}: ${mismatch}`);
}

function formatConclusion({ receiver, inputs }: NonNullable<ReplayResult['conclusion']>): string {
  const { zoneCount, hasDbScale, volumeMaxRaw, hasAudyssey, hasLfc, hasDirac } =
    receiver.capabilities;
  return [
    `${receiver.modelCode ?? 'no model in the replies'} (${receiver.mode})`,
    `zones ${zoneCount}`,
    `inputs ${inputs.filter(({ visible }) => visible).length} of ${inputs.length} visible`,
    `${hasDbScale ? 'dB' : 'CD'} scale to ${volumeMaxRaw}`,
    hasAudyssey && 'Audyssey',
    hasLfc && 'LFC',
    hasDirac && 'Dirac',
  ]
    .filter(Boolean)
    .join(', ');
}

async function compareUnit(unit: CaptureUnit): Promise<UnitResult> {
  const statedModel = readStatedModel(unit);
  const replays = listReplays(unit);
  if (replays.length === 0 && statedModel.name === undefined) {
    return { status: 'skipped', summary: 'no wire data and no model name', mismatches: [] };
  }
  const results = await Promise.all(replays.map(([, recordings]) => replayRecordings(recordings)));
  const mismatches = [
    ...listProfileMismatches(statedModel),
    ...results.flatMap((result, index) =>
      result.mismatches.map((mismatch) => `${replays[index][0]}, ${mismatch}`),
    ),
  ];
  const status = mismatches.length > 0 ? 'failed' : 'passed';
  if (replays.length === 0) {
    const profileId = findProfile(statedModel.name!)?.id ?? 'none';
    const summary = `not replayed (no wire data), model name only: ${statedModel.name}, profile ${profileId}`;
    return { status, summary, mismatches };
  }
  const labels = replays.map(([label]) => label).join(' and ');
  // A recorded port 23 shows the most; otherwise the last replay, HTTP, does.
  const { conclusion } = replays[0][0] === 'port 23' ? results[0] : results.at(-1)!;
  const conclusionText = conclusion === null ? 'no connection' : formatConclusion(conclusion);
  return { status, summary: `replayed over ${labels}: ${conclusionText}`, mismatches };
}

/** Never rejects: an unreadable file fails its own unit only. */
export function checkUnit(unit: CaptureUnit): Promise<UnitResult> {
  return compareUnit(unit).catch((error) => ({
    status: 'failed',
    summary: 'could not be checked',
    mismatches: [String(error)],
  }));
}
