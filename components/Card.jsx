/** A summary card. */
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';

export default function Card({ tone = 'neutral', style, children }) {
  const { fill } = usePalette().tones[tone];
  return <View style={[styles.card, { backgroundColor: fill }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.card,
  },
});
