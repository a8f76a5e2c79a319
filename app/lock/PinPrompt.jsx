/** The line above the keypad and the dots. An `errorMessage` replaces the `instruction`. */
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Text from '@/components/Text';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';

export default function PinPrompt({
  instruction,
  errorMessage,
  isAnnounced = true,
  enteredCount,
  dotCount,
}) {
  const color = usePalette()[errorMessage ? 'lockDanger' : 'text'];

  useEffect(() => {
    if (errorMessage && isAnnounced) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage, isAnnounced]);

  return (
    <View style={styles.prompt}>
      <Text variant={errorMessage ? 'bodyStrong' : 'body'} color={color} isCentered>
        {errorMessage || instruction}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${enteredCount} of ${dotCount} digits entered`}
        style={styles.dots}
      >
        {Array.from({ length: dotCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { borderColor: color },
              index < enteredCount && { backgroundColor: color },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.sm, marginTop: -spacing.sm },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    height: 32,
  },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: radii.pill },
});
