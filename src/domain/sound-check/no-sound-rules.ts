import { formatVolume } from '../volume-format';
import {
  createFault,
  type Finding,
  getSourceName,
  type SoundFacts,
  type VolumeContext,
} from './sound-facts';

/** On the dB scale, -60 dB is barely audible and -45 dB is quiet speech. */
const DB_SCALE_LEVELS = { inaudibleRaw: 20, moderateRaw: 35 };
const CD_SCALE_LEVELS = { inaudibleRaw: 2, moderateRaw: 10 };

const STREAMING_HINT = 'Start playing something, and pick this receiver as the speaker.';
const NO_SIGNAL_HINTS = new Map([
  ['TV', 'Set the TV’s sound output to the receiver, and check that the cable is in its ARC port.'],
  ['NET', STREAMING_HINT],
  ['BT', STREAMING_HINT],
]);

function getVolumeLevels({ hasDbScale, limitRaw }: VolumeContext): typeof DB_SCALE_LEVELS {
  const levels = hasDbScale ? DB_SCALE_LEVELS : CD_SCALE_LEVELS;
  return { ...levels, moderateRaw: Math.min(levels.moderateRaw, limitRaw) };
}

function createVolumeFix(labelPrefix: string, context: VolumeContext): Finding['fix'] {
  const volumeRaw = getVolumeLevels(context).moderateRaw;
  return {
    label: `${labelPrefix} ${formatVolume(volumeRaw, context.unit)}`,
    action: { type: 'setVolume', zone: 'main', volumeRaw },
  };
}

/** A volume command also cancels mute, so a volume above the limit is never made audible. */
function findMuteFault({ isMuted, volumeRaw }: SoundFacts, context: VolumeContext): Finding | null {
  if (isMuted !== true) return null;
  const title = 'The receiver is muted';
  if (volumeRaw !== null && volumeRaw > context.limitRaw) {
    const message = 'Its volume is also above your limit, so start lower.';
    return createFault('mute', { title, message, fix: createVolumeFix('Unmute at', context) });
  }
  return createFault('mute', {
    title,
    message: 'Nothing plays until mute is off.',
    fix: { label: 'Unmute', action: { type: 'setMute', zone: 'main', isMuted: false } },
  });
}

export function findSignalFault(facts: SoundFacts): Finding | null {
  if (facts.hasAudioSignal !== false) return null;
  return createFault('signal', {
    title: `${getSourceName(facts)} isn’t sending any sound`,
    message:
      NO_SIGNAL_HINTS.get(facts.input?.code ?? '') ??
      'Check that it’s on and playing, that its cable is in, and that this is the right input.',
  });
}

function findVolumeFault({ volumeRaw }: SoundFacts, context: VolumeContext): Finding | null {
  const { inaudibleRaw } = getVolumeLevels(context);
  if (volumeRaw === null || volumeRaw > inaudibleRaw) return null;
  if (context.limitRaw <= inaudibleRaw) {
    return createFault('volume', {
      title: 'Your volume limit is very low',
      message: `It stops the volume at ${formatVolume(context.limitRaw, context.unit)}. Check the volume limit and Night Mode in Settings, and the receiver’s own limit.`,
    });
  }
  return createFault('volume', {
    title: 'The volume is very low',
    message: `At ${formatVolume(volumeRaw, context.unit)}, it’s hard to hear anything.`,
    fix: createVolumeFix('Raise to', context),
  });
}

function findSpeakerFault({ hasAudioSignal, playingSpeakers }: SoundFacts): Finding | null {
  if (hasAudioSignal !== true || playingSpeakers?.length !== 0) return null;
  return createFault('speakers', {
    title: 'No speaker is playing',
    message: 'Unplug any headphones, and set HDMI Audio Out to AVR in the receiver’s menu.',
  });
}

/** A missing signal comes before a low volume, so that the volume is not raised for nothing. */
export function explainSilence(facts: SoundFacts, context: VolumeContext): Finding {
  const fault =
    findMuteFault(facts, context) ??
    findSignalFault(facts) ??
    findVolumeFault(facts, context) ??
    findSpeakerFault(facts);
  if (fault !== null) return fault;
  if ([facts.isMuted, facts.volumeRaw, facts.hasAudioSignal].includes(null)) {
    return {
      outcome: 'inconclusive',
      title: 'No cause found',
      message:
        'Not everything could be checked. Make sure that your source is playing, and check the speaker cables.',
    };
  }
  // An analog input or a paused source can report a signal that carries only silence.
  return {
    outcome: 'healthy',
    title: 'The receiver looks fine',
    message: 'Check that your source is playing and that no headphones are plugged in.',
  };
}
