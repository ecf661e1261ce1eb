import type { DiagnosticReport } from '../../src/actions/diagnostics/diagnostic-report';
import { findProfile, type Profile } from '../../src/domain/profiles/profile';
import { getQuery, type StateKey } from '../../src/protocol/control/queries';

/** Null where silence is no evidence: the query was not sent, or the receiver was not on. */
function isAnswered({ condition, queries }: DiagnosticReport, key: StateKey): boolean | null {
  const reply = queries.find(({ query }) => query === getQuery(key))?.reply;
  if (Array.isArray(reply)) return true;
  return reply === 'no reply' && condition === 'on' ? false : null;
}

function getZoneCount(report: DiagnosticReport): number | null {
  // The amplifier assignment can switch a zone off, so only the last zone's reply gives the count.
  return isAnswered(report, 'zone3.power') ? 3 : (report.description?.zoneCount ?? null);
}

function hasDbScale(report: DiagnosticReport): boolean | null {
  const category = report.description?.category ?? null;
  if (category !== null) return category !== 'cdReceiver';
  return isAnswered(report, 'soundMode') || null;
}

/**
 * Uses the description and the replies, never `receiver.capabilities`, which holds the app's own
 * defaults. A field that the report does not state is null.
 */
export function deriveProfile(report: DiagnosticReport, sources: string[]): Profile {
  const { description, receiver } = report;
  const modelCode = description?.modelCode ?? receiver.modelCode;
  const brand = description?.brand ?? receiver.brand;
  if (modelCode === null || brand === null) {
    const field = modelCode === null ? 'modelCode' : 'brand';
    throw new Error(`The report has no ${field}, so it does not identify the receiver`);
  }
  const isFullyDescribed = description !== null && description.zoneCount !== null;
  const hasFeature = (isDescribed: boolean | undefined, key: StateKey): boolean | null => {
    const isPresent = isDescribed === true || isAnswered(report, key);
    // A receiver is also silent about a blocked feature, so the description must omit it too.
    return isPresent === false && !isFullyDescribed ? null : isPresent;
  };
  const isComplete = isFullyDescribed && report.condition === 'on' && receiver.mode !== 'demo';
  return {
    id: modelCode
      .toLowerCase()
      .replace(/^avc/, 'avr')
      .replace(/[^a-z0-9]+/g, '-'),
    models: [modelCode],
    brand,
    isVerified: isComplete && description.category === 'avReceiver',
    zoneCount: getZoneCount(report),
    volumeMaxRaw: description?.volumeMaxRaw ?? null,
    hasDbScale: hasDbScale(report),
    hasAudyssey: hasFeature(description?.hasAudyssey, 'setting.multEq'),
    multEqTier: null,
    hasLfc: hasFeature(description?.hasLfc, 'setting.lfc'),
    hasDirac: hasFeature(description?.hasDirac, 'setting.diracSlot'),
    hasHeos: description?.hasHeos ?? null,
    // The receiver's list of modes depends on the signal, so a report never gives all of them.
    soundModeCommands: description?.category === 'cdReceiver' ? [] : null,
    evidence: isFullyDescribed ? 'deviceDescription' : 'excerpts',
    sources,
  };
}

/** What to check before `profile` is added. */
export function listWarnings(report: DiagnosticReport, profile: Profile): string[] {
  const existingProfile = findProfile(profile.id);
  return [
    report.receiver.mode === 'demo' && 'The report is from the demo receiver, not a real unit.',
    report.condition !== 'on' &&
      `The report's condition is "${report.condition}", so it is incomplete. Ask for one made with the receiver on.`,
    existingProfile !== null &&
      `Profile ${existingProfile.id} exists. Merge the values instead of adding an entry.`,
    profile.sources.length === 0 && 'sources is empty. Pass the public URL of the report.',
  ].filter((warning) => warning !== false);
}
