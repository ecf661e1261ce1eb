import { FLAGGED_CHANNELS } from '../../domain/channels';
import type { SignalState } from '../../domain/receiver-state';

const NO_SIGNAL_CODE = '12';

function parseActiveChannels(flags: string): string[] | null {
  if (!/^\d{9,}$/.test(flags)) return null;
  return FLAGGED_CHANNELS.filter((_channel, index) => flags[index] === '2');
}

/** `48K` is 48 kHz and `441` is 44.1 kHz. */
function parseSampleRateKhz(text: string): number | null {
  const match = /^(\d{2,3}(?:\.\d)?)(K?)$/.exec(text);
  if (match === null) return null;
  const rate = Number(match[1]);
  if (match[2] === 'K') return rate;
  return [441, 882].includes(rate) ? rate / 10 : rate === 176 ? 176.4 : rate;
}

/** A receiver without a picture reports `---`. */
function parseResolution(text: string): string | null {
  return /\d/.test(text) ? text : null;
}

const SIGNAL_PARSERS: [prefix: string, parseText: (text: string) => Partial<SignalState>][] = [
  ['SYSDA', (text) => ({ audioFormat: text === '' || text === 'Unknown' ? null : text })],
  ['SSINFAISSIG', (text) => ({ hasAudioSignal: text !== NO_SIGNAL_CODE })],
  ['SSINFAISFSV', (text) => ({ sampleRateKhz: parseSampleRateKhz(text) })],
  ['SSINFAISFOR', (text) => ({ channelFormat: /^\d\/\d/.test(text) ? text : null })],
  ['OPINFINS', (text) => ({ inputChannels: parseActiveChannels(text) })],
  ['OPINFASP', (text) => ({ activeSpeakers: parseActiveChannels(text) })],
  ['SSINFSIGRES I', (text) => ({ videoInput: parseResolution(text) })],
  ['SSINFSIGRES O', (text) => ({ videoOutput: parseResolution(text) })],
  ['SYSDVIN', (text) => ({ videoInput: parseResolution(text) })],
  ['SYSDVOUT', (text) => ({ videoOutput: parseResolution(text) })],
];

export function parseSignalFields(line: string): Partial<SignalState> | null {
  const entry = SIGNAL_PARSERS.find(([prefix]) => line.startsWith(prefix));
  if (entry === undefined) return null;
  const [prefix, parseText] = entry;
  return parseText(line.slice(prefix.length).trim());
}
