/** A recipient's past seasons, each collapsed to one line until it is opened. */
import { StyleSheet, View } from 'react-native';
import PastGiftRow from '@/components/gifts/PastGiftRow';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { spacing } from '@/constants/tokens';
import { useFormatCents, useGiftData } from '@/context/GiftDataContext';
import { calculateBudget } from '@/domain/budget';
import { listRecipientHistory } from '@/domain/seasons';
import { formatCount, joinParts } from '@/domain/format';
import { useToggleSet } from '@/hooks/useToggleSet';

export default function RecipientHistory({ recipientId }) {
  const data = useGiftData();
  const formatCents = useFormatCents();
  const [openYears, toggleYears] = useToggleSet();

  return listRecipientHistory(data, recipientId).map(({ year, gifts }) => {
    const isOpen = openYears.has(year);
    const { spentCents } = calculateBudget(null, gifts);
    const label = joinParts(
      `Christmas ${year}`,
      formatCount(gifts.length, 'gift'),
      formatCents(spentCents),
    );
    return (
      <View key={year}>
        <Touchable
          label={label}
          aria-expanded={isOpen}
          onPress={() => toggleYears([year])}
          style={styles.header}
        >
          <Text variant="detail" color="secondary" style={styles.label}>
            {label}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
        </Touchable>
        {isOpen && gifts.map((gift) => <PastGiftRow key={gift.id} gift={gift} />)}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1 },
});
