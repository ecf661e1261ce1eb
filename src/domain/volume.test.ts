import * as fc from 'fast-check';

import { clampVolume, getEffectiveLimit, type VolumeLimitInputs } from './volume';

const NO_LIMITS: VolumeLimitInputs = {
  zone: 'main',
  hasDbScale: true,
  volumeMaxRaw: 98,
  ceilingRaw: 98,
  nightCeilingRaw: null,
  receiverLimitRaw: null,
};

test.each([
  { inputs: { ceilingRaw: 60 }, limitRaw: 60, source: 'ceiling' },
  { inputs: { ceilingRaw: 60, nightCeilingRaw: 45 }, limitRaw: 45, source: 'nightMode' },
  { inputs: { ceilingRaw: 40, nightCeilingRaw: 45 }, limitRaw: 40, source: 'ceiling' },
  { inputs: { ceilingRaw: 70, receiverLimitRaw: 60 }, limitRaw: 60, source: 'receiver' },
  { inputs: { volumeMaxRaw: 60 }, limitRaw: 60, source: 'model' },
  { inputs: { ceilingRaw: 60.5, zone: 'zone2' as const }, limitRaw: 60, source: 'ceiling' },
  { inputs: { ceilingRaw: 0 }, limitRaw: 0, source: 'ceiling' },
])('the limit for $inputs is $limitRaw from the $source', ({ inputs, limitRaw, source }) => {
  expect(getEffectiveLimit({ ...NO_LIMITS, ...inputs })).toMatchObject({ limitRaw, source });
});

test.each([
  { volumeRaw: 50.24, limitRaw: 70, stepRaw: 0.5, expected: 50 },
  { volumeRaw: 50.26, limitRaw: 70, stepRaw: 0.5, expected: 50.5 },
  { volumeRaw: 40.9, limitRaw: 70, stepRaw: 1, expected: 40 },
  { volumeRaw: 60.3, limitRaw: 60.3, stepRaw: 0.5, expected: 60 },
  { volumeRaw: 99, limitRaw: 60.5, stepRaw: 1, expected: 60 },
  { volumeRaw: -3, limitRaw: 70, stepRaw: 0.5, expected: 0 },
])(
  'clamps $volumeRaw to $expected with limit $limitRaw and step $stepRaw',
  ({ volumeRaw, expected, ...limit }) => {
    expect(clampVolume(volumeRaw, limit)).toBe(expected);
  },
);

test.each([NaN, Infinity, -Infinity])('rejects the volume %d', (volumeRaw) => {
  expect(() => clampVolume(volumeRaw, { limitRaw: 70, stepRaw: 0.5 })).toThrow(
    'volumeRaw must be finite',
  );
});

test('any finite volume is clamped to a step between 0 and any limit', () => {
  const finite = { noNaN: true, noDefaultInfinity: true };
  const property = fc.property(
    fc.double(finite),
    fc.double({ ...finite, min: 0, max: 98 }),
    fc.constantFrom(0.5, 1),
    (volumeRaw, limitRaw, stepRaw) => {
      const clampedRaw = clampVolume(volumeRaw, { limitRaw, stepRaw });
      return clampedRaw >= 0 && clampedRaw <= limitRaw && Number.isInteger(clampedRaw / stepRaw);
    },
  );
  expect(fc.check(property, { seed: 1, numRuns: 2_000 }).counterexample).toBeNull();
});
