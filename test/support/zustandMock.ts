import type * as Zustand from 'zustand/vanilla';

const zustand = jest.requireActual<typeof Zustand>('zustand/vanilla');
const resetFunctions: (() => void)[] = [];

/** Zustand's `createStore`, curried form included, which also registers the store for a reset. */
export function createStore<State>(initializer?: Zustand.StateCreator<State>): unknown {
  if (initializer === undefined) {
    return createStore;
  }
  const store = zustand.createStore(initializer);
  resetFunctions.push(() => store.setState(store.getInitialState(), true));
  return store;
}

/** Restores every store's initial state, so that module-level stores do not leak between tests. */
export function resetStores(): void {
  resetFunctions.forEach(resetStore => resetStore());
}
