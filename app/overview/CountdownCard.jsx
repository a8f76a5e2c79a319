/** The shopping days until Christmas, under a string of lights. */
import { StyleSheet, View } from 'react-native';
import StringLights from '@/components/illustrations/StringLights';
import Text from '@/components/Text';
import { accents, radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import { countShoppingDays } from '@/domain/countdown';
import { useToday } from '@/hooks/useToday';

const { yellow, red, blue, mint, lavender } = accents;
const LIGHT_COLORS = [yellow, red, blue, mint, lavender, yellow, red];

export default function CountdownCard() {
  const palette = usePalette();
  const dayCount = countShoppingDays(useToday());
  const caption = `shopping ${dayCount === 1 ? 'day' : 'days'} until Christmas`;
  return (
    <View
      accessible
      role="heading"
      aria-label={dayCount === 0 ? 'Merry Christmas' : `${dayCount} ${caption}`}
      style={[styles.card, { backgroundColor: palette.countdown }]}
    >
      <StringLights colors={LIGHT_COLORS} />
      {dayCount === 0 ? (
        <Text variant="title" isCentered style={styles.greeting}>
          Merry Christmas
        </Text>
      ) : (
        <>
          <Text variant="countdown" isCentered>
            {dayCount}
          </Text>
          <Text variant="bodyStrong" isCentered style={styles.caption}>
            {caption}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    marginBottom: spacing.sm,
    paddingBottom: spacing.lg,
    borderRadius: radii.card,
  },
  greeting: { padding: spacing.lg },
  caption: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg },
});
