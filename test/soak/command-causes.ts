import type { Action } from '../../src/domain/action';

/** The action types that may write a line, by the line's pattern. The first match applies. */
const CAUSE_TYPES: [RegExp, Action['type'][]][] = [
  [/^(MV|Z[23])\d+$/, ['setVolume', 'stepVolume', 'setSpokenVolume', 'runSceneByName']],
  [/MUON$/, ['setMute', 'toggleMute']],
  [/MUOFF$/, ['setMute', 'toggleMute', 'runSceneByName']],
  [/^PWSTANDBY$/, ['turnAllZonesOff']],
  [/^(ZM|Z[23])ON$/, ['setPower', 'togglePower', 'selectInput', 'runSceneByName']],
  [/^(ZM|Z[23])OFF$/, ['setPower', 'togglePower', 'runSceneByName']],
  [/^(SI|Z[23])/, ['selectInput', 'runSceneByName']],
  [/^MS/, ['selectSoundMode', 'runSceneByName']],
  [/^SLP/, ['startSleepTimer']],
  [/^PS/, ['setSetting']],
  [/^MN/, ['pressMenuKey']],
];

export function getCommandZone(line: string) {
  return line.startsWith('Z2') ? 'zone2' : line.startsWith('Z3') ? 'zone3' : 'main';
}

/** Whether `action` can be the reason for writing `line`. */
export function canCauseCommand(action: Action, line: string): boolean {
  if ('zone' in action && action.zone !== getCommandZone(line)) return false;
  if (action.type === 'setMute' && action.isMuted !== line.endsWith('ON')) return false;
  if (action.type === 'setPower' && action.isOn !== line.endsWith('ON')) return false;
  const types = CAUSE_TYPES.find(([pattern]) => pattern.test(line))?.[1] ?? [];
  return types.includes(action.type);
}
