/**
 * Puts the lock screen over `children`. They are not rendered before the first unlock, and after
 * that they stay mounted but hidden, so that drafts survive a relock.
 */
import { Fragment, useEffect } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { BehindLockContext, useLock } from '@/context/LockContext';
import LockLayout from './LockLayout';
import LockScreen from './LockScreen';
import ResetProgress from './ResetProgress';

// iOS presents the share sheet and the print preview above the app's views, and neither can be
// dismissed from JavaScript. Only a view that is attached to the window covers them.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

export default function LockGate({ children }) {
  const { lockReason, hasUnlocked, isCovered, isResetting } = useLock();

  useEffect(() => {
    if (lockReason) Keyboard.dismiss();
  }, [lockReason]);

  if (isResetting) return <ResetProgress />;
  if (!hasUnlocked) return <LockScreen />;
  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.hidden]}
      >
        <BehindLockContext value={isCovered}>{children}</BehindLockContext>
      </View>
      {isCovered && (
        <Overlay>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            {lockReason ? <LockScreen /> : <LockLayout title="Garland" />}
          </View>
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
