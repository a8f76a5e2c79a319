import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { BACKUP_LIMITS } from '@/constants/limits';
import { startSeason } from '@/database/seasons';
import { addPeople, TEST_PIN } from '@/dev/sampleData';
import { peopleArbitrary, photoFilesArbitrary } from '@/dev/testing/arbitraries';
import { failEachStep } from '@/dev/testing/failures';
import {
  createJpegBytes,
  createServicesWithPhotos,
  createTestServices,
  readFixture,
  readStoredTables,
} from '@/dev/testing/services';
import { UserError } from '@/domain/errors';
import { writeBackup } from './backup';
import { DOCUMENT_ENTRY_NAME } from './backupLayout';
import { launchApp } from './launch';
import { enableLock } from './lockSettings';
import { verifyPin } from './pin';
import { inspectBackup, restoreBackup } from './restore';

const PHOTO_NAME = '00000000-0000-7000-8000-000000000001.jpg';
const PHOTO_ENTRY_NAME = `photos/${PHOTO_NAME}`;

function createOwner(name) {
  const people = [{ name, gifts: [{ title: 'Mug', photoName: PHOTO_NAME }] }];
  return createServicesWithPhotos(people, [[PHOTO_NAME, createJpegBytes(name)]]);
}

async function createBackupBytes(services) {
  return services.state.temporaryFiles.read(await writeBackup(services));
}

async function restoreBytes(services, bytes) {
  const uri = services.state.temporaryFiles.write('cache:picked/backup', bytes);
  await restoreBackup(services, { backup: await inspectBackup(services.device, uri) });
}

/** Returns what a new process finds: the rows, less the date of the last backup, and the photos. */
async function readEverything(services) {
  const tables = await readStoredTables(services);
  const settings = { ...tables.settings[0], lastBackupAt: null };
  return { ...tables, settings, photoFiles: new Map(services.state.photoFiles) };
}

/** Returns Ana's backup, zipped again after `change(entries, document)` has mutated it. */
async function createChangedBackup(change) {
  const { [DOCUMENT_ENTRY_NAME]: documentBytes, ...entries } = unzipSync(
    await createBackupBytes(await createOwner('Ana')),
  );
  const backupDocument = JSON.parse(strFromU8(documentBytes));
  change(entries, backupDocument);
  return zipSync({ [DOCUMENT_ENTRY_NAME]: strToU8(JSON.stringify(backupDocument)), ...entries });
}

test('a restore on an empty install reproduces every row and photo of several seasons', () =>
  fc.assert(
    fc.asyncProperty(
      fc.tuple(peopleArbitrary, peopleArbitrary),
      photoFilesArbitrary,
      async ([firstPeople, laterPeople], photoEntries) => {
        const source = await createServicesWithPhotos(firstPeople, []);
        await source.repository.write(startSeason, { year: 2027, carriedGiftIds: [] });
        await addPeople(source, laterPeople);
        await source.repository.write(startSeason, { year: 2029, carriedGiftIds: [] });
        for (const [name, bytes] of photoEntries) source.state.photoFiles.set(name, bytes);
        source.repository.deleteUnusedPhotos(source.device.photos.listNames());

        const target = await createTestServices();
        await restoreBytes(target, await createBackupBytes(source));
        expect(await readEverything(target)).toEqual(await readEverything(source));
      },
    ),
    { numRuns: 30 },
  ));

test('the version-1 fixture restores with all its seasons and photos', async () => {
  const services = await createTestServices();
  await restoreBytes(services, readFixture('backup-v1.zip'));
  const { recipients, gifts, pastBudgets } = await readStoredTables(services);
  expect([
    recipients.length,
    gifts.length,
    pastBudgets.length,
    services.state.photoFiles.size,
  ]).toEqual([9, 25, 2, 3]);
});

test('a backup holds no lock setting or PIN', async () => {
  const services = await createOwner('Ana');
  await enableLock(services, TEST_PIN);
  const text = strFromU8(unzipSync(await createBackupBytes(services))[DOCUMENT_ENTRY_NAME]);
  expect(text).not.toMatch(/lockEnabled|biometric|salt|hash/);
});

test('a restore leaves the lock as it was', async () => {
  const target = await createTestServices();
  await enableLock(target, TEST_PIN);
  await restoreBytes(target, await createBackupBytes(await createOwner('Ana')));
  expect(target.repository.getSnapshot().settings.lockEnabled).toBe(true);
  expect(await verifyPin(target.device, TEST_PIN)).toBe(true);
});

test('a restore replaces the current photos, also one with the same name', async () => {
  const target = await createOwner('Ben');
  await restoreBytes(target, await createBackupBytes(await createOwner('Ana')));
  const [{ photoName }] = target.repository.getSnapshot().gifts;
  expect(target.state.photoFiles).toEqual(new Map([[photoName, createJpegBytes('Ana')]]));
});

test('a backup made while a photo file is missing restores without that photo', async () => {
  const source = await createOwner('Ana');
  source.state.photoFiles.clear();
  const target = await createTestServices();
  await restoreBytes(target, await createBackupBytes(source));
  expect(target.repository.getSnapshot().gifts).toMatchObject([{ title: 'Mug', photoName: null }]);
});

