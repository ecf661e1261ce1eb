import type { Receiver } from './receiver';
import { ZONE_LABELS, type ZoneId } from './zones';

export function getDefaultZoneName({ name }: Receiver, zone: ZoneId): string {
  return zone === 'main' ? name : ZONE_LABELS[zone];
}

export function getZoneName(receiver: Receiver, zone: ZoneId): string {
  return receiver.zoneNames[zone] ?? getDefaultZoneName(receiver, zone);
}
