import { calculateBudget, calculateTotals, describeTotalSpending } from './budget';

const formatCents = (cents) => String(cents / 100);

function summarize(budgetCents, gifts) {
  return { budgetCents, ...calculateBudget(budgetCents, gifts) };
}

test.each(['purchased', 'shipping', 'received', 'wrapped'])(
  'a %s gift counts as spent',
  (status) => {
    expect(calculateBudget(5000, [{ status, priceCents: 2000 }])).toEqual({
      spentCents: 2000,
      plannedCents: 0,
      remainingCents: 3000,
      isOverBudget: false,
    });
  },
);

test('a gift with no price counts as 0', () => {
  expect(calculateBudget(100, [{ status: 'todo', priceCents: null }]).remainingCents).toBe(100);
});

test('a budget of 0 can be exceeded', () => {
  expect(calculateBudget(0, [{ status: 'todo', priceCents: 1 }]).isOverBudget).toBe(true);
});

test('without a budget there is no remaining amount', () => {
  expect(calculateBudget(null, [{ status: 'todo', priceCents: 1 }])).toMatchObject({
    remainingCents: null,
    isOverBudget: false,
  });
});

describe('several recipients', () => {
  const budgeted = summarize(5000, [{ status: 'wrapped', priceCents: 2500 }]);
  const unbudgeted = summarize(null, [{ status: 'wrapped', priceCents: 8000 }]);

  test('spent counts everyone, and remaining only those with a budget', () => {
    expect(calculateTotals([budgeted, unbudgeted])).toMatchObject({
      spentCents: 10500,
      remainingCents: 2500,
      unbudgetedCents: 8000,
    });
  });

  test('the budget shows when every member has one', () => {
    expect(describeTotalSpending([budgeted, budgeted], formatCents)).toBe('50 / 100');
  });

  test('only spent shows when a member has no budget', () => {
    expect(describeTotalSpending([budgeted, unbudgeted], formatCents)).toBe('105 spent');
  });
});
