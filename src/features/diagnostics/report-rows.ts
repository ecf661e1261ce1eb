import type { DiagnosticReport } from '../../actions/diagnostics/diagnostic-report';
import { getDefaultInputName } from '../../domain/inputs';
import type { Capabilities } from '../../domain/receiver';
import { RECEIVER_SETTINGS } from '../../domain/receiver-settings';
import { formatModel } from '../receivers/format-capabilities';
import { MODE_LABELS } from '../receivers/receiver-caption';

type Description = NonNullable<DiagnosticReport['description']>;

/** A short fact is a `value` beside its title, and a list is a `subtitle` below it. */
export interface ReportRow {
  title: string;
  value?: string;
  subtitle?: string;
}

const CATEGORY_LABELS: Record<NonNullable<Description['category']>, string> = {
  avReceiver: 'AV receiver',
  stereoReceiver: 'Stereo receiver',
  cdReceiver: 'CD receiver',
};

const FEATURE_LABELS: [keyof Capabilities, string][] = [
  ['hasPower', 'Power'],
  ['hasMute', 'Mute'],
  ['hasInputSelection', 'Inputs'],
  ['hasAudyssey', 'Audyssey'],
  ['hasLfc', 'LFC'],
  ['hasDirac', 'Dirac Live'],
  ['hasHeos', 'HEOS'],
  ['hasChannelTrims', 'Channel levels'],
  ['hasSignalDetails', 'Signal details'],
  ['hasMenu', 'On-screen menu'],
];

function createListRow(title: string, labels: string[]): ReportRow {
  return labels.length === 0 ? { title, value: 'None' } : { title, subtitle: labels.join(', ') };
}

function listFeatures(facts: Partial<Capabilities> | Description): string[] {
  const presentFields = Object.entries(facts).flatMap(([field, value]) => (value ? [field] : []));
  return FEATURE_LABELS.filter(([field]) => presentFields.includes(field)).map(
    ([, label]) => label,
  );
}

export function listSummaryRows({ app, receiver }: DiagnosticReport): ReportRow[] {
  return [
    { title: 'Receiver', value: formatModel(receiver) ?? 'Unknown' },
    { title: 'Support', value: MODE_LABELS[receiver.mode] },
    { title: 'App version', value: app.appVersion },
    { title: 'Phone', value: `${app.phoneModel}, ${app.systemVersion}` },
  ];
}

export function listCapabilityRows(capabilities: Capabilities): ReportRow[] {
  const { zoneCount, hasDbScale, volumeMaxRaw, sleepMaxMinutes, settingIds } = capabilities;
  return [
    { title: 'Zones', value: String(zoneCount) },
    { title: 'Volume', value: `0 to ${volumeMaxRaw}, ${hasDbScale ? 'with' : 'without'} dB` },
    { title: 'Sound modes', value: String(capabilities.soundModeCommands.length || 'None') },
    { title: 'Sleep timer', value: sleepMaxMinutes > 0 ? `Up to ${sleepMaxMinutes} min` : 'None' },
    createListRow('Features', listFeatures(capabilities)),
    createListRow(
      'Settings',
      settingIds.map((settingId) => RECEIVER_SETTINGS[settingId].label),
    ),
  ];
}

export function listDescriptionRows(description: Description): ReportRow[] {
  const { category, zoneCount, volumeMaxRaw, inputCodes } = description;
  return [
    { title: 'Model', value: formatModel(description) ?? 'Unknown' },
    { title: 'Type', value: category === null ? 'Unknown' : CATEGORY_LABELS[category] },
    { title: 'Zones', value: String(zoneCount ?? 'Unknown') },
    { title: 'Highest volume', value: String(volumeMaxRaw ?? 'Unknown') },
    createListRow('Features', listFeatures(description)),
    createListRow('Inputs', inputCodes.map(getDefaultInputName)),
  ];
}
