import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useMemo, useState } from 'react';
import { useDevice } from '@/context/DeviceContext';

/** Returns the start of the current local day. It changes at midnight and on resume. */
export function useToday() {
  const { clock, appState } = useDevice();
  const [todayMs, setTodayMs] = useState(() => startOfDay(clock.now()).getTime());

  useEffect(() => {
    let timeout;
    function scheduleRefresh() {
      const now = clock.now();
      clearTimeout(timeout);
      timeout = setTimeout(refreshToday, startOfDay(addDays(now, 1)) - now);
    }
    function refreshToday() {
      setTodayMs(startOfDay(clock.now()).getTime());
      scheduleRefresh();
    }

    scheduleRefresh();
    const unsubscribe = appState.subscribe((state) => {
      if (state === 'active') refreshToday();
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [clock, appState]);

  return useMemo(() => new Date(todayMs), [todayMs]);
}
