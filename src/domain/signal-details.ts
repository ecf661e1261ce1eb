import { CHANNEL_CODES, CHANNEL_LABELS, FLAGGED_CHANNELS, getChannelLayer } from './channels';
import type { SignalState } from './receiver-state';
import { formatSoundMode } from './sound-modes';

/** Indexed by the front count and the surround count of a channel format such as `3/2/.1`. */
const FRONT_CHANNELS = [[], ['C'], ['FL', 'FR'], ['FL', 'FR', 'C']];
const SURROUND_CHANNELS = [
  [],
  ['SB'],
  ['SL', 'SR'],
  ['SL', 'SR', 'SB'],
  ['SL', 'SR', 'SBL', 'SBR'],
];

/** The usual notation of a set of channels, such as "5.1" or "7.2.4". */
export function formatChannelLayout(channels: string[]): string {
  const [earLevelCount, subwooferCount, heightCount] = ['earLevel', 'subwoofer', 'height'].map(
    (layer) => channels.filter((channel) => getChannelLayer(channel) === layer).length,
  );
  const floorLayout = `${earLevelCount}.${subwooferCount}`;
  return heightCount === 0 ? floorLayout : `${floorLayout}.${heightCount}`;
}

export function formatChannelNames(channels: string[]): string {
  return channels.map((channel) => CHANNEL_LABELS[channel]).join(', ') || 'None';
}

function parseChannelFormat(channelFormat: string | null): string[] | null {
  const match = /^(\d)\/(\d)(?:\/\.(\d))?/.exec(channelFormat ?? '');
  if (match === null) return null;
  const frontChannels = FRONT_CHANNELS[Number(match[1])];
  const surroundChannels = SURROUND_CHANNELS[Number(match[2])];
  if (!frontChannels?.length || surroundChannels === undefined) return null;
  return [...frontChannels, ...(match[3] === '1' ? ['SW'] : []), ...surroundChannels];
}

/** Null where the receiver reports no channels. Older units report only their counts. */
export function listInputChannels(
  signal: Pick<SignalState, 'inputChannels' | 'channelFormat'>,
): string[] | null {
  return signal.inputChannels?.length
    ? signal.inputChannels
    : parseChannelFormat(signal.channelFormat);
}

/**
 * Null where it is unknown. `trimChannels` adds the speakers that the flags do not map. Units of
 * 2013, which report no sound mode group either, list a trim for every speaker, playing or not.
 */
export function listPlayingSpeakers(
  activeSpeakers: string[] | null,
  trimChannels: string[],
  hasSoundModeGroupReports: boolean,
): string[] | null {
  if (activeSpeakers === null) {
    return hasSoundModeGroupReports && trimChannels.includes('FL') ? trimChannels : null;
  }
  if (activeSpeakers.length === 0) return [];
  return CHANNEL_CODES.filter((channel) =>
    (FLAGGED_CHANNELS.includes(channel) ? activeSpeakers : trimChannels).includes(channel),
  );
}

export function isAtmosFormat(audioFormat: string | null): boolean {
  return /atmos/i.test(audioFormat ?? '');
}

/** Such as "PCM 5.1". Atmos and DTS:X are object-based, so they have no channel count. */
export function formatIncomingAudio(
  audioFormat: string | null,
  inputChannels: string[] | null,
): string | null {
  const layout = inputChannels === null ? null : formatChannelLayout(inputChannels);
  if (audioFormat === null) return layout === null ? null : `${layout} channels`;
  const isObjectBased = isAtmosFormat(audioFormat) || /DTS:X/i.test(audioFormat);
  const formatName = formatSoundMode(audioFormat);
  return layout === null || isObjectBased ? formatName : `${formatName} ${layout}`;
}

export function formatSampleRate(sampleRateKhz: number): string {
  return `${sampleRateKhz} kHz`;
}

/** `4K60` is "4K · 60 Hz", and `1080i:50Hz` is "1080i · 50 Hz". Other text stays as it is. */
export function formatResolution(resolution: string): string {
  return resolution.replace(/^(\d+[Kpi]):? ?(\d+)(?:Hz)?$/, '$1 · $2 Hz');
}

/** Such as "Dolby Atmos in · 7.1.4 out · 48 kHz"; null while no detail is known. */
export function summarizeSignal(
  signal: SignalState,
  playingSpeakers: string[] | null,
): string | null {
  if (signal.hasAudioSignal === false) return 'No sound is coming in';
  const incomingAudio = formatIncomingAudio(signal.audioFormat, listInputChannels(signal));
  if (incomingAudio === null) return null;
  return [
    `${incomingAudio} in`,
    playingSpeakers?.length && `${formatChannelLayout(playingSpeakers)} out`,
    signal.sampleRateKhz !== null && formatSampleRate(signal.sampleRateKhz),
  ]
    .filter(Boolean)
    .join(' · ');
}
