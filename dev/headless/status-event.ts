import type { Input } from '../../src/domain/inputs';
import type { Receiver } from '../../src/domain/receiver';
import { listZoneIds } from '../../src/domain/zones';
import type { ClientState } from '../../src/receiver/client-state';

/** The field names are a fixed contract; docs/headless.md describes them. */
export function createStatusEvent(
  { modelCode, profileId, mode, capabilities }: Receiver,
  inputs: Input[],
  { connection, displayed }: Pick<ClientState, 'connection' | 'displayed'>,
): object {
  const { zoneCount, volumeMaxRaw, hasDbScale, hasAudyssey, hasLfc, hasDirac } = capabilities;
  const zones = Object.fromEntries(
    listZoneIds(zoneCount).map((zone) => [zone, displayed.zones[zone]]),
  );
  return {
    event: 'status',
    connection: connection.status === 'idle' ? 'connecting' : connection.status,
    transport: connection.transport,
    receiver: { modelCode, profileId, mode },
    capabilities: { zoneCount, volumeMaxRaw, hasDbScale, hasAudyssey, hasLfc, hasDirac },
    inputs,
    state: { zones, soundMode: displayed.soundMode },
  };
}
