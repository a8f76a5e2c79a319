/** Spent and planned against a budget. It is red when `remainingCents` is negative. */
import ProgressBar from '@/components/ProgressBar';

export default function BudgetBar({ figures, isAnimated }) {
  return (
    <ProgressBar
      value={figures.spentCents}
      pendingValue={figures.plannedCents}
      max={figures.budgetCents}
      color={figures.remainingCents < 0 ? 'danger' : 'primary'}
      isAnimated={isAnimated}
    />
  );
}
