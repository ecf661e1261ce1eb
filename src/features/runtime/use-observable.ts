import isEqual from 'fast-deep-equal';
import { useState, useSyncExternalStore } from 'react';

import type { Observable } from '../../domain/observable';

/** Returns a function that maps each value to the previous one while the two are deeply equal. */
function createStabilizer<Value>(): (value: Value) => Value {
  let previous: { value: Value } | null = null;
  return (value) => {
    if (previous === null || !isEqual(previous.value, value)) previous = { value };
    return previous.value;
  };
}

/** Re-renders only when the result of `getValue`, which must be plain data, changes in content. */
export function useSubscribedValue<Value>(
  subscribe: Observable<unknown>['subscribe'],
  getValue: () => Value,
): Value {
  const [stabilizeValue] = useState(createStabilizer<Value>);
  return useSyncExternalStore(subscribe, () => stabilizeValue(getValue()));
}

export function useObservable<State>(observable: Observable<State>): State {
  return useSyncExternalStore(observable.subscribe, observable.getState);
}

export function useSelectedState<State, Value>(
  observable: Observable<State>,
  selectValue: (state: State) => Value,
): Value {
  return useSubscribedValue(observable.subscribe, () => selectValue(observable.getState()));
}
