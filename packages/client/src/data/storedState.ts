/** A stored value that screens can follow: written to disk first, then shown. */
import { createStore, useStore } from 'zustand';

import type { StoredValue } from './keyValue';

export interface StoredState<Value> {
  get: () => Value;
  /** Throws, changing nothing, when the disk refuses the value. */
  set: (value: Value) => void;
  subscribe: (listener: (value: Value, last: Value) => void) => () => void;
  useValue: () => Value;
}

export function storedState<Value>(
  stored: StoredValue<Value>,
  fallback: Value
): StoredState<Value> {
  const store = createStore<Value>(() => stored.read() ?? fallback);
  return {
    get: store.getState,
    set(value) {
      stored.write(value);
      store.setState(value, true);
    },
    subscribe: store.subscribe,
    useValue: function useValue() {
      return useStore(store);
    }
  };
}
