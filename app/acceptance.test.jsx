/** The twelve acceptance checks of the product specification, in its order. */
import { screen } from '@testing-library/react-native';
import { palettes } from '@/constants/tokens';
import { TEST_PIN } from '@/dev/sampleData';
import {
  advanceTime,
  dispatch,
  getControl,
  getPickedLabel,
  leaveApp,
  listLabels,
  listOutputs,
  pick,
  renderApp,
  tap,
  type,
} from '@/dev/testing/app';
import { createJpegBytes } from '@/dev/testing/services';
import { enableLock } from '@/workflows/lockSettings';

describe('first launch', () => {
  test('People shows the empty message and both add buttons', async () => {
    await renderApp();
    expect(screen.getByText("Add the first person you're shopping for")).toBeVisible();
    expect(getControl('Add person')).toBeVisible();
    expect(getControl('Import from contacts')).toBeVisible();
  });

  test('Overview shows zeros and the countdown', async () => {
    await renderApp();
    await tap('Overview');
    for (const total of ['Budget', 'Spent', 'Planned', 'Remaining']) {
      expect(screen.getByLabelText(`${total} $0.00`)).toBeVisible();
    }
    expect(screen.getByLabelText('18 shopping days until Christmas')).toBeVisible();
  });
});

test('a pasted note adds one to-do gift per line, with its price', async () => {
  await renderApp({ people: [{ name: 'Ana' }] });
  await tap(/^Ana,/, 'Add from note');
  await type('Note', '- Scarf $25\n\nBook\n• Mug 12.50');
  await tap('Add 3 gifts');
  expect(listLabels(/No store$/)).toEqual([
    'Scarf, $25.00 · No store',
    'Book, No store',
    'Mug, $12.50 · No store',
  ]);
  expect(listLabels(/^Status of .*: To do$/)).toHaveLength(3);
});

describe('budget', () => {
  const gifts = [
    { title: 'Scarf', priceCents: 2500, status: 'purchased' },
    { title: 'Mug', priceCents: 1250 },
  ];
  const people = [{ name: 'Ana', budgetCents: 5000, gifts }];

  test('a person shows spent, planned and remaining', async () => {
    await renderApp({ people });
    await tap(/^Ana,/);
    expect(screen.getByLabelText('Spent $25.00')).toBeVisible();
    expect(screen.getByLabelText('Planned $12.50')).toBeVisible();
    expect(screen.getByLabelText('Remaining $12.50')).toBeVisible();
  });

  test('a negative remaining amount is red', async () => {
    await renderApp({ people });
    await tap(/^Ana,/, 'Add gift');
    await type('Gift for Ana', 'Book');
    await type('Price', '20');
    await tap('Save');
    expect(screen.getByText('−$7.50')).toHaveStyle({ color: palettes.light.danger });
  });
});

test('Set status moves the selected gifts to the Wrapped section', async () => {
  const gifts = ['Scarf', 'Book', 'Mug'].map((title) => ({ title, status: 'purchased' }));
  await renderApp({ people: [{ name: 'Ana', gifts }] });
  await tap('Progress', 'Select', 'Select all: Purchased', 'Set status', 'Wrapped');
  expect(listLabels(/^(Purchased|Wrapped) \d/)).toEqual(['Purchased 0', 'Wrapped 3']);
  expect(listLabels(/^Status of .*: Wrapped$/)).toHaveLength(3);
});

test("Set store puts the selected gifts on a custom store's shopping list", async () => {
  await renderApp({
    people: [{ name: 'Ana', gifts: [{ title: 'Kite' }, { title: 'Yo-yo' }, { title: 'Mug' }] }],
  });
  await tap(/^Ana,/, 'Select', /^Kite/, /^Yo-yo/, 'Set store', 'New store…');
  await type('Store name', 'Toy Barn');
  await tap('Add store', 'Back', 'Stores', /^Toy Barn/);
  expect(listLabels(/^(Kite|Yo-yo|Mug)$/)).toEqual(['Kite', 'Yo-yo']);
});

test('a new gift defaults to the store last chosen', async () => {
  await renderApp({ people: [{ name: 'Ana' }] });
  await tap(/^Ana,/, 'Add gift');
  await type('Gift for Ana', 'Kite');
  await pick('Store', 'New store…');
  await type('Store name', 'Toy Barn 🧸');
  await tap('Add store', 'Save', 'Add gift');
  expect(getPickedLabel('Store')).toBe('Toy Barn 🧸');
});

