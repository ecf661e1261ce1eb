import { getProfile } from '../../domain/profiles/profile';
import type { Receiver } from '../../domain/receiver';

const ZONE_SUMMARIES = ['Main only', 'Main and 2', 'Main, 2 and 3'];

export function formatZones(zoneCount: number): string {
  return ZONE_SUMMARIES[zoneCount - 1] ?? `${zoneCount} zones`;
}

/** For example "Denon AVC-A10H"; null if the receiver stated neither part. */
export function formatModel({
  brand,
  modelCode,
}: Pick<Receiver, 'brand' | 'modelCode'>): string | null {
  return [brand, modelCode].filter((part) => part !== null).join(' ') || null;
}

/** Null without room correction. `full` names Audyssey by the profile's MultEQ tier. */
export function formatRoomCorrection(
  { capabilities, profileId }: Pick<Receiver, 'capabilities' | 'profileId'>,
  detail: 'short' | 'full',
): string | null {
  const tier = detail === 'full' && profileId !== null ? getProfile(profileId)?.multEqTier : null;
  const names = [];
  if (capabilities.hasAudyssey) names.push(tier ?? 'Audyssey');
  if (capabilities.hasDirac) names.push('Dirac');
  return names.join(', ') || null;
}
