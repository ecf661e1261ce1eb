import type { SettingId } from '../domain/receiver-settings';
import type { ReceiverState } from '../domain/receiver-state';
import { ZONE_IDS } from '../domain/zones';
import type { Change } from '../protocol/control/control-message';
import type { StateKey } from '../protocol/control/queries';
import type { Report } from './confirmation-rules';
import { POWER_ON_WINDOW_MS } from './power-on-delay';

/** An input change was measured at about 1 s. */
const SWITCH_STALL_MS = 3_000;

const FILTER_SETTING_IDS: SettingId[] = ['speakerPreset', 'diracSlot', 'multEq'];
const FILTER_DEPENDENT_KEYS: StateKey[] = [
  'setting.diracSlot',
  'setting.multEq',
  'setting.dynamicEq',
  'setting.referenceOffset',
  'setting.dynamicVolume',
  'setting.lfc',
  'setting.toneControl',
  'channelTrims',
];

/** How long the receiver may answer nothing after this change, whoever made it. */
export function getStallMs(change: Change | Report): number {
  switch (change.kind) {
    case 'power':
    case 'unitPower':
      return change.isOn ? POWER_ON_WINDOW_MS : SWITCH_STALL_MS;
    case 'input':
    case 'soundMode':
    case 'soundModeCommand':
    case 'allZoneStereo':
      return SWITCH_STALL_MS;
    case 'setting':
      return FILTER_SETTING_IDS.includes(change.settingId) ? SWITCH_STALL_MS : 0;
    default:
      return 0;
  }
}

/** The parts of the state that can change with a reported change, without a report of their own. */
export function listDependentKeys(report: Report, state: ReceiverState): StateKey[] {
  switch (report.kind) {
    case 'power':
      return report.isOn && report.zone !== 'main' ? [`${report.zone}.volume`] : [];
    case 'volume':
      return state.zones[report.zone].mute === true ? [`${report.zone}.mute`] : [];
    case 'input':
      return report.zone === 'main' ? ['soundMode', 'soundModeGroup'] : [];
    case 'soundMode':
      return ['soundModeGroup', 'channelTrims'];
    case 'soundModeGroup':
      return ['soundMode', 'activeGroupSoundModes'];
    case 'setting':
      if (report.settingId === 'speakerPreset') return [...FILTER_DEPENDENT_KEYS, 'diracSlots'];
      return FILTER_SETTING_IDS.includes(report.settingId) ? FILTER_DEPENDENT_KEYS : [];
    default:
      return [];
  }
}

/** `PWON` with every zone off means that a zone's own power report was lost. */
export function isPowerReportMissing(report: Report, state: ReceiverState): boolean {
  if (report.kind !== 'unitPower' || !report.isOn) return false;
  return ZONE_IDS.every((zone) => state.zones[zone].power !== true);
}
