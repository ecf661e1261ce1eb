import { getChannelLayer } from '../channels';
import { isDirectMode } from '../setting-blockers';
import { isAtmosFormat } from '../signal-details';
import { formatSoundMode, getCommandForMode } from '../sound-modes';
import { findSignalFault } from './no-sound-rules';
import { createFault, type Finding, getSourceName, type SoundFacts } from './sound-facts';

export const DOLBY_COMMAND = 'DOLBY DIGITAL';

/** The formats that can carry Atmos. Matched against the result of `formatSoundMode`. */
const ATMOS_CARRIER_PATTERN = /Dolby (Digital Plus|TrueHD)/;

/** Analog, radio and Bluetooth inputs. */
const STEREO_INPUT_CODES = ['PHONO', 'TUNER', 'HDRADIO', 'BT'];
const HDMI_INPUT_HINT = 'For Atmos, choose the input of your TV, streaming box or disc player.';

const DOLBY_FIX: Finding['fix'] = {
  label: 'Switch to Dolby',
  action: { type: 'selectSoundMode', soundMode: DOLBY_COMMAND },
};

function isHeightPlaying({ playingSpeakers }: SoundFacts): boolean {
  return playingSpeakers?.some((channel) => getChannelLayer(channel) === 'height') ?? false;
}

/** A Direct mode reports its own name and does not upmix, so active heights mean decoded Atmos. */
function isAtmosPlaying(facts: SoundFacts): boolean {
  if (isAtmosFormat(facts.soundMode)) return true;
  return isAtmosFormat(facts.audioFormat) && isDirectMode(facts) && isHeightPlaying(facts);
}

function isStereoSignal({ inputChannels }: SoundFacts): boolean {
  return inputChannels?.length === 2;
}

function confirmAtmos(facts: SoundFacts): Finding {
  const isHeightMissing = facts.playingSpeakers !== null && !isHeightPlaying(facts);
  return {
    outcome: 'healthy',
    title: 'This is Dolby Atmos',
    message: isHeightMissing
      ? 'No height speaker is playing, though. If you have some, check the speaker layout in the receiver’s menu.'
      : 'The receiver is playing an Atmos soundtrack.',
  };
}

function findInputFault({ input }: SoundFacts): Finding | null {
  if (input === null || !STEREO_INPUT_CODES.includes(input.code)) return null;
  return createFault('input', {
    title: `${input.name} can’t carry Atmos`,
    message: HDMI_INPUT_HINT,
  });
}

function findModeFault(facts: SoundFacts): Finding | null {
  const { audioFormat, soundMode } = facts;
  if (audioFormat === null || soundMode === null) return null;
  const isDolbyMode = getCommandForMode(soundMode) === DOLBY_COMMAND;
  const title = `The sound mode is ${formatSoundMode(soundMode)}`;
  if (isAtmosFormat(audioFormat) && isDolbyMode) {
    return createFault('mode', {
      title: 'Atmos arrives, but isn’t played',
      message: 'Check that your height speakers are part of the layout in the receiver’s menu.',
    });
  }
  if (isAtmosFormat(audioFormat)) {
    const message = 'Atmos is coming in. Switch to the Dolby mode to hear it as it was mixed.';
    return createFault('mode', { title, message, fix: DOLBY_FIX });
  }
  const formatName = formatSoundMode(audioFormat);
  const canCarryAtmos = ATMOS_CARRIER_PATTERN.test(formatName) && !isStereoSignal(facts);
  if (isDolbyMode || !canCarryAtmos) return null;
  const message = `${formatName} is coming in. If it carries Atmos, the Dolby mode plays it.`;
  return createFault('mode', { title, message, fix: DOLBY_FIX });
}

function getSourceHint({ input }: SoundFacts): string {
  if (input?.code === 'NET') return HDMI_INPUT_HINT;
  return input?.code === 'TV'
    ? 'Pick an Atmos title. In the TV’s sound settings, turn on eARC and set the output to Pass-through or Auto.'
    : 'Pick an Atmos title, and set the source’s audio output to Atmos, Bitstream or Auto.';
}

function findSourceFault(facts: SoundFacts): Finding | null {
  const { audioFormat } = facts;
  if (isAtmosFormat(audioFormat)) return null;
  const formatText = audioFormat === null ? null : `${formatSoundMode(audioFormat)}, not Atmos`;
  const description = isStereoSignal(facts) ? 'stereo' : formatText;
  if (description === null) return null;
  return createFault('signal', {
    title: `${getSourceName(facts)} is sending ${description}`,
    message: getSourceHint(facts),
  });
}

export function explainMissingAtmos(facts: SoundFacts): Finding {
  const inputFault = findInputFault(facts) ?? findSignalFault(facts);
  if (inputFault !== null) return inputFault;
  if (isAtmosPlaying(facts)) return confirmAtmos(facts);
  const fault = findModeFault(facts) ?? findSourceFault(facts);
  if (fault !== null) return fault;
  return {
    outcome: 'inconclusive',
    title: 'No cause found',
    message: `Not everything could be checked. ${getSourceHint(facts)}`,
  };
}
