import type { Change, ControlMessage } from '../protocol/control/control-message';
import { PRIORITY, type Priority } from './command-queue';

const MAX_EARLIER_WRITE_COUNT = 20;

/**
 * `superseded`: a newer change, a mute, power-off or a canceled scene replaced it. `unconfirmed`:
 * the receiver never reported the value. `expired`: `expiresAt` passed before the write.
 */
export type ChangeStatus = 'confirmed' | 'superseded' | 'unconfirmed' | 'disconnected' | 'expired';

export interface ChangeOutcome {
  status: ChangeStatus;
  /** The change as it was written, so a volume is the clamped one. */
  change: Change;
}

export interface ChangeOptions {
  /** Queries and resends the change for up to 6 s, instead of reverting it after 2 s. */
  shouldResend?: boolean;
  /** A volume command cancels mute on real units; this mutes the zone again after it. */
  shouldKeepMute?: boolean;
  /** Epoch milliseconds after which the change is no longer written. */
  expiresAt?: number;
  /** Aborting supersedes the change. */
  signal?: AbortSignal;
}

export interface PendingChange {
  change: Change;
  options: ChangeOptions;
  resolve: (outcome: ChangeOutcome) => void;
  /** Epoch milliseconds. */
  requestedAt: number;
  firstWrittenAt: number | null;
  lastWrittenAt: number | null;
  /** Whether a query was written after the last write of the change. */
  wasQueried: boolean;
  /** Whether the receiver had already reported this value at the first write. */
  wasInEffect: boolean;
  /** Superseded writes of the same setting whose reports may still arrive, oldest first. */
  earlierWrites: Change[];
  previousSoundMode: string | null;
  queryTimer?: ReturnType<typeof setTimeout>;
  deadlineTimer?: ReturnType<typeof setTimeout>;
}

/** `previous` is the pending change of the same setting that `request` replaces. */
export function createPendingChange(
  request: Pick<PendingChange, 'change' | 'options' | 'resolve'>,
  previous: PendingChange | undefined,
): PendingChange {
  const earlierWrites = [...(previous?.earlierWrites ?? [])];
  if (previous !== undefined && previous.firstWrittenAt !== null) {
    earlierWrites.push(previous.change);
  }
  return {
    ...request,
    requestedAt: Date.now(),
    firstWrittenAt: null,
    lastWrittenAt: null,
    wasQueried: false,
    wasInEffect: false,
    earlierWrites: earlierWrites.slice(-MAX_EARLIER_WRITE_COUNT),
    previousSoundMode: null,
  };
}

export function isPowerOn(change: Change | ControlMessage): boolean {
  return (change.kind === 'power' || change.kind === 'unitPower') && change.isOn;
}

export function isMainPowerOff(change: Change): boolean {
  if (change.kind === 'unitPower') return !change.isOn;
  return change.kind === 'power' && change.zone === 'main' && !change.isOn;
}

/** Whether writing `newerChange` reverses `pending`, which could then never be confirmed. */
export function isReversedBy(pending: PendingChange, newerChange: PendingChange): boolean {
  const { change, firstWrittenAt, wasInEffect } = pending;
  if (firstWrittenAt === null) return false;
  if (change.kind === 'unitPower') return !change.isOn && isPowerOn(newerChange.change);
  // A mute that changes the state is reported before the volume that cancels it.
  if (change.kind !== 'mute' || !change.isMuted || !wasInEffect) return false;
  const isZoneVolume =
    newerChange.change.kind === 'volume' && newerChange.change.zone === change.zone;
  return isZoneVolume && newerChange.options.shouldKeepMute !== true;
}

/** Turning a zone off drops its other changes, which would be ignored or would turn it on again. */
export function isCancelledBy(change: Change, newerChange: Change): boolean {
  if (newerChange.kind === 'unitPower') return !newerChange.isOn && change.kind !== 'unitPower';
  if (newerChange.kind !== 'power' || newerChange.isOn) return false;
  if (change.kind === 'power' || change.kind === 'unitPower') return false;
  return ('zone' in change ? change.zone : 'main') === newerChange.zone;
}

export function getPriority(change: Change): Priority {
  if (change.kind === 'mute' && change.isMuted) return PRIORITY.mute;
  const isUrgent = ['mute', 'volume', 'power', 'unitPower'].includes(change.kind);
  return isUrgent ? PRIORITY.powerOrVolume : PRIORITY.command;
}
