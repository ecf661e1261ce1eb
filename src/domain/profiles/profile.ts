import type { Brand } from '../receiver';
import { normalizeModelName } from './model-name';
import profileData from './profiles.json';

/** The starting values for one model. A null field has no source and is left to the probe. */
export interface Profile {
  id: string;
  models: string[];
  brand: Brand;
  /** Whether a real unit's data gives the model's zones and capabilities. */
  isVerified: boolean;
  zoneCount: number | null;
  volumeMaxRaw: number | null;
  hasDbScale: boolean | null;
  hasAudyssey: boolean | null;
  multEqTier: string | null;
  hasLfc: boolean | null;
  /** Whether the model supports Dirac Live; a unit also needs a license and stored filters. */
  hasDirac: boolean | null;
  hasHeos: boolean | null;
  /** `MS` parameters. */
  soundModeCommands: string[] | null;
  /** What a real unit supplied: its complete `Deviceinfo.xml`, or logs that show some fields. */
  evidence: 'deviceDescription' | 'excerpts';
  /** The public repositories and threads that the values come from. */
  sources: string[];
}

// TypeScript widens JSON strings, so profile.test.ts checks the `brand` and `evidence` values.
const PROFILES = profileData as Profile[];

export function getProfile(id: string): Profile | null {
  return PROFILES.find((profile) => profile.id === id) ?? null;
}

/** Accepts the spellings of `Deviceinfo.xml`, UPnP, mDNS and `VIALL`. */
export function findProfile(modelName: string): Profile | null {
  const key = normalizeModelName(modelName);
  return (
    PROFILES.find(({ models }) => models.some((model) => normalizeModelName(model) === key)) ?? null
  );
}
