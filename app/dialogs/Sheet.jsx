/** A bottom sheet, within reach of a thumb. Back and a tap outside call `onDismiss`, if given. */
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '@/components/Text';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import { useBackHandler } from '@/hooks/useBackHandler';

const SCRIM_ANIMATION = FadeIn.duration(150);
const SHEET_ANIMATION = FadeInDown.duration(200);

export default function Sheet({ title, onDismiss, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useBackHandler(onDismiss);
  return (
    <>
      <Animated.View
        entering={SCRIM_ANIMATION}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={[styles.outside, { minHeight: insets.top + spacing.sm }]}
        />
        <Animated.View
          entering={SHEET_ANIMATION}
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { paddingBottom: insets.bottom, backgroundColor: palette.sheet }]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" variant="section">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  outside: { flexGrow: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
});
