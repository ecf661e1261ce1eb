import { CHANNEL_CODES } from '../../domain/channels';
import { createSpeakerLayout, SEAT } from './speaker-layout';

test('gives every channel exactly one cell', () => {
  const cells = createSpeakerLayout(CHANNEL_CODES).flatMap(({ rows }) => rows.flat());
  const channels = cells.filter((cell) => cell !== null && cell !== SEAT);
  expect(channels.sort()).toEqual([...CHANNEL_CODES].sort());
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
