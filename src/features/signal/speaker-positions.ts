/** In points from the listener, seen from above; the television is at negative `y`. */
export interface Position {
  x: number;
  y: number;
}

export const EAR_LEVEL_RADIUS = 120;

function createPair(prefix: string, x: number, y: number): Record<string, Position> {
  return { [`${prefix}L`]: { x: -x, y }, [`${prefix}R`]: { x, y } };
}

function createEarLevelPair(prefix: string, angleDegrees: number): Record<string, Position> {
  const angle = (angleDegrees * Math.PI) / 180;
  const [x, y] = [EAR_LEVEL_RADIUS * Math.sin(angle), -EAR_LEVEL_RADIUS * Math.cos(angle)];
  return createPair(prefix, x, y);
}

/** Ear-level speakers are on a circle, height speakers inside it, and subwoofers in the corners. */
export const SPEAKER_POSITIONS: Record<string, Position> = {
  C: { x: 0, y: -EAR_LEVEL_RADIUS },
  SB: { x: 0, y: EAR_LEVEL_RADIUS },
  ...createEarLevelPair('F', 32),
  ...createEarLevelPair('FW', 64),
  ...createEarLevelPair('S', 102),
  ...createEarLevelPair('SB', 148),
  SW: { x: -134, y: -116 },
  SW2: { x: 134, y: -116 },
  SW3: { x: -134, y: 116 },
  SW4: { x: 134, y: 116 },
  CH: { x: 0, y: -80 },
  TS: { x: 0, y: -42 },
  ...createPair('FH', 36, -76),
  ...createPair('TF', 46, -42),
  ...createPair('TM', 48, 0),
  ...createPair('TR', 46, 42),
  ...createPair('RH', 34, 76),
  ...createPair('FD', 79, -32),
  ...createPair('SD', 84, 1),
  ...createPair('SH', 82, 34),
  ...createPair('BD', 72, 66),
};
