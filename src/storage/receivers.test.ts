import {
  buildReceiver,
  buildSceneFields,
  buildSoundFavorite,
  createStoreWithReceivers,
  SAMPLE_INPUTS,
} from '../../test/support/stored-records';
import { subscribeToStore } from './app-store';
import { listInputs, replaceInputs } from './inputs';
import {
  findSameReceiver,
  getDefaultReceiver,
  getReceiver,
  listReceivers,
  removeReceiver,
  setDefaultReceiver,
  updateReceiver,
} from './receivers';
import { addScene, listScenes } from './scenes';
import { listSoundFavorites, saveSoundFavorite } from './sound-favorites';

const DEMO = { id: 'demo', mode: 'demo' };
const LOFT = { id: 'loft', host: '192.0.2.11' };

describe('the default receiver', () => {
  test('is the first one added', () => {
    expect(getDefaultReceiver(createStoreWithReceivers({}, LOFT)).id).toBe('den');
  });

  test('changes from the demo to a real receiver when one is added', () => {
    expect(getDefaultReceiver(createStoreWithReceivers(DEMO, LOFT)).id).toBe('loft');
  });

  test('can be chosen', () => {
    const store = createStoreWithReceivers({}, LOFT);
    setDefaultReceiver(store, 'loft');
    expect(getDefaultReceiver(store).id).toBe('loft');
  });

  test('passes to a real receiver when it is removed', () => {
    const store = createStoreWithReceivers({}, DEMO, LOFT);
    removeReceiver(store, 'den');
    expect(getDefaultReceiver(store).id).toBe('loft');
  });

  test('is null after the last receiver is removed', () => {
    const store = createStoreWithReceivers({});
    removeReceiver(store, 'den');
    expect(getDefaultReceiver(store)).toBeNull();
  });
});

describe('updateReceiver', () => {
  test('changes only that receiver', () => {
    const store = createStoreWithReceivers({}, LOFT);
    updateReceiver(store, 'loft', { ceilingRaw: 55 });
    expect(listReceivers(store).map((receiver) => receiver.ceilingRaw)).toEqual([null, 55]);
  });

  test('keeps a field whose patch value is undefined', () => {
    const store = createStoreWithReceivers({ ceilingRaw: 55 });
    updateReceiver(store, 'den', { ceilingRaw: undefined, nightCeilingRaw: 30 });
    expect(getReceiver(store, 'den').ceilingRaw).toBe(55);
  });

  test('stores a name that starts with a replacement character', () => {
    const store = createStoreWithReceivers({});
    updateReceiver(store, 'den', { name: '\ufffdDen' });
    expect(getReceiver(store, 'den').name).toBe('\ufffdDen');
  });

  test('does not notify for equal values', () => {
    const store = createStoreWithReceivers({});
    const listener = jest.fn();
    subscribeToStore(store, listener);
    updateReceiver(store, 'den', { zoneNames: { zone3: null, zone2: null, main: null } });
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('removeReceiver', () => {
  function createFilledStore() {
    const store = createStoreWithReceivers({}, LOFT);
    for (const receiverId of ['den', 'loft']) {
      addScene(store, receiverId, buildSceneFields());
      saveSoundFavorite(store, buildSoundFavorite({ receiverId }));
    }
    return store;
  }

  const countRows = (store, receiverId) =>
    [listInputs, listScenes, listSoundFavorites].map((list) => list(store, receiverId).length);

  test('removes that receiver’s rows and no others', () => {
    const store = createFilledStore();
    removeReceiver(store, 'den');
    expect([countRows(store, 'den'), countRows(store, 'loft')]).toEqual([
      [0, 0, 0],
      [2, 1, 1],
    ]);
  });

  test('is one transaction', () => {
    const store = createFilledStore();
    const listener = jest.fn();
    subscribeToStore(store, listener);
    removeReceiver(store, 'den');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not undone by late writes', () => {
    const store = createStoreWithReceivers({});
    removeReceiver(store, 'den');
    updateReceiver(store, 'den', { lastSeenAt: 1 });
    replaceInputs(store, 'den', SAMPLE_INPUTS);
    saveSoundFavorite(store, buildSoundFavorite());
    expect(store.database.getTables()).toEqual({});
  });
});

test('replaceInputs changes only that receiver’s inputs', () => {
  const store = createStoreWithReceivers({}, LOFT);
  replaceInputs(store, 'den', []);
  expect([listInputs(store, 'den'), listInputs(store, 'loft')]).toEqual([[], SAMPLE_INPUTS]);
});

test('replaceInputs stores at most 256 inputs', () => {
  const store = createStoreWithReceivers({});
  const createInput = (_, index) => ({ ...SAMPLE_INPUTS[0], code: `AUX${index}` });
  replaceInputs(store, 'den', Array.from({ length: 257 }, createInput));
  expect(listInputs(store, 'den')).toHaveLength(256);
});

describe('findSameReceiver', () => {
  const MAC = '020000000001';

  test.each([
    { title: 'its MAC at a new address', fields: { macAddress: MAC, host: '192.0.2.31' } },
    { title: 'its address without a MAC', fields: {} },
  ])('matches $title', ({ fields }) => {
    const store = createStoreWithReceivers({ macAddress: MAC });
    expect(findSameReceiver(store, buildReceiver(fields)).id).toBe('den');
  });

  test.each([
    { title: 'another MAC at its address', fields: { macAddress: '020000000002' } },
    { title: 'another port', fields: { port: 2323 } },
    { title: 'the demo', fields: { mode: 'demo', macAddress: MAC } },
  ])('does not match $title', ({ fields }) => {
    const store = createStoreWithReceivers({ macAddress: MAC });
    expect(findSameReceiver(store, buildReceiver(fields))).toBeNull();
  });

  test('does not match two missing MAC addresses', () => {
    expect(findSameReceiver(createStoreWithReceivers({}), buildReceiver(LOFT))).toBeNull();
  });

  test('prefers the MAC to the address', () => {
    const store = createStoreWithReceivers({}, { ...LOFT, macAddress: MAC });
    expect(findSameReceiver(store, buildReceiver({ macAddress: MAC })).id).toBe('loft');
  });
});
