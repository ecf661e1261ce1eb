import { addToHistory, listSuggestions, normalizeCommand } from './command-input';

test.each([
  ['  mu? \n', 'MU?'],
  ['psdyneq\u00a0on', 'PSDYNEQ ON'],
  ['ｍｖ？', 'MV?'],
  ['msauro–3d', 'MSAURO-3D'],
  ['ssfunbd Dad’s player', "SSFUNBD Dad's player"],
  ['siß', 'SIß'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeCommand(text)).toBe(expected);
});

test('moves a repeated command to the front of the history', () => {
  expect(addToHistory(['MU?', 'MV?'], 'MV?')).toEqual(['MV?', 'MU?']);
});

test('drops the oldest command from a full history', () => {
  const history = Array.from({ length: 20 }, (_item, index) => `MV${index}`);
  expect(addToHistory(history, 'MU?')).toEqual(['MU?', ...history.slice(0, 19)]);
});

test.each([
  { text: 'mu', expected: ['MUX', 'MU?', 'MUON', 'MUOFF'] },
  { text: 'psbas?', expected: ['PSBAS ?'] },
  { text: 'si', expected: ['SI?', 'SIBD'] },
  { text: 'mv', expected: ['MV?'] },
  { text: 'MUON', expected: [] },
])('suggests $expected for $text', ({ text, expected }) => {
  expect(listSuggestions(text, ['MUX'], ['BD'])).toEqual(expected);
});
