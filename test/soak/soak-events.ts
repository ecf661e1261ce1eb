import * as fc from 'fast-check';

import type { SimulatorFaults } from '../../src/demo/simulator-faults';
import type { Action } from '../../src/domain/action';
import { createActionArbitrary } from '../support/random-actions';

export const SCENE_NAMES = ['Movie night', 'Gaming', 'Vinyl', 'Patio party'];

export type Disturbance =
  | { kind: 'reset' | 'switchReceiver' | 'background' | 'foreground' | 'clearFaults' }
  | { kind: 'fault'; faults: Partial<SimulatorFaults> }
  | { kind: 'dropReplies'; period: number }
  | { kind: 'remoteCommand'; line: string };

export interface SoakEvent {
  action: Action;
  /** A widget request addresses either receiver; a screen addresses the active one. */
  isExternal: boolean;
  receiverIndex: number;
  disturbance: Disturbance | null;
  delayMs: number;
}

const REMOTE_COMMANDS = [
  'MV90',
  'MV20',
  'MUON',
  'MUOFF',
  'ZMON',
  'ZMOFF',
  'SITV',
  'MSGAME',
  'Z2ON',
  'Z2OFF',
  'Z285',
  'PWSTANDBY',
];

const disturbanceArbitrary: fc.Arbitrary<Disturbance> = fc.oneof(
  fc.record({
    kind: fc.constantFrom('reset', 'switchReceiver', 'background', 'foreground', 'foreground'),
  }),
  { weight: 2, arbitrary: fc.constant({ kind: 'clearFaults' }) },
  fc.record({
    kind: fc.constant('fault'),
    faults: fc.constantFrom(
      { isSilent: true },
      { extraReplyDelayMs: 700 },
      { extraReplyDelayMs: 2_500 },
      { fragmentByteCount: 3 },
      { isControlPortRefused: true },
      { isControlPortReset: true },
    ),
  }),
  fc.record({ kind: fc.constant('dropReplies'), period: fc.constantFrom(2, 5, 11) }),
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('remoteCommand'),
      line: fc.constantFrom(...REMOTE_COMMANDS),
    }),
  },
);

const eventArbitrary: fc.Arbitrary<SoakEvent> = fc.record({
  action: createActionArbitrary(SCENE_NAMES),
  isExternal: fc.constantFrom(false, false, false, true),
  receiverIndex: fc.constantFrom(0, 1),
  disturbance: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, disturbanceArbitrary),
  delayMs: fc.constantFrom(0, 5, 16, 16, 60, 200, 700, 2_500),
});

export function generateEvents(seed: number, eventCount: number): SoakEvent[] {
  return fc.sample(eventArbitrary, { seed, numRuns: eventCount, unbiased: true });
}
