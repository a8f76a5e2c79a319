import { useEffect, useRef, useState } from 'react';

/**
 * Returns `runExclusively(action)`, which ignores calls from the start of an async `action` until
 * its outcome has rendered. This makes a double tap count once.
 */
export function useExclusiveAction() {
  const isRunningRef = useRef(false);
  const [finishedCount, setFinishedCount] = useState(0);

  useEffect(() => {
    isRunningRef.current = false;
  }, [finishedCount]);

  return async function runExclusively(action) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action();
    } finally {
      setFinishedCount((count) => count + 1);
    }
  };
}
