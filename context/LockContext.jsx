/** Whether the app is locked, and the relock on resume. */
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { shouldRelock } from '@/domain/lockPolicy';
import { deleteAllData } from '@/workflows/lockSettings';
import { useGiftData, useServices } from './GiftDataContext';

const LockContext = createContext(null);

export function LockProvider({ children }) {
  const services = useServices();
  const { device } = services;
  const { lockEnabled } = useGiftData().settings;
  // "launch", "resume" or "manual" while locked, and otherwise null.
  const [lockReason, setLockReason] = useState(lockEnabled ? 'launch' : null);
  const [hasUnlocked, setHasUnlocked] = useState(!lockEnabled);
  const [isInBackground, setIsInBackground] = useState(false);
  const [resetCount, setResetCount] = useState(0);

  useEffect(() => {
    // Android rejects while it has no activity. The next resume applies the protection again.
    const applyProtection = () => device.screenPrivacy.setProtected(lockEnabled).catch(() => {});
    const readClocks = () => ({
      wallMs: device.clock.now().getTime(),
      monotonicMs: device.clock.getMonotonicMs(),
    });
    let backgroundedAt = null;

    applyProtection();
    return device.appState.subscribe((state) => {
      if (state === 'background' && lockEnabled) {
        backgroundedAt ??= readClocks();
        setIsInBackground(true);
      } else if (state === 'active') {
        if (backgroundedAt && shouldRelock(backgroundedAt, readClocks())) setLockReason('resume');
        backgroundedAt = null;
        setIsInBackground(false);
        applyProtection();
      }
    });
  }, [device, lockEnabled]);

  const value = useMemo(() => {
    function unlock() {
      setLockReason(null);
      setHasUnlocked(true);
    }
    return {
      lockReason,
      hasUnlocked,
      // Content is also covered in the background, so that no frame of it shows before a relock.
      isCovered: lockReason !== null || isInBackground,
      resetCount,
      unlock,
      lockNow: () => setLockReason('manual'),
      async resetApp() {
        await deleteAllData(services);
        setResetCount((count) => count + 1);
        unlock();
      },
    };
  }, [services, lockReason, hasUnlocked, isInBackground, resetCount]);

  return <LockContext value={value}>{children}</LockContext>;
}

export function useLock() {
  return useContext(LockContext);
}
