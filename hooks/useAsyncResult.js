import { useCallback, useEffect, useState } from 'react';

/**
 * Runs `load`, which must be memoized, and returns `{ value, error, reload }`. Both `value` and
 * `error` are undefined until it first settles.
 */
export function useAsyncResult(load) {
  const [outcome, setOutcome] = useState({});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setOutcome({ value }),
      (error) => isCurrent && setOutcome({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, reloadCount]);

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);
  return { ...outcome, reload };
}
