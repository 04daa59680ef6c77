export const createSignal = () => {
  const listeners = new Set();
  return {
    emit: (...values) => [...listeners].forEach((listener) => listener(...values)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
};

/** An observable object, in the shape that React's `useSyncExternalStore` takes. */
export const createStore = (initial) => {
  const { emit, subscribe } = createSignal();
  let state = initial;
  return {
    subscribe,
    get: () => state,
    set: (patch) => {
      state = { ...state, ...patch };
      emit(state);
    },
  };
};
