import type { Action } from '../action';
import type { VolumeUnit } from '../volume-format';

/** What the receiver answered during one check. A null field was not read. */
export interface SoundFacts {
  isOn: boolean | null;
  isMuted: boolean | null;
  volumeRaw: number | null;
  input: { code: string; name: string } | null;
  hasAudioSignal: boolean | null;
  audioFormat: string | null;
  inputChannels: string[] | null;
  soundMode: string | null;
  playingSpeakers: string[] | null;
}

export interface VolumeContext {
  hasDbScale: boolean;
  /** The main zone's effective limit. */
  limitRaw: number;
  unit: VolumeUnit;
}

export type CheckId = 'power' | 'mute' | 'volume' | 'input' | 'signal' | 'mode' | 'speakers';

/** A rule's answer. Its texts are for the user. */
export interface Finding {
  /** `inconclusive`: no fault in what was read, and a value that the answer needs is missing. */
  outcome: 'fault' | 'healthy' | 'inconclusive';
  /** The check that found the fault. */
  checkId?: CheckId;
  title: string;
  message: string;
  fix?: { label: string; action: Action };
}

export function createFault(
  checkId: CheckId,
  fields: Omit<Finding, 'outcome' | 'checkId'>,
): Finding {
  return { outcome: 'fault', checkId, ...fields };
}

/** The source as the subject of a sentence. */
export function getSourceName({ input }: SoundFacts): string {
  if (input === null) return 'Your source';
  return input.code === 'TV' ? 'Your TV' : input.name;
}
