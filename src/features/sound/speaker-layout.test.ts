import { CHANNEL_CODES } from '../../domain/channels';
import { createSpeakerLayout, SEAT, SHORT_CHANNEL_LABELS } from './speaker-layout';

test('gives every channel exactly one cell', () => {
  const cells = createSpeakerLayout(CHANNEL_CODES).flatMap(({ rows }) => rows.flat());
  const channels = cells.filter((cell) => cell !== null && cell !== SEAT);
  expect(channels.sort()).toEqual([...CHANNEL_CODES].sort());
});

test('gives every channel its own label of at most seven characters', () => {
  const labels = CHANNEL_CODES.map((channel) => SHORT_CHANNEL_LABELS[channel] ?? '');
  const fittingLabels = labels.filter((label) => label.length > 0 && label.length <= 7);
  expect(new Set(fittingLabels).size).toBe(CHANNEL_CODES.length);
});

test('reduces stereo to the front row and the seat', () => {
  expect(createSpeakerLayout(['FL', 'FR'])).toEqual([
    {
      title: 'Ear level',
      rows: [
        ['FL', null, null, null, 'FR'],
        [null, null, SEAT, null, null],
      ],
    },
  ]);
});

test('adds a layer for height speakers', () => {
  expect(createSpeakerLayout(['FL', 'FR', 'TML', 'TMR'])[0]).toEqual({
    title: 'Height',
    rows: [[null, 'TML', null, 'TMR', null]],
  });
});
