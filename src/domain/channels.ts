interface Channel {
  label: string;
  /** At most seven characters, which fit five to a row on a 320 pt screen. */
  shortLabel: string;
  layer: 'earLevel' | 'subwoofer' | 'height';
}

/** By the channel code of a `CV` line. */
export const CHANNELS: Record<string, Channel> = {
  FL: { label: 'Front left', shortLabel: 'Front L', layer: 'earLevel' },
  FR: { label: 'Front right', shortLabel: 'Front R', layer: 'earLevel' },
  C: { label: 'Center', shortLabel: 'Center', layer: 'earLevel' },
  SW: { label: 'Subwoofer', shortLabel: 'Sub', layer: 'subwoofer' },
  SW2: { label: 'Subwoofer 2', shortLabel: 'Sub 2', layer: 'subwoofer' },
  SW3: { label: 'Subwoofer 3', shortLabel: 'Sub 3', layer: 'subwoofer' },
  SW4: { label: 'Subwoofer 4', shortLabel: 'Sub 4', layer: 'subwoofer' },
  SL: { label: 'Surround left', shortLabel: 'Surr L', layer: 'earLevel' },
  SR: { label: 'Surround right', shortLabel: 'Surr R', layer: 'earLevel' },
  SBL: { label: 'Surround back left', shortLabel: 'Back L', layer: 'earLevel' },
  SBR: { label: 'Surround back right', shortLabel: 'Back R', layer: 'earLevel' },
  SB: { label: 'Surround back', shortLabel: 'Back', layer: 'earLevel' },
  FHL: { label: 'Front height left', shortLabel: 'High FL', layer: 'height' },
  FHR: { label: 'Front height right', shortLabel: 'High FR', layer: 'height' },
  FWL: { label: 'Front wide left', shortLabel: 'Wide L', layer: 'earLevel' },
  FWR: { label: 'Front wide right', shortLabel: 'Wide R', layer: 'earLevel' },
  TFL: { label: 'Top front left', shortLabel: 'Top FL', layer: 'height' },
  TFR: { label: 'Top front right', shortLabel: 'Top FR', layer: 'height' },
  TML: { label: 'Top middle left', shortLabel: 'Top ML', layer: 'height' },
  TMR: { label: 'Top middle right', shortLabel: 'Top MR', layer: 'height' },
  TRL: { label: 'Top rear left', shortLabel: 'Top RL', layer: 'height' },
  TRR: { label: 'Top rear right', shortLabel: 'Top RR', layer: 'height' },
  RHL: { label: 'Rear height left', shortLabel: 'High RL', layer: 'height' },
  RHR: { label: 'Rear height right', shortLabel: 'High RR', layer: 'height' },
  FDL: { label: 'Front Dolby left', shortLabel: 'Up FL', layer: 'height' },
  FDR: { label: 'Front Dolby right', shortLabel: 'Up FR', layer: 'height' },
  SDL: { label: 'Surround Dolby left', shortLabel: 'Up SL', layer: 'height' },
  SDR: { label: 'Surround Dolby right', shortLabel: 'Up SR', layer: 'height' },
  BDL: { label: 'Back Dolby left', shortLabel: 'Up BL', layer: 'height' },
  BDR: { label: 'Back Dolby right', shortLabel: 'Up BR', layer: 'height' },
  SHL: { label: 'Surround height left', shortLabel: 'High SL', layer: 'height' },
  SHR: { label: 'Surround height right', shortLabel: 'High SR', layer: 'height' },
  TS: { label: 'Top surround', shortLabel: 'Top', layer: 'height' },
  CH: { label: 'Center height', shortLabel: 'High C', layer: 'height' },
};

export const CHANNEL_CODES = Object.keys(CHANNELS);

export const CHANNEL_LABELS: Record<string, string> = Object.fromEntries(
  Object.entries(CHANNELS).map(([channel, { label }]) => [channel, label]),
);

/** The channels of a 5.1 layout, in display order. */
export const BASE_SURROUND_CHANNELS = ['FL', 'C', 'FR', 'SW', 'SL', 'SR'];

/** The channels at indexes 0 to 8 of an `OPINFINS` or `OPINFASP` line; later ones are unverified. */
export const FLAGGED_CHANNELS = ['FL', 'FR', 'C', 'SW', 'SL', 'SR', 'SBL', 'SBR', 'SB'];

export function getChannelLayer(channel: string): Channel['layer'] {
  return CHANNELS[channel]?.layer ?? 'earLevel';
}
