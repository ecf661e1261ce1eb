import { createReceiverState } from './receiver-state';
import {
  formatChannelLayout,
  formatResolution,
  listInputChannels,
  listPlayingSpeakers,
  summarizeSignal,
} from './signal-details';

const SURROUND = ['FL', 'FR', 'C', 'SW', 'SL', 'SR'];

test.each([
  { channels: ['FL', 'FR'], expected: '2.0' },
  { channels: [...SURROUND, 'FWL', 'FWR', 'SB'], expected: '8.1' },
  { channels: [...SURROUND, 'SW2', 'FDL', 'FDR', 'SHL', 'SHR', 'CH', 'TS'], expected: '5.2.6' },
])('formats a layout as $expected', ({ channels, expected }) => {
  expect(formatChannelLayout(channels)).toBe(expected);
});

test.each([
  { channelFormat: '2/0/.0', expected: ['FL', 'FR'] },
  { channelFormat: '3/2/.1', expected: SURROUND },
  { channelFormat: '3/4/.1', expected: [...SURROUND, 'SBL', 'SBR'] },
  { channelFormat: '0/0/.0', expected: null },
  { channelFormat: '3/9/.1', expected: null },
  { channelFormat: null, expected: null },
])('derives the input channels of $channelFormat', ({ channelFormat, expected }) => {
  expect(listInputChannels({ inputChannels: null, channelFormat })).toEqual(expected);
});

test('adds only the unflagged speakers of the trim list', () => {
  const trimChannels = ['FL', 'FR', 'C', 'TFL', 'TFR'];
  expect(listPlayingSpeakers(['FL', 'FR'], trimChannels, true)).toEqual(['FL', 'FR', 'TFL', 'TFR']);
});

test('lists no height speaker while no flagged speaker plays', () => {
  expect(listPlayingSpeakers([], ['FL', 'TFL'], true)).toEqual([]);
});

test.each([
  { hasGroupReports: true, expected: SURROUND },
  { hasGroupReports: false, expected: null },
])(
  'trusts the trim list alone only with group reports: $hasGroupReports',
  ({ hasGroupReports, expected }) => {
    expect(listPlayingSpeakers(null, SURROUND, hasGroupReports)).toEqual(expected);
  },
);

test.each([
  ['4K60', '4K · 60 Hz'],
  ['1080i:50Hz', '1080i · 50 Hz'],
  ['1080p', '1080p'],
])('formats the resolution %s as %s', (resolution, expected) => {
  expect(formatResolution(resolution)).toBe(expected);
});

test.each([
  [{ audioFormat: 'Dolby Atmos', inputChannels: SURROUND }, 'Dolby Atmos in · 5.1 out'],
  [
    { audioFormat: 'FLAC', channelFormat: '2/0/.0', sampleRateKhz: 44.1 },
    'FLAC 2.0 in · 5.1 out · 44.1 kHz',
  ],
  [{ hasAudioSignal: false, audioFormat: 'PCM' }, 'No sound is coming in'],
  [{ channelFormat: '3/2/.1' }, '5.1 channels in · 5.1 out'],
  [{}, null],
])('summarizes %j as %s', (fields, expected) => {
  expect(summarizeSignal({ ...createReceiverState().signal, ...fields }, SURROUND)).toBe(expected);
});
