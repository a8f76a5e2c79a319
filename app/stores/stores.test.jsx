import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getControl,
  listHeadings,
  listLabels,
  queryControl,
  renderApp,
  tap,
  type,
} from '@/dev/testing/app';

const GIFTS = [
  { title: 'Kite', priceCents: 1299, store: 'Café 🧸' },
  { title: 'Yo-yo', priceCents: 500, store: 'Café 🧸' },
  { title: 'Mug', priceCents: 1000 },
  { title: 'Book', store: 'Target', status: 'wrapped' },
];
const PEOPLE = [{ name: 'Ana', gifts: GIFTS }];

test('the tab lists stores with open gifts, then gifts with no store', async () => {
  await renderApp({ people: PEOPLE });
  await tap('Stores');
  expect(listLabels(/to buy/)).toEqual([
    'Café 🧸, 2 to buy, $17.99',
    'No store yet, 1 to buy, $10.00',
  ]);
});

describe('a shopping list', () => {
  async function checkOffKite(date) {
    await renderApp({ people: PEOPLE, date });
    await tap('Stores', /^Café/, 'Kite');
  }

  test('one tap checks a gift off and updates the totals', async () => {
    await checkOffKite();
    expect(getControl('Kite')).toBeChecked();
    expect(screen.getByLabelText('Left to buy $5.00')).toBeVisible();
    expect(screen.getByLabelText('Bought today $12.99')).toBeVisible();
  });

  test('unchecking returns the gift to to do', async () => {
    await checkOffKite();
    await tap('Kite', 'Back', 'Progress');
    expect(getControl('Status of Kite: To do')).toBeVisible();
  });

  test('at midnight the purchase moves to On the way', async () => {
    await checkOffKite('2026-12-07T23:59');
    await advanceTime(60_000);
    expect(listHeadings()).toContain('On the way');
    expect(getControl('Status of Kite: Purchased')).toBeVisible();
  });

  test('select mode sets the status of several gifts', async () => {
    await checkOffKite();
    await tap('Select', 'Select all: Ana', 'Set status', 'Wrapped');
    expect(screen.getByText('All done here')).toBeVisible();
  });
});

describe('Manage stores', () => {
  async function openManageStores() {
    await renderApp({ people: PEOPLE });
    await tap('Stores', 'Manage stores');
  }

  async function addStore(name) {
    await tap('New store');
    await type('Store name', name);
    await tap('Add store');
  }

  test('a name that differs only in case is refused', async () => {
    await openManageStores();
    await addStore('CAFÉ 🧸');
    expect(screen.getByText('There is already a store called “Café 🧸”.')).toBeVisible();
  });

  test('a store can be renamed to another case of its own name', async () => {
    await openManageStores();
    await tap('Rename Café 🧸');
    await type('Store name', 'CAFÉ 🧸');
    await tap('Save');
    expect(getControl('Rename CAFÉ 🧸')).toBeVisible();
  });

  test('the deletion question gives the gift count', async () => {
    await openManageStores();
    await tap('Delete Café 🧸');
    expect(screen.getByText('2 gifts will be left with no store.')).toBeVisible();
  });

  test("a deleted store's gifts have no store", async () => {
    await openManageStores();
    await tap('Delete Café 🧸', 'Delete store', 'Back');
    expect(listLabels(/to buy/)).toEqual(['No store yet, 3 to buy, $27.99']);
  });

  test('a preset can be hidden but not deleted', async () => {
    await openManageStores();
    await tap('Show Amazon');
    expect(getControl('Show Amazon')).not.toBeChecked();
    expect(queryControl('Delete Amazon')).toBeNull();
  });

  test("adding a hidden preset's name offers to show it again", async () => {
    await openManageStores();
    await tap('Show Amazon');
    await addStore('amazon');
    await tap('Show store');
    expect(getControl('Show Amazon')).toBeChecked();
  });
});
