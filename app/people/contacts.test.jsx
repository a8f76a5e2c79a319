import { screen } from '@testing-library/react-native';
import { generateContacts } from '@/dev/sampleData/generate';
import {
  getControl,
  leaveApp,
  listLabels,
  listOutputs,
  pick,
  renderApp,
  tap,
  type,
} from '@/dev/testing/app';
import { createImage, readStoredTables } from '@/dev/testing/services';

const CONTACTS = [
  { id: '1', name: 'Zoë Park', image: createImage('zoe') },
  { id: '2', name: 'Ben Ito', image: { base64: 'AAAA' } },
  { id: '3', name: '' },
];

async function openContacts({ people = [{ name: 'Ana', group: 'Family' }], ...deviceState } = {}) {
  const app = await renderApp({ people });
  Object.assign(app.state, { contacts: CONTACTS }, deviceState);
  await tap('Add', 'Import from contacts');
  return app;
}

test('contacts are sorted, and those without a name are left out', async () => {
  await openContacts();
  expect(screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Ben Ito',
    'Zoë Park',
  ]);
});

test('search ignores accents', async () => {
  await openContacts();
  await type('Search contacts', 'zoe');
  expect(listLabels(/Ito|Park/)).toEqual(['Zoë Park']);
});

test('one group and budget apply to everyone imported', async () => {
  const app = await openContacts();
  await pick('Group', 'Family');
  await type('Budget for each', '20');
  await tap('Ben Ito', 'Zoë Park', 'Import 2 people');
  const [{ groupId }, ...imported] = (await readStoredTables(app)).recipients;
  expect(imported).toMatchObject(
    ['Ben Ito', 'Zoë Park'].map((name) => ({ name, groupId, budgetCents: 2000 })),
  );
});

test('a photo that fails does not fail the import', async () => {
  const app = await openContacts();
  await tap('Ben Ito', 'Zoë Park', 'Import 2 people');
  const { recipients } = await readStoredTables(app);
  expect(recipients.slice(1)).toMatchObject([
    { photoName: null },
    { photoName: app.device.photos.listNames()[0] },
  ]);
});

test('an invalid budget gets a message and imports no one', async () => {
  const app = await openContacts();
  await type('Budget for each', '-5');
  await tap('Ben Ito', 'Import 1 person');
  expect(screen.getByText("An amount can't be negative.")).toBeVisible();
  expect((await readStoredTables(app)).recipients).toHaveLength(1);
});

test('a contact who was already added is marked and cannot be added again', async () => {
  await openContacts();
  await tap('Ben Ito', 'Import 1 person', 'Add', 'Import from contacts');
  expect(getControl('Ben Ito, Already added')).toBeDisabled();
});

test('a contact that only shares its id with one from another phone can be added', async () => {
  await openContacts({ people: [{ name: 'Mom', contactRef: '2:Mom' }] });
  expect(getControl('Ben Ito')).toBeEnabled();
});

test('leaving with contacts checked asks first', async () => {
  await openContacts();
  await tap('Ben Ito', 'Back');
  expect(screen.getByText('Discard changes?')).toBeVisible();
});

test('limited access offers to choose more contacts', async () => {
  const app = await openContacts({ contactsAccess: 'limited' });
  await tap('Choose more contacts');
  expect(listOutputs(app, 'contactAccessPicker')).toHaveLength(1);
});

test('the list loads on return from Settings with access granted', async () => {
  const app = await openContacts({ contactsAccess: 'denied' });
  await tap('Open settings');
  app.state.contactsAccess = 'granted';
  await leaveApp(app, 5000);
  expect(getControl('Ben Ito')).toBeVisible();
});

test('of 5,000 contacts, only a window of rows is rendered', async () => {
  await openContacts({ contacts: generateContacts(5000) });
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});
