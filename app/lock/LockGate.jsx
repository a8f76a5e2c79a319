/**
 * Puts the lock screen over `children`. They are not rendered before the first unlock, and after
 * that they stay mounted but hidden, so that drafts survive a relock.
 */
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useLock } from '@/context/LockContext';
import LockLayout from './LockLayout';
import LockScreen from './LockScreen';

export default function LockGate({ children }) {
  const { lockReason, hasUnlocked, isCovered, resetCount } = useLock();

  useEffect(() => {
    if (lockReason) Keyboard.dismiss();
  }, [lockReason]);

  return (
    <>
      {hasUnlocked && (
        <View
          key={resetCount}
          aria-hidden={isCovered}
          collapsable={false}
          style={[styles.content, isCovered && styles.hidden]}
        >
          {children}
        </View>
      )}
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          {lockReason ? <LockScreen /> : <LockLayout title="Garland" />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
