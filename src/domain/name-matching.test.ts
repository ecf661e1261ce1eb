import { findByName } from './name-matching';

const findName = (names, name) => findByName(names, name, String);

test.each([
  { storedName: 'Movie Night', name: 'movie night' },
  { storedName: '  Media Player', name: 'media   player ' },
  { storedName: 'Cinéma', name: 'CINEMA' },
  { storedName: 'Cinema', name: 'cine\u0301ma' },
  { storedName: 'Fußball', name: 'fussball' },
  { storedName: 'Kids’ TV', name: "kids' tv" },
])('finds "$storedName" by "$name"', ({ storedName, name }) => {
  expect(findName(['Other', storedName], name)).toEqual({ status: 'found', item: storedName });
});

test('does not match part of a name', () => {
  expect(findName(['Movie night'], 'Movie')).toEqual({ status: 'none' });
});

test('lists every match of an ambiguous name', () => {
  expect(findName(['Café', 'Game', 'cafe'], 'Cafe')).toEqual({
    status: 'ambiguous',
    matches: ['Café', 'cafe'],
  });
});
