/** Labeled amounts, `{ label, cents, color? }`, side by side. They wrap when space runs out. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/tokens';
import { useFormatCents } from '@/context/GiftDataContext';
import Text from './Text';

export default function Figures({ figures, columnCount = figures.length }) {
  const formatCents = useFormatCents();
  return (
    <View style={styles.figures}>
      {figures.map(({ label, cents, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${formatCents(cents)}`}
          style={[styles.figure, { minWidth: `${Math.floor(100 / columnCount)}%` }]}
        >
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="figure" color={color} isNumeric>
            {formatCents(cents)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginRight: -spacing.sm },
  figure: { paddingRight: spacing.sm },
});
