import { createReceiverState } from '../../domain/receiver-state';
import { listComparisonKinds } from './comparison-kinds';

const STATE = { ...createReceiverState(), soundMode: 'STEREO' };
const EMPTY_SLOT = { name: '', hasFilter: false, isArt: false };

function createFavorite(slot: number) {
  const snapshot = { soundMode: 'STEREO', settings: {}, channelTrims: {} };
  return { ...snapshot, receiverId: 'receiver', slot, name: `Sound ${slot}` };
}

test('offers the Dirac slots that have a filter, and Off', () => {
  const diracSlots = {
    1: { ...EMPTY_SLOT, name: 'Cinema', hasFilter: true },
    2: EMPTY_SLOT,
    3: EMPTY_SLOT,
  };
  const [kind] = listComparisonKinds(['diracSlot'], [], { ...STATE, diracSlots });
  expect(kind?.candidates.map(({ name }) => name)).toEqual(['Cinema', 'Dirac Live off']);
});

test('omits Dirac Live when no slot has a filter', () => {
  const diracSlots = { 1: EMPTY_SLOT, 2: EMPTY_SLOT, 3: EMPTY_SLOT };
  expect(listComparisonKinds(['diracSlot'], [], { ...STATE, diracSlots })).toEqual([]);
});

test('omits favorites while only one is saved', () => {
  expect(listComparisonKinds([], [createFavorite(1)], STATE)).toEqual([]);
});

test.each([
  { soundMode: 'PURE DIRECT', settings: { multEq: 'FLAT' }, expected: /Direct mode/ },
  { soundMode: 'STEREO', settings: { multEq: 'FLAT', diracSlot: '1' }, expected: /Dirac Live/ },
  { soundMode: 'STEREO', settings: { multEq: 'MANUAL' }, expected: /couldn’t bring back/ },
])('blocks MultEQ in $soundMode with $settings', ({ expected, ...fields }) => {
  const [kind] = listComparisonKinds(['multEq'], [], { ...STATE, ...fields });
  expect(kind?.blockReason).toMatch(expected);
});

test('blocks favorites in a mode that no command restores', () => {
  const state = { ...STATE, soundMode: 'ALL ZONE STEREO' };
  const [kind] = listComparisonKinds([], [createFavorite(1), createFavorite(2)], state);
  expect(kind?.blockReason).toMatch(/another sound mode/);
});
