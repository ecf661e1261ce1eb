import { RECEIVER_SETTINGS, SETTING_IDS } from '../../domain/receiver-settings';
import { getOptionLabel, listSettingOptions, SETTING_SECTIONS } from './setting-presentation';

test('puts every setting of the table in exactly one section', () => {
  expect(Object.values(SETTING_SECTIONS).flat().sort()).toEqual([...SETTING_IDS].sort());
});

test('offers every Dirac slot when the receiver does not describe them', () => {
  const options = listSettingOptions(RECEIVER_SETTINGS.diracSlot, {});
  expect(options.filter(({ isEmpty }) => isEmpty)).toEqual([]);
});

test('gives a Dirac slot name to no other setting with the same value', () => {
  const diracSlots = { '1': { name: 'Cinema', hasFilter: true, isArt: false } };
  const options = listSettingOptions(RECEIVER_SETTINGS.speakerPreset, diracSlots);
  expect(getOptionLabel(options, '1')).toBe('Preset 1');
});

test('labels a reported value that the table lacks', () => {
  const options = listSettingOptions(RECEIVER_SETTINGS.dynamicVolume, {});
  expect(getOptionLabel(options, 'NGT')).toBe('Other');
});
