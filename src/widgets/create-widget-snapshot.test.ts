import { buildSceneFields, createStoreWithReceivers } from '../../test/support/stored-records';
import { createReceiver } from '../domain/receiver';
import { createReceiverState } from '../domain/receiver-state';
import { updatePreferences } from '../storage/preferences';
import { setDefaultReceiver } from '../storage/receivers';
import { addScene, reorderScenes } from '../storage/scenes';
import { createWidgetSnapshot } from './create-widget-snapshot';

const PLAYING_ZONE = { power: true, volumeRaw: 52.5, mute: false, inputCode: 'BD' };

function createStoreWithState(mainZone = {}, receiverOverrides = {}) {
  const state = createReceiverState();
  const zones = { ...state.zones, main: { ...PLAYING_ZONE, ...mainZone } };
  return createStoreWithReceivers({
    lastKnownState: { ...state, zones },
    lastSeenAt: 1000,
    ...receiverOverrides,
  });
}

test('is empty before a receiver is added', () => {
  expect(createWidgetSnapshot(createStoreWithReceivers())).toMatchObject({
    receiver: null,
    state: null,
    scenes: [],
    inputs: [],
  });
});

test('has no state before the first connection', () => {
  expect(createWidgetSnapshot(createStoreWithReceivers({})).state).toBeNull();
});

test('describes the last known state with its time', () => {
  expect(createWidgetSnapshot(createStoreWithState()).state).toEqual({
    isOn: true,
    isMuted: false,
    sourceText: 'Blu-ray',
    readoutText: '−27.5',
    unitText: 'dB',
    summaryText: 'Blu-ray · −27.5 dB',
    spokenText: 'Blu-ray, minus 27.5 decibels',
    updatedAt: 1000,
  });
});

test.each([
  { zone: { mute: true }, readoutText: 'Muted', summaryText: 'Blu-ray · Muted' },
  { zone: { power: false }, readoutText: 'Off', summaryText: 'Standby' },
  { zone: { power: false, mute: true }, readoutText: 'Off', summaryText: 'Standby' },
  { zone: { volumeRaw: null }, readoutText: 'On', summaryText: 'Blu-ray' },
])('displays $zone as $summaryText', ({ zone, readoutText, summaryText }) => {
  expect(createWidgetSnapshot(createStoreWithState(zone)).state).toMatchObject({
    readoutText,
    summaryText,
    unitText: '',
  });
});

test('has no state while power, volume and input are all unreported', () => {
  const store = createStoreWithState({ power: null, volumeRaw: null, mute: null, inputCode: null });
  expect(createWidgetSnapshot(store).state).toBeNull();
});

test('uses the raw scale when the user prefers it', () => {
  const store = createStoreWithState();
  updatePreferences(store, { volumeUnit: 'raw' });
  expect(createWidgetSnapshot(store).state).toMatchObject({ readoutText: '52.5', unitText: '' });
});

test('displays no decibels for a CD receiver', () => {
  const { capabilities } = createReceiver({ id: 'cd', name: 'CD', host: '192.0.2.11', port: 23 });
  const store = createStoreWithState({ volumeRaw: 20 }, { capabilities });
  expect(createWidgetSnapshot(store).state).toMatchObject({ readoutText: '20', unitText: '' });
});

test('omits hidden inputs', () => {
  expect(createWidgetSnapshot(createStoreWithReceivers({})).inputs).toEqual([
    { code: 'BD', name: 'Blu-ray' },
  ]);
});

test('gives a scene its summary and a request that holds only its id', () => {
  const store = createStoreWithReceivers({});
  addScene(store, 'den', buildSceneFields(), 'movie');
  expect(createWidgetSnapshot(store).scenes).toMatchObject([
    {
      name: 'Movie night',
      summaryText: 'Blu-ray · −29.5 dB',
      requestJson: '{"action":{"type":"runScene","sceneId":"movie"}}',
    },
  ]);
});

test('lists scenes in the order that the user chose', () => {
  const store = createStoreWithReceivers({});
  addScene(store, 'den', buildSceneFields(), 'first');
  addScene(store, 'den', buildSceneFields(), 'second');
  reorderScenes(store, 'den', ['second', 'first']);
  expect(createWidgetSnapshot(store).scenes.map(({ id }) => id)).toEqual(['second', 'first']);
});

test('lists the scenes of every receiver, starting with the default one', () => {
  const store = createStoreWithReceivers({}, { id: 'patio', name: 'Patio' });
  addScene(store, 'den', buildSceneFields());
  addScene(store, 'patio', buildSceneFields());
  setDefaultReceiver(store, 'patio');
  const { scenes } = createWidgetSnapshot(store);
  expect(scenes.map(({ receiverName }) => receiverName)).toEqual(['Patio', 'Den']);
});

test('holds no address and no limit', () => {
  const store = createStoreWithState({}, { macAddress: '0005CD123456', ceilingRaw: 61.5 });
  expect(JSON.stringify(createWidgetSnapshot(store))).not.toMatch(/192\.0\.2|0005CD|61\.5/);
});
