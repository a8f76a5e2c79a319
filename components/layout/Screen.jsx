/** The frame of every screen: safe areas, keyboard avoidance, header, footer and snackbar. */
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import Snackbar from './Snackbar';

export default function Screen({ header, footer, floatingButton, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  // Android is edge-to-edge and does not resize for the keyboard. On iOS, ScrollBody insets itself,
  // so only a footer needs the padding.
  const avoidsKeyboard = !isTab && (Platform.OS === 'android' || Boolean(footer));
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {header}
        <View style={styles.fill}>
          {children}
          <View style={styles.floating}>
            {floatingButton}
            <Snackbar />
          </View>
        </View>
        {footer && <View style={[styles.footer, { borderColor: palette.border }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floating: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
