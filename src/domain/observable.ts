export type Unsubscribe = () => void;

/** The contract of React's `useSyncExternalStore`: `getState` is stable between notifications. */
export interface Observable<State> {
  getState: () => State;
  subscribe: (listener: () => void) => Unsubscribe;
}

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(event: Event): void {
    this.listeners.forEach((listener) => listener(event));
  }
}

export class ObservableValue<State> implements Observable<State> {
  private readonly emitter = new Emitter();
  readonly subscribe = this.emitter.subscribe;

  constructor(private state: State) {}

  readonly getState = (): State => this.state;

  setState(state: State): void {
    if (Object.is(state, this.state)) return;
    this.state = state;
    this.emitter.emit();
  }
}

/** Resolves with the first state that satisfies `predicate`, or with null after `timeoutMs`. */
export function waitForState<State>(
  observable: Observable<State>,
  predicate: (state: State) => boolean,
  timeoutMs: number,
): Promise<State | null> {
  if (predicate(observable.getState())) return Promise.resolve(observable.getState());
  return new Promise((resolve) => {
    const finishWait = (state: State | null): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve(state);
    };
    const timer = setTimeout(() => finishWait(null), timeoutMs);
    const unsubscribe = observable.subscribe(() => {
      if (predicate(observable.getState())) finishWait(observable.getState());
    });
  });
}
