export const ZONE_IDS = ['main', 'zone2', 'zone3'] as const;
export type ZoneId = (typeof ZONE_IDS)[number];

export const ZONE_LABELS: Record<ZoneId, string> = {
  main: 'Main zone',
  zone2: 'Zone 2',
  zone3: 'Zone 3',
};

/** A null field has not been reported. */
export interface ZoneState {
  power: boolean | null;
  volumeRaw: number | null;
  mute: boolean | null;
  inputCode: string | null;
}

export function listZoneIds(zoneCount: number): ZoneId[] {
  return ZONE_IDS.slice(0, zoneCount);
}

export function mapZones<Value>(getValue: (zone: ZoneId) => Value): Record<ZoneId, Value> {
  return { main: getValue('main'), zone2: getValue('zone2'), zone3: getValue('zone3') };
}
