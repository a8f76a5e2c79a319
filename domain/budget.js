/** Budget formulas. A gift with no price counts as 0. */
import { formatCount } from './format';

export function sumPrices(gifts) {
  return gifts.reduce((total, gift) => total + (gift.priceCents ?? 0), 0);
}

function isOverBudget(remainingCents) {
  return remainingCents !== null && remainingCents < 0;
}

/**
 * Calculates one recipient's figures. `budgetCents` is null when there is no budget, and then
 * `remainingCents` is null too.
 */
export function calculateBudget(budgetCents, gifts) {
  let spentCents = 0;
  let plannedCents = 0;
  for (const gift of gifts) {
    if (gift.status === 'todo') plannedCents += gift.priceCents ?? 0;
    else spentCents += gift.priceCents ?? 0;
  }
  const remainingCents = budgetCents === null ? null : budgetCents - spentCents - plannedCents;
  return { spentCents, plannedCents, remainingCents, isOverBudget: isOverBudget(remainingCents) };
}

/**
 * Adds up recipient summaries. Spent and planned count everyone; budget and remaining count only
 * recipients with a budget, and `unbudgetedCents` is the amount that this leaves out.
 */
export function calculateTotals(summaries) {
  const totals = {
    budgetCents: 0,
    spentCents: 0,
    plannedCents: 0,
    remainingCents: 0,
    unbudgetedCents: 0,
    unbudgetedSpenderCount: 0,
    hasEveryBudget: true,
  };
  for (const { budgetCents, spentCents, plannedCents, remainingCents } of summaries) {
    totals.spentCents += spentCents;
    totals.plannedCents += plannedCents;
    if (budgetCents === null) {
      totals.hasEveryBudget = false;
      totals.unbudgetedCents += spentCents + plannedCents;
      if (spentCents + plannedCents > 0) totals.unbudgetedSpenderCount += 1;
    } else {
      totals.budgetCents += budgetCents;
      totals.remainingCents += remainingCents;
    }
  }
  return { ...totals, isOverBudget: isOverBudget(totals.remainingCents) };
}

/** Returns "$45.00 / $50.00", or "$45.00 spent" when `budgetCents` is null. */
export function describeSpending({ spentCents, budgetCents }, formatCents) {
  const spent = formatCents(spentCents);
  return budgetCents === null ? `${spent} spent` : `${spent} / ${formatCents(budgetCents)}`;
}

/** Describes the spending of several recipients. The budget shows only if each has one. */
export function describeTotalSpending(summaries, formatCents) {
  const { spentCents, budgetCents, hasEveryBudget } = calculateTotals(summaries);
  return describeSpending(
    { spentCents, budgetCents: hasEveryBudget ? budgetCents : null },
    formatCents,
  );
}

/** Returns the sentence that explains why remaining differs from budget − spent − planned. */
export function describeUnbudgeted({ unbudgetedCents, unbudgetedSpenderCount }, formatCents) {
  if (unbudgetedCents === 0) return null;
  const people = formatCount(unbudgetedSpenderCount, 'person');
  return `Remaining leaves out ${formatCents(unbudgetedCents)} for ${people} with no budget`;
}
