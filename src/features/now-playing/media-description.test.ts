import { getMediaText } from './media-description';

const NO_TEXT = { title: null, artist: null, album: null, station: null };

test.each([
  {
    fields: { title: 'Song', artist: 'Band', album: 'Album' },
    expected: ['Song', 'Band', 'Album'],
  },
  { fields: { title: 'Song', artist: 'Band', station: 'FM' }, expected: ['Song', 'Band', 'FM'] },
  { fields: { artist: 'Band', station: 'FM' }, expected: ['FM', 'Band'] },
  { fields: { title: 'Single', album: 'Single' }, expected: ['Single'] },
  { fields: { album: 'Album' }, expected: ['Album'] },
  { fields: {}, expected: ['Bluetooth'] },
])('describes $fields as $expected', ({ fields, expected }) => {
  const { title, details } = getMediaText({ ...NO_TEXT, ...fields }, 'Bluetooth');
  expect([title, ...details]).toEqual(expected);
});
