/** The state of a fake, in the form that `useSyncExternalStore` reads. */
export interface FakeState<State> {
  getState: () => State;
  updateState: (update: Partial<State>) => void;
  addListener: (listener: () => void) => () => void;
}

export function createFakeState<State>(initialState: State): FakeState<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    updateState(update) {
      state = { ...state, ...update };
      listeners.forEach((listener) => listener());
    },
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
