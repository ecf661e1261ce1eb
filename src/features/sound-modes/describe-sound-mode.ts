/** Matched against a mode's label. The first match wins, so upmixers come before formats. */
const DESCRIPTIONS: [pattern: RegExp, description: string][] = [
  [/^Auto$/, 'Plays each source in its own format'],
  [/Pure Direct/, 'Direct, with the front display off'],
  [/Direct/, 'The source untouched, with no processing'],
  [/^Stereo$/, 'Front speakers and subwoofer'],
  [/^Multi Channel Stereo$/, 'The same sound all around the room'],
  [/Virtual:X/, 'A sense of height without ceiling speakers'],
  [/^Virtual$/, 'Surround effect from two speakers'],
  [/Dolby Surround|Pro Logic/, 'Fills the room, keeps voices up front'],
  [/Neural:X|Neo:/, 'Spreads the mix to every speaker'],
  [/^Dolby$/, 'The Dolby mode that fits the source'],
  [/^DTS$/, 'The DTS mode that fits the source'],
  [/Dolby|DTS/, 'As the soundtrack was mixed'],
  [/^Multi Channel In/, 'Each channel on its own speaker'],
  [/^Auro-3D$/, 'Adds a layer of sound above you'],
  [/^Auro/, 'Natural surround at ear level'],
  [/^Mono Movie$/, 'Gives old mono movies some space'],
  [/^Rock Arena$/, 'The echo of a live concert'],
  [/^Jazz Club$/, 'Close and warm, like a small room'],
  [/^Matrix$/, 'A wider stage for stereo music'],
  [/^Video Game$/, 'Lively surround for action'],
];

export function describeSoundMode(label: string): string {
  return DESCRIPTIONS.find(([pattern]) => pattern.test(label))?.[1] ?? 'Chosen on the receiver';
}
