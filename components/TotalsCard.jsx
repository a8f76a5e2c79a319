/** The four totals of a season, with captions for what they leave out. */
import { useFormatCents } from '@/context/GiftDataContext';
import { calculateTotals, describeUnbudgeted } from '@/domain/budget';
import { formatCount } from '@/domain/format';
import Card from './Card';
import Figures from './Figures';
import BudgetBar from './people/BudgetBar';
import Text from './Text';

export default function TotalsCard({ summaries }) {
  const formatCents = useFormatCents();
  const totals = calculateTotals(summaries);
  const { isOverBudget } = totals;
  const unpricedCount = summaries
    .flatMap(({ gifts }) => gifts)
    .filter((gift) => gift.priceCents === null).length;
  const captions = [
    describeUnbudgeted(totals, formatCents),
    unpricedCount > 0 &&
      `${formatCount(unpricedCount, 'gift')} ${unpricedCount === 1 ? 'has' : 'have'} no price yet`,
  ].filter(Boolean);
  // Like Remaining, the bar covers only the people who have a budget.
  const budgetedTotals = calculateTotals(
    summaries.filter(({ budgetCents }) => budgetCents !== null),
  );

  return (
    <Card>
      <Figures
        columnCount={2}
        figures={[
          { label: 'Budget', cents: totals.budgetCents },
          { label: 'Spent', cents: totals.spentCents },
          { label: 'Planned', cents: totals.plannedCents },
          {
            label: 'Remaining',
            cents: totals.remainingCents,
            color: isOverBudget ? 'danger' : 'primary',
          },
        ]}
      />
      <BudgetBar figures={budgetedTotals} isAnimated />
      {isOverBudget && (
        <Text variant="captionStrong" color="danger">
          {formatCents(-totals.remainingCents)} over budget in total
        </Text>
      )}
      {captions.length > 0 && (
        <Text variant="caption" color="secondary">
          {captions.join('. ')}.
        </Text>
      )}
    </Card>
  );
}
