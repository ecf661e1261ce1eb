import isEqual from 'fast-deep-equal';

import {
  ALL_ZONE_STEREO,
  getCommandForMode,
  getGroupOfCommand,
  canSelectAnyMode,
} from '../domain/sound-modes';
import type { Change, ControlMessage } from '../protocol/control/control-message';
import { getChangeKey, getStateKey, type StateKey } from '../protocol/control/queries';

export type Report = Exclude<ControlMessage, { kind: 'unknown' }>;

export interface ConfirmationContext {
  hasSoundModeGroupReports: boolean;
  /** The reported mode at the time of the write. */
  previousSoundMode: string | null;
  /** False while an unchanged mode can mean that the command was ignored or is not shown yet. */
  canAssumeApplied: boolean;
}

export function isGroupChange(change: Change): boolean {
  return change.kind === 'soundModeCommand' && getGroupOfCommand(change.command) !== null;
}

/** The part of the state whose report confirms `change`. */
export function getConfirmationKey(change: Change, hasSoundModeGroupReports: boolean): StateKey {
  // `MNZST?` can be silent, but `MS?` shows All Zone Stereo as a mode.
  if (change.kind === 'allZoneStereo') return 'soundMode';
  return isGroupChange(change) && hasSoundModeGroupReports ? 'soundModeGroup' : getStateKey(change);
}

/** A mode is reported under another name than its command, and often after the previous mode. */
function isModeConfirmed(command: string, name: string, context: ConfirmationContext): boolean {
  if (name === ALL_ZONE_STEREO) return false;
  if (name !== context.previousSoundMode || getCommandForMode(name) === command) return true;
  return canSelectAnyMode(command) && context.canAssumeApplied;
}

/** `unrelated`: the report says nothing about the value that `change` sets. */
export function compareReport(
  change: Change,
  report: Report,
  context: ConfirmationContext,
): 'confirms' | 'differs' | 'unrelated' {
  const getVerdict = (isMatch: boolean): 'confirms' | 'differs' =>
    isMatch ? 'confirms' : 'differs';

  if (change.kind === 'soundModeCommand') {
    const group = getGroupOfCommand(change.command);
    if (report.kind === 'soundModeGroup' && group !== null)
      return getVerdict(report.group === group);
    if (report.kind !== 'soundMode') return 'unrelated';
    if (group !== null && context.hasSoundModeGroupReports) return 'unrelated';
    return getVerdict(isModeConfirmed(change.command, report.name, context));
  }
  if (change.kind === 'allZoneStereo' && report.kind === 'soundMode') {
    return getVerdict((report.name === ALL_ZONE_STEREO) === change.isOn);
  }
  if (change.kind === 'power' && !change.isOn && report.kind === 'unitPower' && !report.isOn) {
    return 'confirms';
  }
  if (report.kind !== change.kind || getChangeKey(report) !== getChangeKey(change)) {
    return 'unrelated';
  }
  if (change.kind === 'sleep' && report.kind === 'sleep' && change.minutes !== null) {
    // The report holds the remaining whole minutes, which may already be one less.
    return getVerdict(report.minutes === change.minutes || report.minutes === change.minutes - 1);
  }
  return getVerdict(isEqual(change, report));
}
