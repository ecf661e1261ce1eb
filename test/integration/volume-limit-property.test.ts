import * as fc from 'fast-check';

import { addSampleScene } from '../../dev/sample-data';
import { MODELS } from '../../src/demo/models';
import { updatePreferences } from '../../src/storage/preferences';
import { saveSoundFavorite } from '../../src/storage/sound-favorites';
import { createConnectedRuntime } from '../support/connected-runtime';
import { monitorLimit } from '../support/limit-monitor';
import { ceilingArbitrary, createActionArbitrary } from '../support/random-actions';

const SEED = 20_270_111;

const eventArbitrary = fc.record({
  action: createActionArbitrary(['Loud']),
  isExternal: fc.boolean(),
  knobVolumeRaw: fc.option(fc.integer({ min: 0, max: 98 }), { freq: 2 }),
  delayMs: fc.constantFrom(0, 0, 10, 60, 400, 2_000),
});

const caseArbitrary = fc.record({
  model: fc.constantFrom(MODELS.avcA10h, MODELS.avcA10h, MODELS.mCr610),
  receiverLimitRaw: fc.constantFrom(60, 80),
  ceilingRaw: ceilingArbitrary,
  nightCeilingRaw: ceilingArbitrary,
  isOverHttp: fc.boolean(),
  isVolumeGuardOn: fc.boolean(),
  isNightScheduleOn: fc.boolean(),
  events: fc.array(eventArbitrary, { minLength: 10, maxLength: 40 }),
});

test('no sequence of actions writes a volume above the effective limit', async () => {
  let volumeWriteCount = 0;
  const property = fc.asyncProperty(caseArbitrary, async (testCase) => {
    const {
      model,
      receiverLimitRaw,
      ceilingRaw,
      nightCeilingRaw,
      isVolumeGuardOn,
      isNightScheduleOn,
    } = testCase;
    const volumeLimitsRaw = model.category === 'cd' ? {} : { main: receiverLimitRaw, zone2: 60 };
    const { runtime, store, receiverId, simulator } = await createConnectedRuntime({
      model,
      volumeLimitsRaw,
      powerOnVolumeRaw: 59,
    });
    const monitor = monitorLimit(store, receiverId, simulator);
    // The schedule starts at 22:00, a few seconds into the sequence.
    jest.setSystemTime(new Date(2027, 0, 1, 21, 59, 54));
    updatePreferences(store, { isVolumeGuardOn, isNightScheduleOn });
    saveSoundFavorite(store, {
      receiverId,
      slot: 1,
      name: 'Flat',
      soundMode: null,
      settings: { multEq: 'FLAT' },
      channelTrims: {},
    });
    addSampleScene(store, receiverId, {
      name: 'Loud',
      volumeRaw: 98,
      soundFavoriteSlot: 1,
      zone2Action: 'on',
      zone2VolumeRaw: 98,
    });
    void runtime.executeAction({ type: 'setCeilings', ceilingRaw, nightCeilingRaw });
    simulator.setFaults({ isControlPortRefused: testCase.isOverHttp });
    simulator.closeConnections();
    await jest.advanceTimersByTimeAsync(200);

    for (const { action, isExternal, knobVolumeRaw, delayMs } of testCase.events) {
      void runtime.executeAction(action, { isExternal });
      if (knobVolumeRaw !== null) simulator.turnVolumeKnob(knobVolumeRaw);
      await jest.advanceTimersByTimeAsync(delayMs);
    }
    await jest.advanceTimersByTimeAsync(8_000);
    runtime.dispose();
    volumeWriteCount += monitor.volumeWriteCount;
    expect(monitor.violations).toEqual([]);
  });
  await fc.assert(property, { seed: SEED, numRuns: 60 });
  expect(volumeWriteCount).toBeGreaterThan(300);
});
