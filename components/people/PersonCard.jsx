/** A person with their gift count, spending and budget bar. */
import { StyleSheet, View } from 'react-native';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import { radii, spacing } from '@/constants/tokens';
import { useFormatCents } from '@/context/GiftDataContext';
import { usePalette } from '@/context/PaletteContext';
import { describeSpending } from '@/domain/budget';
import { formatCount, joinLabel } from '@/domain/format';
import Avatar from './Avatar';
import BudgetBar from './BudgetBar';

/** Returns the highest-priority state of a person's gifts, with a color if it is emphasized. */
function describeProgress(summary, formatCents) {
  if (summary.isOverBudget) {
    return { text: `${formatCents(-summary.remainingCents)} over budget`, color: 'danger' };
  }
  if (summary.isDone) return { text: 'All wrapped', color: 'primary', icon: 'checkmark-circle' };
  if (summary.toBuyCount > 0) return { text: `${summary.toBuyCount} to buy` };
  return summary.toWrapCount > 0 ? { text: `${summary.toWrapCount} to wrap` } : null;
}

export default function PersonCard({ summary, tone, ...touchableProps }) {
  const palette = usePalette();
  const formatCents = useFormatCents();
  const { recipient, gifts, budgetCents, spentCents, isOverBudget } = summary;
  const giftCount = gifts.length === 0 ? 'No gifts yet' : formatCount(gifts.length, 'gift');
  const progress = describeProgress(summary, formatCents);
  const spending = describeSpending(summary, formatCents);
  const spent = formatCents(spentCents);

  return (
    <Touchable
      label={joinLabel(recipient.name, giftCount, progress?.text, spending)}
      style={[styles.card, { backgroundColor: palette.tones[tone].fill }]}
      {...touchableProps}
    >
      <Avatar recipient={recipient} tone={tone} />
      <View style={styles.content}>
        <View style={styles.headline}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {recipient.name}
          </Text>
          <Text variant="detail" isNumeric style={styles.spending}>
            <Text variant="label" color={isOverBudget ? 'danger' : 'text'}>
              {spent}
            </Text>
            {spending.slice(spent.length)}
          </Text>
        </View>
        <Text variant="caption" color="secondary">
          {progress ? `${giftCount} · ` : giftCount}
          {progress && (
            <Text
              variant={progress.color ? 'captionStrong' : 'caption'}
              color={progress.color ?? 'secondary'}
            >
              {progress.icon && <Icon name={progress.icon} size={13} color={progress.color} />}
              {progress.icon ? `\u00A0${progress.text}` : progress.text}
            </Text>
          )}
        </Text>
        {budgetCents !== null && (
          <View style={styles.bar}>
            <BudgetBar figures={summary} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.row,
  },
  content: { flex: 1 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  spending: { flexShrink: 1 },
  bar: { marginTop: spacing.sm },
});
