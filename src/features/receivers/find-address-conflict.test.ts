import { buildReceiver, createStoreWithReceivers } from '../../../test/support/stored-records';
import { findAddressConflict } from './find-address-conflict';

const MAC_ADDRESS = '0005CD000001';
const NEW_HOST = '192.0.2.31';

function findConflict(editedFields: object, testedFields: object, otherReceivers: object[] = []) {
  return findAddressConflict(
    createStoreWithReceivers(editedFields, ...otherReceivers),
    buildReceiver(editedFields),
    buildReceiver({ id: 'tested', host: NEW_HOST, ...testedFields }),
  );
}

test('accepts the same MAC address at a new host', () => {
  expect(findConflict({ macAddress: MAC_ADDRESS }, { macAddress: MAC_ADDRESS })).toBeNull();
});

test('rejects another MAC address of the same model', () => {
  const edited = { macAddress: MAC_ADDRESS, modelCode: 'NR1711' };
  expect(findConflict(edited, { ...edited, macAddress: '0005CD000002' })).toBe(
    'This NR1711 isn’t Den.',
  );
});

test('accepts a unit that states no MAC address', () => {
  expect(findConflict({ macAddress: MAC_ADDRESS }, {})).toBeNull();
});

test('rejects another model when a MAC address is missing', () => {
  expect(findConflict({ modelCode: 'AVR-X2000' }, { modelCode: 'M-CR610' })).toContain('isn’t Den');
});

test('rejects the host of another stored receiver', () => {
  expect(findConflict({}, {}, [{ id: 'attic', name: 'Attic', host: NEW_HOST }])).toBe(
    'You’ve already added it as Attic.',
  );
});
