import type { ActionResult } from '../../domain/action';
import { convertDbToRaw, type VolumeLimitSource } from '../../domain/volume';
import type { ZoneId } from '../../domain/zones';
import {
  type ActionContext,
  applyUserChange,
  checkMainZoneOn,
  createFailure,
  createSuccess,
  describeStatus,
  describeZone,
  readStartingValue,
} from './action-context';

const LIMIT_DESCRIPTIONS: Record<VolumeLimitSource, string> = {
  ceiling: 'your volume limit',
  nightMode: 'your Night Mode limit',
  receiver: 'the receiver’s own limit',
  model: 'the maximum',
};

/** For example "−35 dB, your Night Mode limit" where a limit kept the volume below the request. */
export function describeVolume(
  { session: { record } }: ActionContext,
  zone: ZoneId,
  requestedRaw: number,
  volumeRaw: number,
): string {
  const { limitRaw, stepRaw, source } = record.getVolumeLimit(zone);
  const isClamped = volumeRaw === limitRaw && requestedRaw - limitRaw >= stepRaw / 2;
  return record.formatVolume(volumeRaw) + (isClamped ? `, ${LIMIT_DESCRIPTIONS[source]}` : '');
}

export async function setVolume(
  context: ActionContext,
  zone: ZoneId,
  volumeRaw: number,
): Promise<ActionResult> {
  const standbyFailure = checkMainZoneOn(context, zone);
  if (standbyFailure !== null) return standbyFailure;
  const { status, change } = await applyUserChange(context, { kind: 'volume', zone, volumeRaw });
  const writtenRaw = change.kind === 'volume' ? change.volumeRaw : volumeRaw;
  const message = `Set to ${describeVolume(context, zone, volumeRaw, writtenRaw)}.`;
  return describeStatus(context, status, 'the volume', message);
}

export async function setSpokenVolume(
  context: ActionContext,
  zone: ZoneId,
  volume: number,
): Promise<ActionResult> {
  const { name, capabilities } = context.session.record.getReceiver();
  if (volume >= 0) return setVolume(context, zone, volume);
  if (capabilities.hasDbScale) return setVolume(context, zone, convertDbToRaw(volume));
  return createFailure(
    `${name} has no decibel scale. Use a number from 0 to ${capabilities.volumeMaxRaw}.`,
  );
}

/** A stored volume may be stale, so a step starts only from one that this connection reported. */
export async function stepVolume(
  context: ActionContext,
  zone: ZoneId,
  deltaRaw: number,
): Promise<ActionResult> {
  const { client, record } = context.session;
  const key = `${zone}.volume` as const;
  const standbyFailure = checkMainZoneOn(context, zone);
  if (standbyFailure !== null) return standbyFailure;
  const isCurrent = client.isReported(key) && !client.getState().isTurningOn;
  const readResult = isCurrent ? null : await readStartingValue(context, key, 'the volume');
  if (readResult !== null) return readResult;

  const currentRaw = client.getState().displayed.zones[zone].volumeRaw ?? 0;
  const { limitRaw, stepRaw, source } = record.getVolumeLimit(zone);
  if (deltaRaw > 0 && currentRaw >= limitRaw) {
    const relation = currentRaw > limitRaw ? 'above ' : '';
    return createSuccess(
      `Already at ${record.formatVolume(currentRaw)}, ${relation}${LIMIT_DESCRIPTIONS[source]}.`,
    );
  }
  const stepCount = Math.sign(deltaRaw) * Math.ceil(Math.abs(deltaRaw) / stepRaw);
  return setVolume(
    context,
    zone,
    currentRaw > limitRaw ? limitRaw : currentRaw + stepCount * stepRaw,
  );
}

export async function lowerToLimit(context: ActionContext, zone: ZoneId): Promise<ActionResult> {
  const result = await context.session.volumeSupervisor.enforceLimit(zone);
  const status = result === 'unverified' ? 'unconfirmed' : 'confirmed';
  return describeStatus(context, status, 'the volume', 'The volume is within your limit.');
}

export async function setMute(
  context: ActionContext,
  zone: ZoneId,
  isMuted: boolean,
): Promise<ActionResult> {
  const standbyFailure = checkMainZoneOn(context, zone);
  if (standbyFailure !== null) return standbyFailure;
  const { status } = await applyUserChange(context, { kind: 'mute', zone, isMuted });
  const message = `${describeZone(context, zone)} is ${isMuted ? 'muted' : 'unmuted'}.`;
  return describeStatus(context, status, 'mute', message);
}

export async function toggleMute(context: ActionContext, zone: ZoneId): Promise<ActionResult> {
  const { client } = context.session;
  const key = `${zone}.mute` as const;
  const standbyFailure = checkMainZoneOn(context, zone);
  if (standbyFailure !== null) return standbyFailure;
  const readResult = client.isReported(key) ? null : await readStartingValue(context, key, 'mute');
  if (readResult !== null) return readResult;
  return setMute(context, zone, client.getState().displayed.zones[zone].mute !== true);
}
