import { screen } from '@testing-library/react-native';
import { getControl, queryControl, renderApp, tap, type } from '@/dev/testing/app';

const DAY_MS = 24 * 60 * 60 * 1000;
const START_LABEL = 'Start Christmas 2027';
const GIFTS = [
  { title: 'Scarf', priceCents: 4500, status: 'wrapped' },
  { title: 'Book', status: 'shipping' },
  { title: 'Mug' },
];

/** The app, first launched on 25 December 2026, `dayCount` days later. */
function renderLater(dayCount) {
  return renderApp({
    date: '2026-12-25T12:00',
    people: [{ name: 'Ana', budgetCents: 5000, gifts: GIFTS }],
    prepare({ state }) {
      state.clockOffsetMs += dayCount * DAY_MS;
    },
  });
}

async function startNextSeason() {
  await renderLater(1);
  await tap(START_LABEL, START_LABEL);
}

test('no new season is offered on 25 December', async () => {
  await renderLater(0);
  expect(queryControl(START_LABEL)).toBeNull();
});

test.each(['People', 'Overview', 'Settings'])(
  'from 26 December, %s offers the new season',
  async (screenLabel) => {
    await renderLater(1);
    await tap(screenLabel);
    expect(getControl(START_LABEL)).toBeVisible();
  },
);

test('nothing rolls over by itself', async () => {
  await renderLater(30);
  expect(getControl(/^Ana, 3 gifts.*\$45\.00 \/ \$50\.00$/)).toBeVisible();
});

test('the unwrapped gifts are offered, with the to-do ones checked', async () => {
  await renderLater(1);
  await tap(START_LABEL);
  const checkboxes = screen
    .getAllByRole('checkbox')
    .map(({ props }) => [props.accessibilityLabel, props.accessibilityState.checked]);
  expect(checkboxes).toEqual([
    ['Mug, Ana · To do', true],
    ['Book, Ana · Shipping', false],
  ]);
});

test('Select all carries over every unwrapped gift', async () => {
  await renderLater(1);
  await tap(START_LABEL, 'Select all: Carry over', START_LABEL);
  expect(getControl(/^Ana, 2 gifts/)).toBeVisible();
});

test('Undo returns to the previous season', async () => {
  await startNextSeason();
  await tap('Undo');
  expect(getControl(/^Ana, 3 gifts.*\$45\.00 \/ \$50\.00$/)).toBeVisible();
});

test('the new season shows 0 of 70 while the past one shows 45 of 50', async () => {
  await startNextSeason();
  await tap(/^Ana,/, 'Edit person');
  await type('Budget', '70');
  await tap('Save', 'Back');
  expect(getControl('Ana, 1 gift, 1 to buy, $0.00 / $70.00')).toBeVisible();
  await tap('Settings', 'Christmas 2026');
  expect(screen.getByText('$45.00 / $50.00')).toBeVisible();
});

test('Give again adds a to-do copy to the current list', async () => {
  await startNextSeason();
  await tap(/^Ana,/, 'Christmas 2026 · 2 gifts · $45.00', 'Give again: Scarf');
  expect(getControl('Status of Scarf: To do')).toBeVisible();
});

test('Gift edit notes a title that the person got in an earlier season', async () => {
  await startNextSeason();
  await tap(/^Ana,/, 'Add gift');
  await type('Gift for Ana', 'scarf ');
  expect(screen.getByText('Ana got this for Christmas 2026.')).toBeVisible();
});

test("deleting a person counts their past seasons' gifts", async () => {
  await startNextSeason();
  await tap(/^Ana,/, 'Edit person', 'Delete person');
  expect(screen.getByText(/their 3 gifts, including 2 from past Christmases/)).toBeVisible();
});
