import { createReceiverState } from './receiver-state';
import {
  findCurrentSection,
  listSoundModeSections,
  type SoundModeState,
} from './sound-mode-choices';
import { COMMON_SOUND_MODE_COMMANDS, STEREO_SOUND_MODE_COMMANDS } from './sound-modes';

const MULTICHANNEL_MODES = [
  'Stereo',
  'Multi Ch In',
  'Multi In + DSur',
  'Multi In + Neural:X',
  'Multi In + Virtual:X',
  'Concert Hall',
];

function listSections(fields: Partial<SoundModeState>, commands = COMMON_SOUND_MODE_COMMANDS) {
  return listSoundModeSections({ ...createReceiverState(), ...fields }, commands);
}

function listLabels(sectionLabel: string, fields: Partial<SoundModeState>, commands?: string[]) {
  const section = listSections(fields, commands).find(({ label }) => label === sectionLabel);
  return section?.choices.map(({ label }) => label);
}

function listActiveChoices(fields: Partial<SoundModeState>) {
  return listSections(fields).flatMap((section) =>
    section.choices
      .filter(({ isActive }) => isActive)
      .map(({ label }) => `${section.label}/${label}`),
  );
}

test('has five sections for a surround receiver', () => {
  expect(listSections({}).map(({ label }) => label)).toEqual([
    'Movie',
    'Music',
    'Game',
    'Pure',
    'Auto',
  ]);
});

test('has one section without a group for a stereo receiver', () => {
  const sections = listSections({}, STEREO_SOUND_MODE_COMMANDS);
  expect(sections.map(({ group, choices }) => [group, choices.length])).toEqual([[undefined, 3]]);
});

test('has no section for a receiver without modes', () => {
  expect(listSections({}, [])).toEqual([]);
});

test('omits Auto where the receiver lacks it', () => {
  expect(listLabels('Auto', {}, ['MOVIE', 'STEREO', 'DIRECT'])).toBeUndefined();
});

test('names a group only where the receiver has its command', () => {
  const sections = listSections({}, ['MOVIE', 'STEREO']);
  expect(sections.map(({ group }) => group)).toEqual(['movie', undefined, undefined]);
});

test('puts a profile’s mode only in the groups that can hold it', () => {
  const commands = ['MOVIE', 'STEREO', 'JAZZ CLUB', 'MONO MOVIE', 'DIRECT'];
  expect(listLabels('Music', {}, commands)).toEqual(['Stereo', 'Jazz Club']);
});

test('omits listed modes without a command, and duplicates of a command', () => {
  expect(listLabels('Movie', { listedSoundModes: { movie: MULTICHANNEL_MODES } })).toEqual([
    'Stereo',
    'Multi Channel In',
    'Multi Channel In + DTS Neural:X',
  ]);
});

test.each([
  ['M CH IN+DS', 'movie', ['Movie/Multi Channel In + Dolby Surround']],
  ['M CH IN+VIRTUAL:X', 'movie', ['Movie/Multi Channel In + DTS Virtual:X']],
  ['DTS SURROUND', 'movie', ['Movie/Multi Channel In + DTS Neural:X']],
  ['STEREO', 'music', ['Music/Stereo']],
  ['STEREO', 'pure', ['Auto/Auto']],
  ['DSD DIRECT', 'pure', ['Pure/Direct']],
  ['STEREO', null, ['Movie/Stereo', 'Music/Stereo', 'Game/Stereo']],
] as const)('marks %s in the group %s as %j', (soundMode, soundModeGroup, expected) => {
  const listedSoundModes = { movie: MULTICHANNEL_MODES };
  expect(listActiveChoices({ soundMode, soundModeGroup, listedSoundModes })).toEqual(expected);
});

test('marks no mode during All Zone Stereo', () => {
  expect(listActiveChoices({ soundMode: 'STEREO', isAllZoneStereo: true })).toEqual([]);
});

test('keeps Auto’s decoded format out of Pure', () => {
  const listedSoundModes = { pure: ['Direct', 'Pure Direct', 'Multi Ch In'] };
  expect(listLabels('Pure', { listedSoundModes })).toEqual(['Direct', 'Pure Direct']);
});

test.each([
  { activeGroupSoundModes: ['Matrix'], expected: ['Matrix'] },
  { activeGroupSoundModes: ['Stereo', 'Mono Movie'], expected: ['Jazz Club'] },
])(
  'uses $activeGroupSoundModes only if it can be the active group’s list',
  ({ activeGroupSoundModes, expected }) => {
    const listedSoundModes = { music: ['Jazz Club'] };
    const state = { soundModeGroup: 'music' as const, listedSoundModes, activeGroupSoundModes };
    expect(listLabels('Music', state)).toEqual(expected);
  },
);

test.each([
  ['STEREO', 'game', 'Game'],
  ['STEREO', 'pure', 'Auto'],
  ['STEREO', null, 'Movie'],
  ['DIRECT', null, 'Pure'],
] as const)('opens %s of the group %s in %s', (soundMode, soundModeGroup, expected) => {
  expect(findCurrentSection(listSections({ soundMode, soundModeGroup }))?.label).toBe(expected);
});