test('Copy to gives each recipient a to-do gift with the same price', async () => {
  const gifts = [{ title: 'Mug', priceCents: 1250, status: 'wrapped' }];
  await renderApp({ people: [{ name: 'Ana', gifts }, { name: 'Ben' }, { name: 'Cy' }] });
  await tap('Progress', /^Mug,/, 'Copy to…', /^Ben/, /^Cy/, 'Copy to 2 people', 'Back');
  expect(listLabels(/^Mug,/).sort()).toEqual([
    'Mug, $12.50 · Ana',
    'Mug, $12.50 · Ben',
    'Mug, $12.50 · Cy',
  ]);
  expect(listLabels('Status of Mug: To do')).toHaveLength(2);
});

test('denied contacts access shows an explanation and Open settings', async () => {
  const app = await renderApp();
  app.state.contactsAccess = 'denied';
  await tap('Import from contacts');
  expect(screen.getByText("Garland can't see your contacts")).toBeVisible();
  await tap('Open settings');
  expect(listOutputs(app, 'systemSettings')).toHaveLength(1);
});

describe('lock', () => {
  const prepare = (services) => enableLock(services, TEST_PIN);

  test('the lock screen shows after two minutes in the background', async () => {
    const app = await renderApp({ prepare });
    await tap(...TEST_PIN);
    expect(screen.queryByText('No peeking')).toBeNull();
    await leaveApp(app, 120_000);
    expect(screen.getByText('No peeking')).toBeVisible();
  });

  test('five wrong PINs disable the keypad for 30 seconds', async () => {
    await renderApp({ prepare });
    await tap(...'0000'.repeat(5));
    expect(screen.getByText('Too many tries. Wait 30 seconds.')).toBeVisible();
    await advanceTime(29_000);
    expect(getControl('1')).toBeDisabled();
    await advanceTime(1000);
    expect(getControl('1')).toBeEnabled();
  });
});

test('a shared group imports on a second device with its photos', async () => {
  const sender = await renderApp({
    people: [
      {
        name: 'Ana',
        group: 'Family',
        photoName: 'ana.jpg',
        gifts: [{ title: 'Scarf', photoName: 'scarf.jpg' }, { title: 'Mug' }],
      },
      { name: 'Ben', group: 'Family', gifts: [{ title: 'Kite' }] },
      { name: 'Cy', group: 'Work', gifts: [{ title: 'Pen' }] },
    ],
    prepare({ state }) {
      for (const label of ['ana', 'scarf'])
        state.photoFiles.set(`${label}.jpg`, createJpegBytes(label));
    },
  });
  await tap('Options for Family', 'Share', 'Send list file');
  const [{ bytes }] = listOutputs(sender, 'file');

  const { state } = await renderApp();
  await dispatch(() =>
    state.fileEvents.emit(state.temporaryFiles.write('inbox:Family.giftlist', bytes)),
  );
  expect(screen.getByText('2 people, 3 gifts')).toBeVisible();
  await tap('Import as new');
  expect(listLabels(/^(Ana|Ben|Cy),/)).toEqual([
    'Ana, 2 gifts, 2 to buy, $0.00 spent',
    'Ben, 1 gift, 1 to buy, $0.00 spent',
  ]);
  await tap(/^Ana,/);
  const shownPhotos = screen
    .getAllByTestId('photo', { includeHiddenElements: true })
    .map(({ props }) => state.photoFiles.get(props.recyclingKey));
  expect(shownPhotos).toEqual(
    expect.arrayContaining([createJpegBytes('ana'), createJpegBytes('scarf')]),
  );
});

test.each([
  ['2026-12-20T09:00', '5 shopping days until Christmas'],
  ['2026-12-26T09:00', '364 shopping days until Christmas'],
])('on %s the countdown reads "%s"', async (date, expectedLabel) => {
  await renderApp({ date });
  await tap('Overview');
  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

test("a store's printed list has its name, the gifts with recipients, and a total", async () => {
  const app = await renderApp({
    people: [
      { name: 'Ana', gifts: [{ title: 'Scarf', priceCents: 2500, store: 'Target' }] },
      { name: 'Ben', gifts: [{ title: 'Kite', priceCents: 1299, store: 'Target' }] },
    ],
  });
  await tap('Stores', /^Target/, 'Print');
  const [{ html }] = listOutputs(app, 'print');
  const text = html.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');
  expect(text).toMatch(/Target .* Ana Scarf \$25\.00 Ben Kite \$12\.99 .* Total \$37\.99/);
});
