/** A bottom sheet. Back and a tap outside call `onDismiss`, if given. */
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Text from '@/components/Text';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import { useBackHandler } from '@/hooks/useBackHandler';

const SCRIM_ANIMATION = { animationName: { from: { opacity: 0 } }, animationDuration: 200 };
const SHEET_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 120 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
};

export default function Sheet({ title, onDismiss, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  useBackHandler(onDismiss);
  return (
    <>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          isAnimated && SCRIM_ANIMATION,
          { backgroundColor: palette.scrim },
        ]}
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
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            isAnimated && SHEET_ANIMATION,
            { paddingBottom: insets.bottom, backgroundColor: palette.sheet },
          ]}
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
