/** A channel code, `SEAT` for the listening position, or null for an empty cell. */
type LayoutCell = string | null;

interface SpeakerLayer {
  title: string;
  /** From the front of the room to the back, five cells each. */
  rows: LayoutCell[][];
}

export const SEAT = 'seat';

/** Each channel has a cell of its own, so no combination of speakers can overlap. */
const LAYERS: SpeakerLayer[] = [
  {
    title: 'Height',
    rows: [
      ['FHL', 'TFL', 'CH', 'TFR', 'FHR'],
      ['FDL', null, null, null, 'FDR'],
      ['SHL', 'TML', 'TS', 'TMR', 'SHR'],
      ['SDL', null, null, null, 'SDR'],
      ['RHL', 'TRL', null, 'TRR', 'RHR'],
      ['BDL', null, null, null, 'BDR'],
    ],
  },
  {
    title: 'Ear level',
    rows: [
      ['FL', 'SW', 'C', 'SW2', 'FR'],
      ['FWL', null, null, null, 'FWR'],
      ['SL', null, SEAT, null, 'SR'],
      ['SW3', 'SBL', 'SB', 'SBR', 'SW4'],
    ],
  },
];

/** The room from above with only `channels`, without empty rows and layers. */
export function createSpeakerLayout(channels: string[]): SpeakerLayer[] {
  const visibleCells: LayoutCell[] = [SEAT, ...channels];
  return LAYERS.map(({ title, rows }) => ({
    title,
    rows: rows
      .map((row) => row.map((cell) => (visibleCells.includes(cell) ? cell : null)))
      .filter((row) => row.some((cell) => cell !== null)),
  })).filter(({ rows }) => rows.length > 0);
}
