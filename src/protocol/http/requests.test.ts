import { createCommandRequest, INPUTS_REQUEST } from './requests';

test.each([
  ['MV505', 'MV505'],
  ['SISAT/CBL', 'SISAT/CBL'],
  ['PSMULTEQ:FLAT', 'PSMULTEQ:FLAT'],
  ['MSPURE DIRECT', 'MSPURE%20DIRECT'],
  ['SIA+B&C=#%2F', 'SIA%2BB%26C%3D%23%252F'],
])('encodes %p as %p', (line, expected) => {
  expect(createCommandRequest(line)?.path).toBe(`/goform/formiPhoneAppDirect.xml?${expected}`);
});

test.each(['', 'MUON\rMV98', 'SI\ud800'])('refuses the line %p', (line) => {
  expect(createCommandRequest(line)).toBeNull();
});

test('puts each AppCommand element on its own line', () => {
  expect(INPUTS_REQUEST.body?.trim().split('\n').slice(1)).toEqual([
    '<tx>',
    '<cmd id="1">GetRenameSource</cmd>',
    '<cmd id="1">GetDeletedSource</cmd>',
    '</tx>',
  ]);
});
