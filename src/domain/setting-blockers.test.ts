import type { SettingId, SettingValues } from './receiver-settings';
import { getSettingBlockReason, getTrimBlockReason } from './setting-blockers';

const DIRAC_SLOTS = {
  '1': { name: 'Cinema', hasFilter: true, isArt: false },
  '2': { name: 'Music', hasFilter: true, isArt: true },
};

function createState(settings: SettingValues, soundMode = 'STEREO') {
  return { soundMode, settings, diracSlots: DIRAC_SLOTS };
}

test.each<[SettingId, SettingValues, string]>([
  ['bass', { dynamicEq: 'ON', toneControl: 'ON' }, 'Turn off Dynamic EQ to adjust'],
  ['toneControl', { multEq: 'FLAT', dynamicEq: 'ON' }, 'Turn off Dynamic EQ to adjust'],
  ['treble', { dynamicEq: 'OFF', toneControl: 'OFF' }, 'Turn on tone control to adjust'],
  ['referenceOffset', { dynamicEq: 'OFF' }, 'Turn on Dynamic EQ to adjust'],
  ['lfcAmount', { lfc: 'OFF' }, 'Turn on Low Frequency Containment to adjust'],
  ['dynamicEq', { multEq: 'OFF' }, 'Turn on MultEQ to adjust'],
  ['dynamicVolume', { multEq: 'OFF' }, 'Turn on MultEQ to adjust'],
  ['lfc', { multEq: 'OFF' }, 'Turn on MultEQ to adjust'],
  ['referenceOffset', { multEq: 'OFF', dynamicEq: 'OFF' }, 'Turn on MultEQ to adjust'],
  ['dynamicEq', { diracSlot: '1' }, 'Turn off Dirac Live to adjust'],
  ['bass', { diracSlot: '1', dynamicEq: 'ON' }, 'Turn off Dirac Live to adjust'],
])('blocks %s under %j', (settingId, settings, expectedReason) => {
  expect(getSettingBlockReason(settingId, createState(settings))).toBe(expectedReason);
});

test.each<[SettingId, SettingValues]>([
  ['bass', { dynamicEq: 'OFF', toneControl: 'ON' }],
  ['bass', {}],
  ['toneControl', { multEq: 'OFF', dynamicEq: 'ON' }],
  ['dynamicVolume', { multEq: 'BYP.LR', dynamicEq: 'OFF' }],
  ['multEq', { multEq: 'OFF' }],
  ['subwooferLevel', { diracSlot: '1' }],
  ['dialogEnhancer', { diracSlot: '1' }],
])('allows %s under %j', (settingId, settings) => {
  expect(getSettingBlockReason(settingId, createState(settings))).toBeNull();
});

test.each(['DIRECT', 'PURE DIRECT'])('blocks MultEQ in %s', (soundMode) => {
  expect(getSettingBlockReason('multEq', createState({}, soundMode))).toBe(
    'Leave Direct mode to adjust',
  );
});

test.each([
  { diracSlot: '2', expected: 'Turn off Dirac Active Room Treatment to adjust' },
  { diracSlot: '1', expected: null },
  { diracSlot: 'OFF', expected: null },
])(
  'gives the trims under Dirac slot $diracSlot the reason $expected',
  ({ diracSlot, expected }) => {
    expect(getTrimBlockReason(createState({ diracSlot }))).toBe(expected);
  },
);
