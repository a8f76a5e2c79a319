/** The base of every control: a button by default, with a pressed and a disabled look. */
import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '@/constants/tokens';
import { BehindLockContext } from '@/context/LockContext';

export default function Touchable({ label, role = 'button', disabled, style, ...props }) {
  // A hardware keyboard can still focus and press a hidden control.
  const isBehindLock = useContext(BehindLockContext);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled || isBehindLock}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
