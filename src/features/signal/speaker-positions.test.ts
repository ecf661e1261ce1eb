import { CHANNEL_CODES } from '../../domain/channels';
import { SPEAKER_POSITIONS } from './speaker-positions';

test('gives every channel a position', () => {
  expect(Object.keys(SPEAKER_POSITIONS).sort()).toEqual([...CHANNEL_CODES].sort());
});
