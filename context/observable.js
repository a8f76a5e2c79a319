/**
 * A value that components subscribe to. When a context value near the root changes, React searches
 * every mounted screen for consumers; a subscription reaches its components directly.
 */
import { useSyncExternalStore } from 'react';

export function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useObservedValue({ subscribe, getValue }) {
  return useSyncExternalStore(subscribe, getValue);
}
