import {
  deriveSoundModeGroup,
  formatSoundMode,
  getActiveSoundModeCommand,
  getCommandForMode,
} from './sound-modes';

const DOLBY = 'DOLBY DIGITAL';
const DTS = 'DTS SURROUND';

/** Upper-case names are from `MS` lines; the others are from the mode lists and HTTP. */
const MODES = [
  ['STEREO', 'Stereo', 'STEREO', null],
  ['MCH STEREO', 'Multi Channel Stereo', 'MCH STEREO', null],
  ['Multi Ch Stereo', 'Multi Channel Stereo', 'MCH STEREO', null],
  ['ALL ZONE STEREO', 'All Zone Stereo', null, null],
  ['DIRECT', 'Direct', 'DIRECT', 'pure'],
  ['DSD DIRECT', 'DSD Direct', 'DIRECT', 'pure'],
  ['Pure Direct', 'Pure Direct', 'PURE DIRECT', 'pure'],
  ['DSD PURE DIRECT', 'DSD Pure Direct', 'PURE DIRECT', 'pure'],
  ['Auto', 'Auto', 'AUTO', null],
  ['MOVIE', 'Movie', 'MOVIE', 'movie'],
  ['MUSIC', 'Music', 'MUSIC', 'music'],
  ['GAME', 'Game', 'GAME', 'game'],
  ['DOLBY ATMOS', 'Dolby Atmos', DOLBY, null],
  ['DOLBY DIGITAL', 'Dolby Digital', DOLBY, null],
  ['DOLBY SURROUND', 'Dolby Surround', DOLBY, null],
  ['DOLBY AUDIO-DSUR', 'Dolby Surround', DOLBY, null],
  ['Dolby Audio - Dolby Surround', 'Dolby Surround', DOLBY, null],
  ['DOLBY AUDIO-DD+', 'Dolby Digital Plus', DOLBY, null],
  ['DOLBY D+', 'Dolby Digital Plus', DOLBY, null],
  ['Dolby Digital +', 'Dolby Digital Plus', DOLBY, null],
  ['DOLBY AUDIO-DD+DSUR', 'Dolby Digital + Dolby Surround', DOLBY, null],
  ['DOLBY AUDIO-DD+ +DSUR', 'Dolby Digital Plus + Dolby Surround', DOLBY, null],
  ['DOLBY AUDIO-TRUEHD', 'Dolby TrueHD', DOLBY, null],
  ['DOLBY HD+DS', 'Dolby TrueHD + Dolby Surround', DOLBY, null],
  ['Dolby Digital +   + Neural:X', 'Dolby Digital Plus + DTS Neural:X', DTS, null],
  ['DOLBY PL2 C', 'Dolby Pro Logic II Cinema', DOLBY, 'movie'],
  ['DOLBY PL2X M', 'Dolby Pro Logic IIx Music', DOLBY, 'music'],
  ['PLII Game', 'Dolby Pro Logic II Game', DOLBY, 'game'],
  ['DTS+PL2X C', 'DTS + Dolby Pro Logic IIx Cinema', DOLBY, 'movie'],
  ['MULTI CH IN', 'Multi Channel In', DOLBY, null],
  ['Multi In + DSur', 'Multi Channel In + Dolby Surround', DOLBY, null],
  ['Multi In + DSurr', 'Multi Channel In + Dolby Surround', DOLBY, null],
  ['M CH IN+NEURAL:X', 'Multi Channel In + DTS Neural:X', DTS, null],
  ['Multi In + Neural:X', 'Multi Channel In + DTS Neural:X', DTS, null],
  ['NEURAL:X', 'DTS Neural:X', DTS, null],
  ['DTS Neural:X', 'DTS Neural:X', DTS, null],
  ['VIRTUAL:X', 'DTS Virtual:X', DTS, null],
  ['DTS HD MSTR', 'DTS-HD Master Audio', DTS, null],
  ['DTS-HD MSTR', 'DTS-HD Master Audio', DTS, null],
  ['DTS:X', 'DTS:X', DTS, null],
  ['IMAX DTS', 'IMAX DTS', DTS, null],
  ['DTS NEO:6 M', 'DTS Neo:6 Music', DTS, 'music'],
  ['DTS Neo:X Cinema', 'DTS Neo:X Cinema', DTS, 'movie'],
  ['AURO3D', 'Auro-3D', 'AURO3D', null],
  ['AURO-3D', 'Auro-3D', 'AURO3D', null],
  ['AURO2DSURR', 'Auro-2D Surround', 'AURO2DSURR', null],
  ['Auro-2D Surround', 'Auro-2D Surround', 'AURO2DSURR', null],
  ['AURO Surround', 'Auro-2D Surround', 'AURO2DSURR', null],
  ['Mono Movie', 'Mono Movie', 'MONO MOVIE', 'movie'],
  ['ROCK ARENA', 'Rock Arena', 'ROCK ARENA', 'music'],
  ['JAZZ CLUB', 'Jazz Club', 'JAZZ CLUB', 'music'],
  ['MATRIX', 'Matrix', 'MATRIX', 'music'],
  ['VIDEO GAME', 'Video Game', 'VIDEO GAME', 'game'],
  ['VIRTUAL', 'Virtual', 'VIRTUAL', null],
  ['CONCERT HALL', 'Concert Hall', null, null],
] as const;

describe.each(MODES)('%s', (modeName, label, command, group) => {
  test(`is shown as ${label}`, () => {
    expect(formatSoundMode(modeName)).toBe(label);
  });

  test(`has the command ${command}`, () => {
    expect(getCommandForMode(modeName)).toBe(command);
  });

  test(`has the group ${group}`, () => {
    expect(deriveSoundModeGroup(modeName)).toBe(group);
  });
});

test.each([
  { soundMode: 'MULTI CH IN', soundModeGroup: 'pure', expected: 'AUTO' },
  { soundMode: 'PURE DIRECT', soundModeGroup: 'pure', expected: 'PURE DIRECT' },
  { soundMode: 'MULTI CH IN', soundModeGroup: 'movie', expected: DOLBY },
  { soundMode: 'ALL ZONE STEREO', soundModeGroup: 'pure', expected: null },
  { soundMode: null, soundModeGroup: null, expected: null },
] as const)('restores $soundMode in $soundModeGroup with $expected', ({ expected, ...state }) => {
  expect(getActiveSoundModeCommand(state)).toBe(expected);
});
