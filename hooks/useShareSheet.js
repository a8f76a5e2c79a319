import { useEffect, useRef } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { useLock } from '@/context/LockContext';

/**
 * Returns `shareFile(uri, mimeType)`. If the app was covered while the file was being prepared, it
 * waits for the unlock, because the system share sheet would open above the lock screen.
 */
export function useShareSheet() {
  const { sharing } = useDevice();
  const { isCovered } = useLock();
  const uncoveredRef = useRef(null);

  useEffect(() => {
    if (!isCovered) return undefined;
    let resolveUncovered;
    uncoveredRef.current = new Promise((resolve) => {
      resolveUncovered = resolve;
    });
    return resolveUncovered;
  }, [isCovered]);

  return async (uri, mimeType) => {
    await uncoveredRef.current;
    await sharing.shareFile(uri, mimeType);
  };
}
