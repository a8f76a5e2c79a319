/** Spent and planned against a budget. It is red when over budget. */
import ProgressBar from '@/components/ProgressBar';

export default function BudgetBar({ figures, isAnimated }) {
  return (
    <ProgressBar
      value={figures.spentCents}
      pendingValue={figures.plannedCents}
      max={figures.budgetCents}
      color={figures.isOverBudget ? 'danger' : 'primary'}
      isAnimated={isAnimated}
    />
  );
}