test('an entry that no row refers to is never written', async () => {
  const target = await createTestServices();
  await restoreBytes(
    target,
    await createChangedBackup((entries) => (entries['photos/../../garland.db'] = strToU8('x'))),
  );
  expect(target.device.photos.listNames()).toEqual([PHOTO_NAME]);
});

test.each([
  ['a newer version', (entries, document) => (document.version = 2), 'newer version of Garland'],
  ['another format', (entries, document) => (document.format = 'other'), "isn't a Garland backup"],
  [
    'a path as a photo name',
    (entries, document) => (document.gifts[0].photoName = '../a.jpg'),
    'invalid “photoName”',
  ],
  ['a gift without its person', (entries, document) => (document.recipients = []), '“recipientId”'],
  ['a missing photo', (entries) => delete entries[PHOTO_ENTRY_NAME], 'photos is missing'],
  [
    'a photo over the limit',
    (entries) =>
      (entries[PHOTO_ENTRY_NAME] = [new Uint8Array(BACKUP_LIMITS.photoBytes + 1), { level: 0 }]),
    'larger than 20 MB',
  ],
])('a backup with %s is refused with the cause', async (description, change, expectedCause) => {
  const bytes = await createChangedBackup(change);
  await expect(restoreBytes(await createTestServices(), bytes)).rejects.toThrow(expectedCause);
});

test.each([
  ['the document', DOCUMENT_ENTRY_NAME, BACKUP_LIMITS.documentBytes + 1, 'larger than 50 MB'],
  ['the archive', PHOTO_ENTRY_NAME, BACKUP_LIMITS.totalBytes, 'larger than 2 GB'],
  ['an entry, understated,', DOCUMENT_ENTRY_NAME, 10, 'incomplete or damaged'],
])('the declared size of %s is checked', async (description, entryName, size, expectedCause) => {
  const bytes = Buffer.from(await createBackupBytes(await createOwner('Ana')));
  // The central directory stores the unpacked size 22 bytes before the entry's name.
  bytes.writeUInt32LE(size, bytes.lastIndexOf(entryName) - 22);
  await expect(restoreBytes(await createTestServices(), new Uint8Array(bytes))).rejects.toThrow(
    expectedCause,
  );
});

test.each([
  [
    'a truncated backup',
    () => readFixture('backup-v1.zip').subarray(0, -30),
    'incomplete or damaged',
  ],
  ['another zip archive', () => zipSync({ 'a.txt': strToU8('a') }), "isn't a Garland backup"],
  ['an empty file', () => new Uint8Array(), "isn't a Garland backup"],
  ['a list file', () => readFixture('family-v1.giftlist'), 'Import a list'],
])('%s is refused with the cause', async (description, createBytes, expectedCause) => {
  await expect(restoreBytes(await createTestServices(), createBytes())).rejects.toThrow(
    expectedCause,
  );
});

test('a backup with any byte changed is restored whole or refused', async () => {
  const source = await createOwner('Ana');
  const originalBytes = await createBackupBytes(source);
  const expectedData = await readEverything(source);
  await fc.assert(
    fc.asyncProperty(
      fc.nat(originalBytes.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (index, mask) => {
        const target = await createTestServices();
        const tablesBefore = target.repository.getSnapshot().tables;
        const error = await restoreBytes(
          target,
          originalBytes.with(index, originalBytes[index] ^ mask),
        ).catch((reason) => reason);
        if (error instanceof UserError)
          expect(await readStoredTables(target)).toEqual(tablesBefore);
        else expect(await readEverything(target)).toEqual(expectedData);
      },
    ),
  );
});

describe('an interrupted restore', () => {
  async function prepareTarget() {
    const target = await createOwner('Ben');
    const expectedData = await readEverything(target);
    return { ...target, repository: await launchApp(target.device), expectedData };
  }

  test('leaves the previous data whole after a failure at any step', async () => {
    const bytes = await createBackupBytes(await createOwner('Ana'));
    const stepCount = await failEachStep({
      prepare: prepareTarget,
      run: (target) => restoreBytes(target, bytes),
      verify: async (target) => expect(await readEverything(target)).toEqual(target.expectedData),
    });
    expect(stepCount).toBeGreaterThan(10);
  });

  test('leaves the previous data whole when the app ends before the commit', async () => {
    const target = await prepareTarget();
    const bytes = await createBackupBytes(await createOwner('Ana'));
    await new Promise((resolve) => {
      target.state.sqlite.beforeCall = (sql) => sql === 'COMMIT' && new Promise(() => resolve());
      restoreBytes(target, bytes);
    });
    target.state.sqlite.beforeCall = () => {};
    await launchApp(target.device);
    expect(await readEverything(target)).toEqual(target.expectedData);
  });
});

test('a backup that runs out of storage fails and leaves no partial file', async () => {
  const services = await createOwner('Ana');
  services.state.temporaryFiles.append = () => {
    throw new Error('ENOSPC');
  };
  await expect(writeBackup(services)).rejects.toThrow('ENOSPC');
  expect(services.state.temporaryFiles.listUris()).toEqual([]);
});
