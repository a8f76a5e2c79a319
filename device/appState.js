/** The app's foreground state and the clocks. */
import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener` with "active", "inactive" or "background". Returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

export const clock = {
  now: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
