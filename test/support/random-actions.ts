import * as fc from 'fast-check';

import type { Action } from '../../src/domain/action';
import { ZONE_IDS } from '../../src/domain/zones';

const zone = fc.constantFrom(...ZONE_IDS);
const volumeRaw = fc.oneof(
  fc.integer({ min: -20, max: 400 }).map((quarters) => quarters / 4),
  fc.double(),
);

export const ceilingArbitrary = fc.integer({ min: 0, max: 196 }).map((halfSteps) => halfSteps / 2);

function defineAction(type: Action['type'], fields: Record<string, fc.Arbitrary<unknown>> = {}) {
  return fc.record({ type: fc.constant(type), ...fields }) as unknown as fc.Arbitrary<Action>;
}

/** Every action but the Console's, which the limit does not bind. */
export function createActionArbitrary(sceneNames: string[]): fc.Arbitrary<Action> {
  return fc.oneof(
    { weight: 6, arbitrary: defineAction('setVolume', { zone, volumeRaw }) },
    {
      weight: 3,
      arbitrary: defineAction('stepVolume', { zone, deltaRaw: fc.constantFrom(-2, -0.5, 0.5, 30) }),
    },
    {
      weight: 3,
      arbitrary: defineAction('setPower', { zone, isOn: fc.constantFrom(true, true, true, false) }),
    },
    {
      weight: 3,
      arbitrary: defineAction('runSceneByName', { name: fc.constantFrom(...sceneNames) }),
    },
    defineAction('setSpokenVolume', { zone, volume: fc.integer({ min: -90, max: 120 }) }),
    defineAction('setMute', { zone, isMuted: fc.boolean() }),
    defineAction('lowerToLimit', { zone }),
    defineAction('toggleMute', { zone }),
    defineAction('togglePower', { zone }),
    defineAction('turnAllZonesOff'),
    defineAction('selectInput', {
      zone,
      inputCode: fc.constantFrom('BD', 'TV', 'NET', 'SOURCE', '98'),
    }),
    defineAction('selectSoundMode', {
      soundMode: fc.constantFrom('MOVIE', 'MUSIC', 'STEREO', 'AUTO', 'QUICK1'),
    }),
    defineAction('setNightMode', { isOn: fc.boolean() }),
    defineAction('setCeilings', {
      ceilingRaw: ceilingArbitrary,
      nightCeilingRaw: ceilingArbitrary,
    }),
    defineAction('startSleepTimer', { minutes: fc.constant(60) }),
    defineAction('setSetting', {
      settingId: fc.constant('dynamicEq'),
      value: fc.constantFrom('ON', 'OFF'),
    }),
    defineAction('applySoundFavorite', { slot: fc.constant(1) }),
    defineAction('pressMenuKey', { key: fc.constant('up') }),
  );
}
