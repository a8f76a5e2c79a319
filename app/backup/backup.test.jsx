import { screen } from '@testing-library/react-native';
import {
  fillStorage,
  getControl,
  listOutputs,
  queryControl,
  renderApp,
  tap,
} from '@/dev/testing/app';
import { readFixture } from '@/dev/testing/services';

const BACKUP_BYTES = readFixture('backup-v1.zip');

async function pickInSettings(actionLabel, content) {
  const app = await renderApp({ people: [{ name: 'Zed' }] });
  app.state.chooseDocument = async () => content;
  await tap('Settings', actionLabel);
  return app;
}

test('Back up everything shares one zip and records the date', async () => {
  const app = await renderApp({ people: [{ name: 'Ana' }] });
  await tap('Settings', 'Back up everything, No backup yet');
  expect(listOutputs(app, 'file')).toMatchObject([{ name: 'Garland-backup-2026-12-07.zip' }]);
  expect(getControl(/^Back up everything, Last created .*2026/)).toBeVisible();
});

test('a fresh install previews the counts and date of a backup', async () => {
  const { state } = await renderApp();
  state.chooseDocument = async () => BACKUP_BYTES;
  await tap('Restore a backup');
  expect(screen.getByText('9 people, 25 gifts')).toBeVisible();
  expect(screen.getByText(/^Created .*2026, with 3 photos$/)).toBeVisible();
});

test('a confirmed restore replaces the people', async () => {
  await pickInSettings('Restore a backup', BACKUP_BYTES);
  await tap('Restore', 'Replace everything');
  expect([queryControl(/^Ana,/), queryControl(/^Zed,/)].map(Boolean)).toEqual([true, false]);
});

test('a restore on full storage says so and keeps the people', async () => {
  fillStorage(await pickInSettings('Restore a backup', BACKUP_BYTES));
  await tap('Restore', 'Replace everything');
  expect(screen.getByText(/out of storage/)).toBeVisible();
  await tap('OK', 'Back', 'Back');
  expect(getControl(/^Zed,/)).toBeVisible();
});

test("leaving the preview deletes the picker's copy", async () => {
  const { state } = await pickInSettings('Restore a backup', BACKUP_BYTES);
  await tap('Cancel');
  expect(state.temporaryFiles.listUris()).toEqual([]);
});

test('a backup opened through Import a list points to Restore', async () => {
  await pickInSettings('Import a list', BACKUP_BYTES);
  expect(screen.getByText(/choose “Restore a backup”/)).toBeVisible();
});

test('a list opened through Restore points to Import a list', async () => {
  await pickInSettings('Restore a backup', readFixture('family-v1.giftlist'));
  expect(screen.getByText(/choose “Import a list”/)).toBeVisible();
});
