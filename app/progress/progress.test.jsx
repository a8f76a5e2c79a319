import { screen } from '@testing-library/react-native';
import {
  fillStorage,
  getControl,
  listLabels,
  longPress,
  pressBack,
  queryControl,
  renderApp,
  tap,
  testOnAndroid,
} from '@/dev/testing/app';

const PEOPLE = [
  {
    name: 'Ana',
    gifts: [
      { title: 'Mug', priceCents: 1000, store: 'Etsy' },
      { title: 'Kite', priceCents: 500 },
    ],
  },
  { name: 'Ben', gifts: [{ title: 'Book', status: 'wrapped' }] },
];

async function openProgress() {
  const app = await renderApp({ people: PEOPLE });
  await tap('Progress');
  return app;
}

function listGifts() {
  return listLabels(/^(Mug|Kite|Book),/).sort();
}

test('with no gifts it says what to do', async () => {
  await renderApp();
  await tap('Progress');
  expect(screen.getByText('No gifts to track yet')).toBeVisible();
});

test('a section shows its count and total', async () => {
  await openProgress();
  expect(screen.getByText('2 gifts · $15.00')).toBeVisible();
});

test('a long press starts select mode with that gift', async () => {
  await openProgress();
  await longPress(/^Mug,/);
  expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([getControl(/^Mug,/)]);
});

test('the bulk actions are disabled while nothing is selected', async () => {
  await openProgress();
  await tap('Select');
  expect(getControl('Delete')).toBeDisabled();
});

describe.each([
  [
    'Set store',
    ['Set store', 'Target'],
    ['Book, Ben', 'Kite, $5.00 · Ana · Target', 'Mug, $10.00 · Ana · Target'],
  ],
  [
    'Move to',
    ['Move to…', 'Move to Ben'],
    ['Book, Ben', 'Kite, $5.00 · Ben', 'Mug, $10.00 · Ben · Etsy'],
  ],
  ['Delete', ['Delete'], ['Book, Ben']],
])('%s', (description, steps, expectedGifts) => {
  test('changes the selected gifts and ends select mode', async () => {
    await openProgress();
    await tap('Select', 'Select all: To do', ...steps);
    expect(listGifts()).toEqual(expectedGifts);
  });

  test('can be undone', async () => {
    await openProgress();
    const giftsBefore = listGifts();
    await tap('Select', 'Select all: To do', ...steps, 'Undo');
    expect(listGifts()).toEqual(giftsBefore);
  });
});

test('cancelling the sheet keeps the selection', async () => {
  await openProgress();
  await tap('Select', 'Select all: To do', 'Set status', 'Cancel');
  expect(screen.getByText('2 selected')).toBeVisible();
});

test('a failed bulk change keeps the selection', async () => {
  fillStorage(await openProgress());
  await tap('Select', 'Select all: To do', 'Set status', 'Wrapped', 'OK');
  expect(screen.getByText('2 selected')).toBeVisible();
});

testOnAndroid('Back ends select mode before it leaves the screen', async () => {
  await renderApp({ people: PEOPLE });
  await tap(/^Ana,/, 'Select');
  await pressBack();
  expect([queryControl('Stop selecting'), queryControl('Add gift')].map(Boolean)).toEqual([
    false,
    true,
  ]);
});
