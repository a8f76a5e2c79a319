/** Whether the app is locked, and the relock on resume. */
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { shouldRelock } from '@/domain/lockPolicy';
import { useDevice } from './DeviceContext';
import { useSetting } from './GiftDataContext';

const LockContext = createContext(null);

/** True for the views that are hidden behind the lock screen. */
export const BehindLockContext = createContext(false);

export function LockProvider({ children }) {
  const device = useDevice();
  const lockEnabled = useSetting('lockEnabled');
  // "launch", "resume" or "manual" while locked, and otherwise null.
  const [lockReason, setLockReason] = useState(lockEnabled ? 'launch' : null);
  const [hasUnlocked, setHasUnlocked] = useState(!lockEnabled);
  const [isInBackground, setIsInBackground] = useState(false);
  const [isResetting, setIsResetting] = useState(false);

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

  const [actions] = useState(() => ({
    unlock() {
      setLockReason(null);
      setHasUnlocked(true);
    },
    lockNow: () => setLockReason('manual'),
    startReset: () => setIsResetting(true),
    endReset: () => setIsResetting(false),
  }));

  // Content is also covered in the background, so that no frame of it shows before a relock.
  const isCovered = lockReason !== null || isInBackground;
  const value = useMemo(
    () => ({ lockReason, hasUnlocked, isCovered, isResetting, ...actions }),
    [lockReason, hasUnlocked, isCovered, isResetting, actions],
  );

  return <LockContext value={value}>{children}</LockContext>;
}

export function useLock() {
  return useContext(LockContext);
}
