import { diagnoseSound, type SoundQuestion } from './diagnose-sound';
import type { SoundFacts, VolumeContext } from './sound-facts';

const STEREO = ['FL', 'FR'];
const SURROUND = [...STEREO, 'C', 'SW', 'SL', 'SR'];
const TV = { code: 'TV', name: 'TV Audio' };
const HEALTHY_FACTS: SoundFacts = {
  isOn: true,
  isMuted: false,
  volumeRaw: 50,
  input: { code: 'MPLAY', name: 'Apple TV' },
  hasAudioSignal: true,
  audioFormat: 'Dolby Atmos',
  inputChannels: SURROUND,
  soundMode: 'DOLBY ATMOS',
  playingSpeakers: [...SURROUND, 'TML', 'TMR'],
};

function diagnoseFacts(
  question: SoundQuestion,
  facts: Partial<SoundFacts>,
  context: Partial<VolumeContext> = {},
) {
  const volumeContext: VolumeContext = { hasDbScale: true, limitRaw: 70, unit: 'db', ...context };
  return diagnoseSound(question, { ...HEALTHY_FACTS, ...facts }, volumeContext);
}

type Row = [facts: Partial<SoundFacts>, title: string, fixLabel: string | undefined];

test.each<Row>([
  [{}, 'The receiver looks fine', undefined],
  [{ isOn: null }, 'The receiver didn’t answer', undefined],
  [{ isOn: false, isMuted: true }, 'The receiver is in standby', 'Turn on'],
  [{ isMuted: true, hasAudioSignal: false }, 'The receiver is muted', 'Unmute'],
  [{ isMuted: true, volumeRaw: 85 }, 'The receiver is muted', 'Unmute at −45 dB'],
  [{ hasAudioSignal: false, volumeRaw: 0 }, 'Apple TV isn’t sending any sound', undefined],
  [{ hasAudioSignal: false, input: null }, 'Your source isn’t sending any sound', undefined],
  [{ volumeRaw: 20 }, 'The volume is very low', 'Raise to −45 dB'],
  [{ volumeRaw: 20.5 }, 'The receiver looks fine', undefined],
  [{ playingSpeakers: [] }, 'No speaker is playing', undefined],
  [{ isMuted: null }, 'No cause found', undefined],
  [{ volumeRaw: null }, 'No cause found', undefined],
  [{ hasAudioSignal: null, playingSpeakers: [] }, 'No cause found', undefined],
])('explains silence with %j as “%s”', (facts, title, fixLabel) => {
  const diagnosis = diagnoseFacts('noSound', facts);
  expect([diagnosis.title, diagnosis.fix?.label]).toEqual([title, fixLabel]);
});

const PCM = { audioFormat: 'PCM', soundMode: 'DOLBY AUDIO-DSUR' };
const DOLBY_PLUS = { audioFormat: 'Dolby Audio - DD+', soundMode: 'DOLBY AUDIO-DD+' };

test.each<Row>([
  [{}, 'This is Dolby Atmos', undefined],
  [{ isMuted: true, audioFormat: null }, 'This is Dolby Atmos', undefined],
  [{ isOn: false }, 'The receiver is in standby', 'Turn on'],
  [{ hasAudioSignal: false }, 'Apple TV isn’t sending any sound', undefined],
  [{ soundMode: 'STEREO' }, 'The sound mode is Stereo', 'Switch to Dolby'],
  [{ soundMode: 'DOLBY AUDIO-TRUEHD' }, 'Atmos arrives, but isn’t played', undefined],
  [{ ...PCM, input: TV, inputChannels: STEREO }, 'Your TV is sending stereo', undefined],
  [PCM, 'Apple TV is sending PCM, not Atmos', undefined],
  [DOLBY_PLUS, 'Apple TV is sending Dolby Digital Plus, not Atmos', undefined],
  [{ ...DOLBY_PLUS, soundMode: 'NEURAL:X' }, 'The sound mode is DTS Neural:X', 'Switch to Dolby'],
  [
    { ...DOLBY_PLUS, soundMode: 'MCH STEREO', inputChannels: STEREO },
    'Apple TV is sending stereo',
    undefined,
  ],
  [{ soundMode: 'DIRECT' }, 'This is Dolby Atmos', undefined],
  [
    { soundMode: 'DIRECT', playingSpeakers: SURROUND },
    'The sound mode is Direct',
    'Switch to Dolby',
  ],
  [
    { ...PCM, input: { code: 'PHONO', name: 'Turntable' } },
    'Turntable can’t carry Atmos',
    undefined,
  ],
  [{ audioFormat: null, soundMode: 'STEREO' }, 'No cause found', undefined],
  [{ soundMode: null }, 'No cause found', undefined],
])('explains missing Atmos with %j as “%s”', (facts, title, fixLabel) => {
  const diagnosis = diagnoseFacts('noAtmos', facts);
  expect([diagnosis.title, diagnosis.fix?.label]).toEqual([title, fixLabel]);
});

test.each([
  { context: { limitRaw: 70 }, volumeRaw: 35 },
  { context: { limitRaw: 25 }, volumeRaw: 25 },
  { context: { hasDbScale: false, limitRaw: 40 }, volumeRaw: 10 },
])('raises the volume to $volumeRaw with $context', ({ context, volumeRaw }) => {
  const { fix } = diagnoseFacts('noSound', { volumeRaw: 0 }, context);
  expect(fix?.action).toEqual({ type: 'setVolume', zone: 'main', volumeRaw });
});

test('names the limit where it keeps the volume inaudible', () => {
  const { title, fix } = diagnoseFacts('noSound', { volumeRaw: 10 }, { limitRaw: 15 });
  expect([title, fix]).toEqual(['Your volume limit is very low', undefined]);
});

test.each([
  { playingSpeakers: SURROUND, expected: true },
  { playingSpeakers: null, expected: false },
])(
  'mentions silent height speakers only if it read them: $expected',
  ({ playingSpeakers, expected }) => {
    const { message } = diagnoseFacts('noAtmos', { playingSpeakers });
    expect(message.includes('No height speaker')).toBe(expected);
  },
);

test('suggests another input, not an output setting, for network audio', () => {
  const { message } = diagnoseFacts('noAtmos', {
    ...PCM,
    input: { code: 'NET', name: 'HEOS Music' },
  });
  expect(message).toMatch(/choose the input/);
});

test('gives no value to a check that was not read', () => {
  const { checks } = diagnoseFacts('noSound', { isMuted: null, soundMode: null });
  expect(checks.filter(({ value }) => value === null).map(({ id }) => id)).toEqual([
    'mute',
    'mode',
  ]);
});
