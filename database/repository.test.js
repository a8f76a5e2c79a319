import { PRESET_STORE_NAMES } from '@/constants/presetStores';
import {
  createJpegBytes,
  createTestServices,
  findGift,
  findRecipient,
  readStoredTables,
} from '@/dev/testing/services';
import { listIds } from '@/domain/collections';
import { launchApp } from '@/workflows/launch';
import {
  copyGift,
  createGifts,
  deleteGifts,
  moveGifts,
  setGiftStatus,
  setGiftStore,
} from './gifts';
import { createRecipients, deleteRecipient } from './recipients';

const UNDOABLE = { isUndoable: true };
const PEOPLE = [
  { name: 'Ana', gifts: [{ title: 'Mug', photoName: 'mug.jpg', daysAgo: 2 }] },
  { name: 'Ben' },
];

async function createServices() {
  const services = await createTestServices({ people: PEOPLE });
  services.state.photoFiles.set('mug.jpg', createJpegBytes('mug'));
  return { ...services, mug: findGift(services, 'Mug') };
}

test('a new database has the preset stores and no people', async () => {
  const { stores, recipients } = (await createTestServices()).repository.getSnapshot();
  expect([stores.length, recipients.length]).toEqual([PRESET_STORE_NAMES.length, 0]);
});

test('text that looks like SQL is stored as typed', async () => {
  const services = await createTestServices();
  const name = `'); DROP TABLE gifts; -- "\\u0041" 🎁`;
  await services.repository.write(createRecipients, { recipients: [{ name }] });
  expect((await readStoredTables(services)).recipients[0].name).toBe(name);
});

test('a failed write changes neither the snapshot nor the database', async () => {
  const services = await createServices();
  const { repository, mug } = services;
  const before = repository.getSnapshot();
  async function deleteThenFail(transaction) {
    await deleteGifts(transaction, { giftIds: [mug.id] });
    await createGifts(transaction, { gifts: [{ title: 'Orphan', recipientId: 'absent' }] });
  }
  await expect(repository.write(deleteThenFail)).rejects.toThrow('FOREIGN KEY');
  expect(repository.getSnapshot()).toBe(before);
  expect(await readStoredTables(services)).toEqual(before.tables);
});

test('a failed write does not affect the writes queued around it', async () => {
  const { repository } = await createTestServices();
  const names = ['Ana', '', 'Ben'];
  await Promise.allSettled(
    names.map((name) => repository.write(createRecipients, { recipients: [{ name }] })),
  );
  expect(repository.getSnapshot().recipients.map(({ name }) => name)).toEqual(['Ana', 'Ben']);
});

test('setting the current status changes nothing', async () => {
  const { repository, mug } = await createServices();
  const before = repository.getSnapshot();
  await repository.write(setGiftStatus, { giftIds: [mug.id], status: 'todo' });
  expect(repository.getSnapshot()).toBe(before);
});

test('a status change sets statusChangedAt', async () => {
  const services = await createServices();
  await services.repository.write(setGiftStatus, { giftIds: [services.mug.id], status: 'wrapped' });
  expect(findGift(services, 'Mug').statusChangedAt).toMatch(/^2026-12-07/);
});

test("a write keeps the identity of other people's summaries", async () => {
  const { repository, mug } = await createServices();
  const [, benSummary] = repository.getSnapshot().summaries;
  await repository.write(setGiftStatus, { giftIds: [mug.id], status: 'wrapped' });
  expect(repository.getSnapshot().summaries[1]).toBe(benSummary);
});

test.each([
  ['status', setGiftStatus],
  ['store', setGiftStore],
  ['move', moveGifts],
  ['delete', deleteGifts],
])(
  'a bulk %s change makes as many SQL calls for 500 gifts as for 1',
  async (description, operation) => {
    async function countCalls(giftCount) {
      const gifts = Array(giftCount).fill({ title: 'Socks' });
      const { repository, state } = await createTestServices({
        people: [{ name: 'Ana', gifts }, { name: 'Ben' }],
      });
      const data = repository.getSnapshot();
      state.sqlite.beforeCall = jest.fn();
      await repository.write(operation, {
        giftIds: listIds(data.gifts),
        status: 'wrapped',
        storeId: data.stores[0].id,
        recipientId: data.recipients[1].id,
      });
      return state.sqlite.beforeCall.mock.calls.length;
    }
    expect(await countCalls(500)).toBe(await countCalls(1));
  },
);

test('an undo that a later write has expired does nothing', async () => {
  const services = await createServices();
  const { repository, mug } = services;
  const { undoToken } = await repository.write(
    setGiftStatus,
    { giftIds: [mug.id], status: 'shipping' },
    UNDOABLE,
  );
  await repository.write(setGiftStatus, { giftIds: [mug.id], status: 'wrapped' }, UNDOABLE);
  await repository.undo(undoToken);
  expect(findGift(services, 'Mug').status).toBe('wrapped');
});

describe('photo files', () => {
  test('undoing a deletion keeps the photo', async () => {
    const { repository, device, mug } = await createServices();
    const { undoToken } = await repository.write(deleteGifts, { giftIds: [mug.id] }, UNDOABLE);
    await repository.undo(undoToken);
    expect(device.photos.listNames()).toEqual(['mug.jpg']);
  });

  test('discarding the undo of a deletion deletes the photo', async () => {
    const { repository, device, mug } = await createServices();
    const { undoToken } = await repository.write(deleteGifts, { giftIds: [mug.id] }, UNDOABLE);
    await repository.discardUndo(undoToken);
    expect(device.photos.listNames()).toEqual([]);
  });

  test("deleting a person deletes their gifts' photos", async () => {
    const { repository, device, mug } = await createServices();
    await repository.write(deleteRecipient, { recipientId: mug.recipientId });
    expect(device.photos.listNames()).toEqual([]);
  });

  test.each([
    ['one copy of a gift', deleteGifts],
    ["one copy's person", deleteRecipient],
  ])("deleting %s keeps the other copy's photo", async (description, operation) => {
    const services = await createServices();
    const { repository, device, mug } = services;
    await repository.write(copyGift, {
      gift: mug,
      recipientIds: [findRecipient(services, 'Ben').id],
    });
    await repository.write(operation, { giftIds: [mug.id], recipientId: mug.recipientId });
    expect(device.photos.listNames()).toEqual([findGift(services, 'Mug').photoName]);
  });

  test('a launch deletes the files that no row refers to', async () => {
    const { device, state } = await createServices();
    state.photoFiles.set('orphan.jpg', createJpegBytes('orphan'));
    await launchApp(device);
    expect(device.photos.listNames()).toEqual(['mug.jpg']);
  });
});
