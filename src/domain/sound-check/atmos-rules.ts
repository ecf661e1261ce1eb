import { getChannelLayer, isAtmosFormat } from '../signal-details';
import { formatSoundMode, getCommandForMode } from '../sound-modes';
import { findSignalFault } from './no-sound-rules';
import { createFault, type Finding, getSourceName, type SoundFacts } from './sound-facts';

export const DOLBY_COMMAND = 'DOLBY DIGITAL';

/** The formats that can carry Atmos. Matched against the result of `formatSoundMode`. */
const ATMOS_CARRIER_PATTERN = /Dolby (Digital Plus|TrueHD)/;

const DOLBY_FIX: Finding['fix'] = {
  label: 'Switch to Dolby',
  action: { type: 'selectSoundMode', soundMode: DOLBY_COMMAND },
};

function confirmAtmos({ playingSpeakers }: SoundFacts): Finding {
  const isHeightMissing =
    playingSpeakers?.every((channel) => getChannelLayer(channel) !== 'height') ?? false;
  return {
    outcome: 'healthy',
    title: 'This is Dolby Atmos',
    message: isHeightMissing
      ? 'No height speaker is playing, though. If you have some, check the speaker layout in the receiver’s menu.'
      : 'The receiver is playing an Atmos soundtrack.',
  };
}

function findModeFault({ audioFormat, soundMode }: SoundFacts): Finding | null {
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
  if (isDolbyMode || !ATMOS_CARRIER_PATTERN.test(formatName)) return null;
  const message = `${formatName} is coming in. If it carries Atmos, the Dolby mode plays it.`;
  return createFault('mode', { title, message, fix: DOLBY_FIX });
}

function getSourceHint({ input }: SoundFacts): string {
  return input?.code === 'TV'
    ? 'Pick an Atmos title. In the TV’s sound settings, turn on eARC and set the output to Pass-through or Auto.'
    : 'Pick an Atmos title, and set the source’s audio output to Atmos, Bitstream or Auto.';
}

function findSourceFault(facts: SoundFacts): Finding | null {
  const { audioFormat, inputChannels } = facts;
  if (isAtmosFormat(audioFormat)) return null;
  const formatName = audioFormat === null ? null : formatSoundMode(audioFormat);
  const description = inputChannels?.length === 2 ? 'stereo' : formatName;
  if (description === null) return null;
  return createFault('signal', {
    title: `${getSourceName(facts)} is sending ${description}`,
    message: getSourceHint(facts),
  });
}

export function explainMissingAtmos(facts: SoundFacts): Finding {
  const signalFault = findSignalFault(facts);
  if (signalFault !== null) return signalFault;
  if (isAtmosFormat(facts.soundMode)) return confirmAtmos(facts);
  const fault = findModeFault(facts) ?? findSourceFault(facts);
  if (fault !== null) return fault;
  return {
    outcome: 'inconclusive',
    title: 'No cause found',
    message: `Not everything could be checked. ${getSourceHint(facts)}`,
  };
}
