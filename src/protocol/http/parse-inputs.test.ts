import { formatXml } from '../../../test/support/http-stand-in';
import { parseFriendlyName, parseInputsPage, parseInputsReply } from './parse-inputs';

const parseRenames = (list) =>
  parseInputsReply(formatXml({ rx: { cmd: { functionrename: { list } } } }));

test('keys trimmed names by port 23 code, without SOURCE', () => {
  const inputs = parseRenames([
    { name: 'Media Player', rename: '  Küche &amp; Bad   ' },
    { name: 'GAME', rename: '007' },
    { name: 'SOURCE', rename: 'SOURCE' },
  ]);
  expect(inputs?.names).toEqual({ MPLAY: 'Küche & Bad', GAME: '007' });
});

test('an input with a use of 0 is hidden', () => {
  const list = [
    { name: 'TV AUDIO', FuncName: 'TV AUDIO', use: '1' },
    { name: 'Digital In', FuncName: 'AUX4', use: '0' },
  ];
  const inputs = parseInputsReply(formatXml({ rx: { cmd: { functiondelete: { list } } } }));
  expect(inputs?.visibility).toEqual({ TV: true, AUXD: false });
});

test.each([
  { rename: '\u0006\ufffd\n', expected: '' },
  { rename: 'Q&A', expected: 'Q&A' },
  { rename: '<TV> <3', expected: '<TV> <3' },
  { rename: '<!--', expected: '<!--' },
])('the name $rename does not affect the next input', ({ rename, expected }) => {
  const inputs = parseRenames([
    { name: 'GAME', rename },
    { name: 'CD', rename: 'Discs' },
  ]);
  expect(inputs?.names).toEqual({ GAME: expected, CD: 'Discs' });
});

test('a reply of errors lists no inputs', () => {
  expect(parseInputsReply('<rx><error>2</error><error>2</error></rx>')).toBeNull();
});

test.each([
  { form: 'plain', value: ['Box   ', '', 'NETWORK'] },
  { form: 'nested', value: [{ value: 'Box   ' }, { value: '' }, { value: 'NETWORK' }] },
])('reads a status page with $form names', ({ value }) => {
  const item = {
    InputFuncList: { value: ['CBL/SAT', 'DVD', 'NETWORK'] },
    RenameSource: { value },
    SourceDelete: { value: ['USE', 'DEL', ''] },
  };
  expect(parseInputsPage(formatXml({ item }))).toEqual({
    names: { 'SAT/CBL': 'Box', DVD: '', NET: 'NETWORK' },
    visibility: { 'SAT/CBL': true, DVD: false, NET: true },
  });
});

test.each([
  { rx: { cmd: { friendlyname: 'Lounge ' } } },
  { item: { FriendlyName: { value: 'Lounge' } } },
])('reads the friendly name of %j', (document) => {
  expect(parseFriendlyName(formatXml(document))).toBe('Lounge');
});
