import { CHANNELS } from './channels';

const SHORT_LABELS = Object.values(CHANNELS).map(({ shortLabel }) => shortLabel);

test('gives no two channels the same short label', () => {
  expect([...new Set(SHORT_LABELS)]).toEqual(SHORT_LABELS);
});

test('keeps every short label within seven characters', () => {
  expect(SHORT_LABELS.filter((label) => label.length > 7)).toEqual([]);
});
