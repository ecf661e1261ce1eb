import * as fc from 'fast-check';
import { advanceDrag, getDialTravel, getDragGain, startDrag } from './drag-math';

const bounds = { limitRaw: 65, stepRaw: 0.5 };

function applyDeltas(volumeRaw, deltasRaw, dragBounds = bounds) {
  return deltasRaw.reduce(
    (drag, deltaRaw) => advanceDrag(drag, deltaRaw, dragBounds),
    startDrag(volumeRaw, dragBounds.limitRaw),
  ).volumeRaw;
}

/** A point on a dial of radius 150, clockwise from 12 o'clock. */
function getDialPoint(angleDegrees) {
  const angleRad = (angleDegrees * Math.PI) / 180;
  return { x: 150 + 120 * Math.sin(angleRad), y: 150 - 120 * Math.cos(angleRad) };
}

describe('advanceDrag', () => {
  test.each([
    { rule: 'ignores less than a step', start: 50, deltas: [0.4], expected: 50 },
    { rule: 'accumulates small movements', start: 50, deltas: [0.2, 0.2, 0.1], expected: 50.5 },
    { rule: 'ignores a tremor at a step', start: 50, deltas: [0.5, -0.1], expected: 50.5 },
    { rule: 'stops at the limit', start: 60, deltas: [30], expected: 65 },
    { rule: 'reverses at once from the limit', start: 60, deltas: [30, -0.5], expected: 64.5 },
    { rule: 'stops at zero', start: 5, deltas: [-30], expected: 0 },
    { rule: 'reverses at once from zero', start: 5, deltas: [-30, 0.5], expected: 0.5 },
    { rule: 'ignores an increase above the limit', start: 75, deltas: [5], expected: 75 },
    { rule: 'decreases from above the limit to it', start: 75, deltas: [-0.1], expected: 65 },
  ])('$rule', ({ start, deltas, expected }) => {
    expect(applyDeltas(start, deltas)).toBe(expected);
  });

  test('selects whole steps when stepRaw is 1', () => {
    expect(applyDeltas(40, [1.7], { limitRaw: 65, stepRaw: 1 })).toBe(41);
  });

  test('moves to a limit that was lowered during the drag', () => {
    expect(advanceDrag(startDrag(60, 65), 1, { limitRaw: 45, stepRaw: 0.5 }).volumeRaw).toBe(45);
  });

  test('changes the volume only to a step between zero and the current limit', () => {
    const halfStep = fc.integer({ min: 0, max: 196 }).map((stepIndex) => stepIndex / 2);
    const event = fc.tuple(fc.double({ min: -40, max: 40, noNaN: true }), halfStep);
    const property = fc.property(halfStep, fc.array(event), (startRaw, events) => {
      let drag = startDrag(startRaw, 65);
      return events.every(([deltaRaw, limitRaw]) => {
        const previousRaw = drag.volumeRaw;
        drag = advanceDrag(drag, deltaRaw, { limitRaw, stepRaw: 0.5 });
        const { volumeRaw } = drag;
        const isValid = volumeRaw >= 0 && volumeRaw <= limitRaw && Number.isInteger(volumeRaw * 2);
        return volumeRaw === previousRaw || isValid;
      });
    });
    expect(fc.check(property, { seed: 1 }).counterexample).toBeNull();
  });
});

describe('getDialTravel', () => {
  test.each([
    { movement: 'clockwise', from: 0, to: 27, expected: 0.1 },
    { movement: 'counterclockwise', from: 27, to: 0, expected: -0.1 },
    { movement: 'across the gap', from: 170, to: -163, expected: 0.1 },
    { movement: 'to the opposite side', from: -90, to: 85, expected: 0 },
  ])('is $expected for a movement $movement', ({ from, to, expected }) => {
    expect(getDialTravel(getDialPoint(from), getDialPoint(to), 150)).toBeCloseTo(expected);
  });

  test('is below 2 % in total for a straight drag past the center', () => {
    const travels = Array.from({ length: 60 }, (_, index) =>
      getDialTravel({ x: index * 5, y: 145 }, { x: index * 5 + 5, y: 145 }, 150),
    );
    expect(travels.reduce((sum, travel) => sum + Math.abs(travel))).toBeLessThan(0.02);
  });
});

test.each([
  { speedPtPerS: 10, expected: 0.35 },
  { speedPtPerS: 1000, expected: 1 },
])('the drag gain at $speedPtPerS pt/s is $expected', ({ speedPtPerS, expected }) => {
  expect(getDragGain(speedPtPerS)).toBe(expected);
});
