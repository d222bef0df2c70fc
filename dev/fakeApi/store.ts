/** Creates the initial value of one piece of state, and identifies that piece. */
export type Store<State> = (read: ReadStore) => State;

/** Returns one fake API's mutable state for `store`, creating it on first use. */
export type ReadStore = <State>(store: Store<State>) => State;

export function defineStore<State>(createInitialState: Store<State>): Store<State> {
  return createInitialState;
}

export function createStoreReader(): ReadStore {
  const states = new Map<Store<unknown>, unknown>();
  const read: ReadStore = <State>(store: Store<State>) => {
    if (!states.has(store)) states.set(store, store(read));
    return states.get(store) as State;
  };
  return read;
}

let lastId = 0;

export function createId(prefix: string): string {
  lastId += 1;
  return `${prefix}-${lastId}`;
}

/** An RFC 3339 timestamp. A negative `minutes` is in the future. */
export function getTimestampMinutesAgo(minutes = 0): string {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}
