import type { ZoneId } from '../../domain/zones';
import type { Change } from '../../protocol/control/control-message';
import type { ChangeOptions, ChangeStatus } from '../../receiver/pending-change';
import type { ReceiverSession } from '../session/receiver-session';

/** `ZM` leaves the other zones playing. Only a unit without it is switched with `PW`. */
export function createPowerChange(session: ReceiverSession, zone: ZoneId, isOn: boolean): Change {
  const { hasMainZonePower } = session.record.getReceiver().capabilities;
  return zone === 'main' && !hasMainZonePower
    ? { kind: 'unitPower', isOn }
    : { kind: 'power', zone, isOn };
}

/** Resolves once the zone is on and its power-on volume has been checked against the limit. */
export async function turnZoneOn(
  session: ReceiverSession,
  zone: ZoneId,
  options: ChangeOptions,
): Promise<{ status: ChangeStatus; isVolumeUnverified: boolean }> {
  const { client, volumeSupervisor } = session;
  const change = createPowerChange(session, zone, true);
  if (client.isInEffect(change)) return { status: 'confirmed', isVolumeUnverified: false };
  if (client.isConnected()) volumeSupervisor.watchPowerOn(zone);
  const { status } = await client.applyChange(change, options);
  if (status !== 'confirmed') return { status, isVolumeUnverified: false };
  // The report of the power can be seconds late, so the window restarts with it.
  if (client.isConnected()) volumeSupervisor.watchPowerOn(zone);
  return {
    status,
    isVolumeUnverified: (await volumeSupervisor.enforceLimit(zone)) === 'unverified',
  };
}
