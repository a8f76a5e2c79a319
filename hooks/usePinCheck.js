import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { getRemainingWaitMs } from '@/domain/lockPolicy';
import { readAttempts, readPinLength, verifyPin } from '@/workflows/pin';
import { useAsyncResult } from './useAsyncResult';

const WAIT_REFRESH_MS = 1000;

/**
 * The state of PIN entry: `{ pinLength, waitMs, error }`. `pinLength` is undefined while loading
 * and null if no hash is stored. A secure-store failure sets `error`, and is never read as "no PIN".
 */
export function usePinCheck() {
  const device = useDevice();
  const [checkError, setCheckError] = useState();
  const loadState = useCallback(async () => {
    const pinLength = await readPinLength(device);
    const attempts = await readAttempts(device);
    return { pinLength, waitMs: getRemainingWaitMs(attempts, device.clock.now().getTime()) };
  }, [device]);
  const { value: state, error: loadError, reload } = useAsyncResult(loadState);

  useEffect(() => {
    if (!state?.waitMs) return undefined;
    const timeout = setTimeout(reload, Math.min(state.waitMs, WAIT_REFRESH_MS));
    return () => clearTimeout(timeout);
  }, [state, reload]);

  return {
    ...state,
    error: checkError ?? loadError,

    retry() {
      setCheckError(undefined);
      reload();
    },

    /** Resolves to true if `pin` is correct. */
    async checkPin(pin) {
      try {
        const isCorrect = await verifyPin(device, pin);
        if (!isCorrect) reload();
        return isCorrect;
      } catch (error) {
        setCheckError(error);
        return false;
      }
    },
  };
}
