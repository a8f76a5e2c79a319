/** The gift count per status, as a bar. Each count leads to its section of Progress. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Card from '@/components/Card';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { STATUS_DETAILS } from '@/constants/statuses';
import { accents, radii, spacing } from '@/constants/tokens';
import { usePalette } from '@/context/PaletteContext';
import { buildStatusSections } from '@/domain/gifts';
import { formatCount } from '@/domain/format';

export default function StatusCard({ gifts, summaries }) {
  const navigation = useNavigation();
  const palette = usePalette();
  const doneCount = summaries.filter((summary) => summary.isDone).length;
  const counts = buildStatusSections(gifts).map((section) => ({
    status: section.status,
    label: STATUS_DETAILS[section.status].label,
    color: accents[STATUS_DETAILS[section.status].tone],
    count: section.gifts.length,
  }));

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="section">
          {formatCount(gifts.length, 'gift')}
        </Text>
        <Text variant="caption" color="secondary">
          {doneCount} of {formatCount(summaries.length, 'person')} done
        </Text>
      </View>
      <View
        aria-hidden
        style={[styles.bar, gifts.length === 0 && { backgroundColor: palette.track }]}
      >
        {counts
          .filter(({ count }) => count > 0)
          .map(({ status, count, color }) => (
            <View key={status} style={{ flex: count, backgroundColor: color }} />
          ))}
      </View>
      <View style={styles.legend}>
        {counts.map(({ status, label, color, count }) => (
          <Touchable
            key={status}
            label={`${label}: ${formatCount(count, 'gift')}`}
            onPress={() => navigation.navigate('Progress', { status })}
            style={styles.legendItem}
          >
            <View style={styles.count}>
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text variant="bodyStrong" isNumeric>
                {count}
              </Text>
            </View>
            <Text variant="legend" color="secondary">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bar: { flexDirection: 'row', gap: 2, height: 16, overflow: 'hidden', borderRadius: radii.pill },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginHorizontal: -spacing.lg,
  },
  legendItem: { flexGrow: 1, alignItems: 'center' },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 12, height: 12, borderRadius: radii.pill },
});
