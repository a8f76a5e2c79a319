import { screen } from '@testing-library/react-native';
import { advanceTime, getControl, leaveApp, listHeadings, renderApp, tap } from '@/dev/testing/app';

const DAY_MS = 24 * 60 * 60 * 1000;

async function openOverview(options) {
  const app = await renderApp(options);
  await tap('Overview');
  return app;
}

function createSpender(name, budgetCents, priceCents) {
  return { name, budgetCents, gifts: [{ title: 'Gift', status: 'wrapped', priceCents }] };
}

test('Remaining covers only people with a budget, and a caption says so', async () => {
  await openOverview({
    people: [createSpender('Ana', 5000, 2500), createSpender('Ben', null, 8000)],
  });
  expect(screen.getByLabelText('Spent $105.00')).toBeVisible();
  expect(screen.getByLabelText('Remaining $25.00')).toBeVisible();
  expect(
    screen.getByText('Remaining leaves out $80.00 for 1 person with no budget.'),
  ).toBeVisible();
});

test('a caption counts the gifts with no price', async () => {
  await openOverview({ people: [createSpender('Ana', 5000, null)] });
  expect(screen.getByText('1 gift has no price yet.')).toBeVisible();
});

test('a person with no gifts is not done', async () => {
  await openOverview({ people: [createSpender('Ana', null, 100), { name: 'Ben' }] });
  expect(screen.getByText('1 of 2 people done')).toBeVisible();
});

test('a person over budget leads to their list', async () => {
  await openOverview({ people: [createSpender('Ana', 1000, 1500)] });
  await tap('Ana, $5.00 over budget');
  expect(listHeadings()).toEqual(['Ana', '1 gift']);
});

test('a status count leads to Progress', async () => {
  await openOverview({ people: [createSpender('Ana', null, 100)] });
  await tap('Wrapped: 1 gift');
  expect(getControl('Progress')).toBeSelected();
});

test('the countdown changes at midnight while the app is open', async () => {
  await openOverview({ date: '2026-12-24T23:59' });
  expect(screen.getByLabelText('1 shopping day until Christmas')).toBeVisible();
  await advanceTime(60_000);
  expect(screen.getByText('Merry Christmas')).toBeVisible();
});

test('the countdown catches up on resume', async () => {
  const app = await openOverview({ date: '2026-12-20T12:00' });
  app.state.clockOffsetMs += 2 * DAY_MS;
  await leaveApp(app, 0);
  expect(screen.getByLabelText('3 shopping days until Christmas')).toBeVisible();
});
