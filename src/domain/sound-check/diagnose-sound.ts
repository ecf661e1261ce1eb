import type { Capabilities } from '../receiver';
import { formatChannelLayout, formatIncomingAudio } from '../signal-details';
import { formatSoundMode } from '../sound-modes';
import { formatVolume } from '../volume-format';
import { DOLBY_COMMAND, explainMissingAtmos } from './atmos-rules';
import { explainSilence } from './no-sound-rules';
import {
  type CheckId,
  createFault,
  type Finding,
  type SoundFacts,
  type VolumeContext,
} from './sound-facts';

export type SoundQuestion = 'noSound' | 'noAtmos';

export interface SoundCheck {
  id: CheckId;
  /** Null where the value was not read. */
  value: string | null;
}

export interface Diagnosis extends Finding {
  checks: SoundCheck[];
}

const CHECK_IDS: Record<SoundQuestion, CheckId[]> = {
  noSound: ['power', 'mute', 'volume', 'input', 'signal', 'mode', 'speakers'],
  noAtmos: ['power', 'input', 'signal', 'mode', 'speakers'],
};

/** No query reports Atmos support. It arrived in 2014, in the same models as `SSSMG`. */
export function canHaveAtmos(capabilities: Capabilities): boolean {
  const isRecent = capabilities.hasSoundModeGroupReports || capabilities.hasHeos;
  return isRecent && capabilities.soundModeCommands.includes(DOLBY_COMMAND);
}

function formatSignal({ hasAudioSignal, audioFormat, inputChannels }: SoundFacts): string | null {
  if (hasAudioSignal === false) return 'None';
  return formatIncomingAudio(audioFormat, inputChannels) ?? (hasAudioSignal ? 'Yes' : null);
}

function formatSpeakers(playingSpeakers: string[]): string {
  return playingSpeakers.length === 0 ? 'None' : formatChannelLayout(playingSpeakers);
}

function formatCheckValues(
  facts: SoundFacts,
  { unit }: VolumeContext,
): Record<CheckId, string | null> {
  const { isOn, isMuted, volumeRaw, input, soundMode, playingSpeakers } = facts;
  return {
    power: isOn === null ? null : isOn ? 'On' : 'Standby',
    mute: isMuted === null ? null : isMuted ? 'On' : 'Off',
    volume: volumeRaw === null ? null : formatVolume(volumeRaw, unit),
    input: input?.name ?? null,
    signal: formatSignal(facts),
    mode: soundMode === null ? null : formatSoundMode(soundMode),
    speakers: playingSpeakers === null ? null : formatSpeakers(playingSpeakers),
  };
}

function findCause(question: SoundQuestion, facts: SoundFacts, context: VolumeContext): Finding {
  if (facts.isOn === null) {
    return {
      outcome: 'inconclusive',
      title: 'The receiver didn’t answer',
      message: 'It may be busy. Wait a moment, then check again.',
    };
  }
  if (!facts.isOn) {
    return createFault('power', {
      title: 'The receiver is in standby',
      message: 'Nothing plays in this room until it’s on.',
      fix: { label: 'Turn on', action: { type: 'setPower', zone: 'main', isOn: true } },
    });
  }
  return question === 'noSound' ? explainSilence(facts, context) : explainMissingAtmos(facts);
}

/** Names the most likely cause. No rule concludes anything from a value that was not read. */
export function diagnoseSound(
  question: SoundQuestion,
  facts: SoundFacts,
  context: VolumeContext,
): Diagnosis {
  const values = formatCheckValues(facts, context);
  const checks = CHECK_IDS[question].map((id) => ({ id, value: values[id] }));
  return { ...findCause(question, facts, context), checks };
}
