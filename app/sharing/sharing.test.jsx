import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { LIST_FILE_LIMITS } from '@/constants/limits';
import { dispatch, getControl, listLabels, listOutputs, renderApp, tap } from '@/dev/testing/app';
import { readFixture } from '@/dev/testing/services';
import { parseListFile } from '@/domain/listFile';

const FAMILY_TEXT = readFixture('family-v1.giftlist', 'utf8');
const PEOPLE = [
  {
    name: 'Ana',
    group: 'Family',
    gifts: [{ title: 'Mug', priceCents: 1250, photoName: 'mug.jpg' }],
  },
  { name: 'Ben', group: 'Family', gifts: [{ title: 'Kite' }] },
];

describe('sharing', () => {
  async function openShare() {
    const app = await renderApp({ people: PEOPLE });
    await tap(/^Ana,/, 'Share');
    return app;
  }

  function readSharedList(app) {
    return parseListFile(strFromU8(listOutputs(app, 'file')[0].bytes));
  }

  test('a person is sent in a file named after them', async () => {
    const app = await openShare();
    await tap('Send list file');
    expect(listOutputs(app, 'file')).toMatchObject([{ name: 'Ana.giftlist' }]);
    expect(readSharedList(app).recipients).toMatchObject([{ name: 'Ana' }]);
  });

  test('an unchecked member is left out of the group', async () => {
    const app = await openShare();
    await tap('All of Family', /^Ana,/, 'Send list file');
    expect(readSharedList(app).gifts).toMatchObject([{ title: 'Kite' }]);
  });

  test('the text leaves out prices when they are switched off', async () => {
    const app = await openShare();
    await tap('Prices and budgets', 'Send as text');
    expect(listOutputs(app, 'text')[0].text).toBe('🎁 Ana, Christmas 2026\n\nAna\n• Mug · To do');
  });

  test('a list that would be over the limit is offered without photos', async () => {
    const app = await openShare();
    app.device.photos.readAsBase64 = async () => 'A'.repeat(LIST_FILE_LIMITS.bytes + 1);
    await tap('Send list file', 'Send without photos');
    expect(readSharedList(app).gifts).toMatchObject([{ title: 'Mug', photoUri: null }]);
  });

  test('a share that the system rejects is reported', async () => {
    const app = await openShare();
    app.state.onOutput = () => Promise.reject(new Error('no share target'));
    await tap('Send list file');
    expect(screen.getByText("The list wasn't shared")).toBeVisible();
  });
});

describe('importing', () => {
  async function pickFile(content) {
    const app = await renderApp({ people: PEOPLE });
    app.state.chooseDocument = async () => content;
    await tap('Add', 'Import a list');
    return app;
  }

  function listNames() {
    return listLabels(/^(Ana|Ben|Jo\/Pat).*,/).map((label) => label.split(',')[0]);
  }

  test('the preview flags a name that is already on the list', async () => {
    await pickFile(FAMILY_TEXT);
    expect(getControl('Ana, 3 gifts · Already on your list')).toBeChecked();
  });

  test('an unchecked person is not imported', async () => {
    await pickFile(FAMILY_TEXT);
    await tap(/^Ana,/, 'Import as new');
    expect(listNames()).toEqual(['Ana', 'Ben', "Jo/Pat & O'Neil"]);
  });

  test('Cancel changes nothing', async () => {
    await pickFile(FAMILY_TEXT);
    await tap('Cancel');
    expect(listNames()).toEqual(['Ana', 'Ben']);
  });

  test('a cancelled picker opens nothing', async () => {
    await pickFile(null);
    expect(getControl('People')).toBeSelected();
  });

  test('the preview mentions another currency', async () => {
    await pickFile(FAMILY_TEXT.replace('{', '{"currencySymbol": "£",'));
    expect(screen.getByText(/This list is in £ and yours is in \$/)).toBeVisible();
  });

  test('the result says how many photos were skipped', async () => {
    await pickFile(FAMILY_TEXT.replace('base64,/9j/', 'base64,AAAA'));
    await tap('Import as new');
    expect(screen.getByText("Left out 1 photo that couldn't be read.")).toBeVisible();
  });

  test('an unreadable file shows the cause', async () => {
    await pickFile('{"format": "giftlist", "version": 9}');
    expect(screen.getByText("This file can't be read")).toBeVisible();
    expect(screen.getByText(/newer version of Garland/)).toBeVisible();
  });

  test('a file that launches the app opens its preview', async () => {
    await renderApp({
      prepare({ state }) {
        state.launchFileUri = state.temporaryFiles.write('inbox:a', FAMILY_TEXT);
      },
    });
    expect(screen.getByText('2 people, 5 gifts')).toBeVisible();
  });

  test('a file that arrives during an import opens after it', async () => {
    const { state } = await pickFile(FAMILY_TEXT);
    let finishImport;
    state.sqlite.beforeCall = (sql) =>
      sql === 'COMMIT' && new Promise((resolve) => (finishImport = resolve));
    await tap(/^Ana,/, 'Import as new');
    await dispatch(() => state.fileEvents.emit(state.temporaryFiles.write('inbox:a', FAMILY_TEXT)));
    await dispatch(finishImport);
    expect(screen.getByText('2 people, 5 gifts')).toBeVisible();
  });

  test('the same file can be opened twice', async () => {
    const { state } = await renderApp();
    const openFile = () =>
      dispatch(() => state.fileEvents.emit(state.temporaryFiles.write('inbox:a', FAMILY_TEXT)));
    await openFile();
    await tap('Cancel');
    await openFile();
    expect(screen.getByText('2 people, 5 gifts')).toBeVisible();
  });
});

test.each([
  ['a person', [/^Ana,/, 'Print'], 'Gifts for Ana'],
  ['a group', ['Options for Family', 'Print'], 'Family'],
  ['a status section', ['Progress', 'Print To do'], 'To do'],
])('%s can be printed', async (description, steps, expectedTitle) => {
  const app = await renderApp({ people: PEOPLE });
  await tap(...steps);
  expect(listOutputs(app, 'print')[0].html).toContain(`<title>${expectedTitle}</title>`);
});
