import { useCallback } from 'react';

import type { Input } from '../../domain/inputs';
import type { Preferences } from '../../domain/preferences';
import type { Receiver } from '../../domain/receiver';
import type { VolumeLimit } from '../../domain/volume';
import { getVolumeUnit, type VolumeUnit } from '../../domain/volume-format';
import { getZoneLimit } from '../../domain/volume-limits';
import type { ZoneId } from '../../domain/zones';
import { type AppStore, subscribeToStore } from '../../storage/app-store';
import { getPreferences } from '../../storage/preferences';
import { useRuntime, useSession } from './runtime-context';
import { useObservable, useSubscribedValue } from './use-observable';

export function useStored<Value>(selectValue: (store: AppStore) => Value): Value {
  const { store } = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToStore(store, listener),
    [store],
  );
  return useSubscribedValue(subscribe, () => selectValue(store));
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStored((store) => getPreferences(store)[key]);
}

/** Select only the fields that are shown: `lastKnownState` changes after every volume change. */
export function useReceiver<Value>(selectValue: (receiver: Receiver) => Value): Value {
  const { record } = useSession();
  return useStored(() => selectValue(record.getReceiver()));
}

/** Includes hidden inputs, whose names a scene or the current state may still need. */
export function useInputs(): Input[] {
  const { record } = useSession();
  return useStored(() => record.listInputs());
}

export function useIsNightModeActive(): boolean {
  return useObservable(useRuntime().nightModeClock.isActive);
}

export function useVolumeLimit(zone: ZoneId): VolumeLimit {
  const isNightModeActive = useIsNightModeActive();
  return useReceiver((receiver) => getZoneLimit(receiver, zone, isNightModeActive));
}

export function useVolumeUnit(): VolumeUnit {
  const hasDbScale = useReceiver((receiver) => receiver.capabilities.hasDbScale);
  return getVolumeUnit(hasDbScale, usePreference('volumeUnit'));
}
