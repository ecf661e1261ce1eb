import { listZoneIds, type ZoneId } from '../../domain/zones';
import type { ClientState } from '../../receiver/client-state';

/**
 * The zones that have not answered a complete probe. Silence proves nothing in standby, and only
 * port 23 is probed zone by zone.
 */
export function listSilentZones(state: ClientState, zoneCount: number): ZoneId[] {
  const { connection, confirmed, reportedKeys, probeStage, isTurningOn } = state;
  const isProbeConclusive =
    connection.status === 'connected' &&
    connection.transport === 'tcp' &&
    probeStage === 'complete' &&
    confirmed.zones.main.power === true &&
    !isTurningOn;
  if (!isProbeConclusive) return [];
  return listZoneIds(zoneCount).filter(
    (zone) => zone !== 'main' && !reportedKeys.has(`${zone}.power`),
  );
}
