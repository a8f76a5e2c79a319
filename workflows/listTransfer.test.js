import * as fc from 'fast-check';
import { strFromU8 } from 'fflate';
import { LIST_FILE_LIMITS } from '@/constants/limits';
import { peopleArbitrary, photoFilesArbitrary } from '@/dev/testing/arbitraries';
import { failEachStep } from '@/dev/testing/failures';
import {
  createJpegBytes,
  createServicesWithPhotos,
  createTestServices,
  findGift,
  findStore,
  readFixture,
  readStoredTables,
} from '@/dev/testing/services';
import { encodeBase64 } from '@/dev/standIns/base64';
import { listIds } from '@/domain/collections';
import { UserError } from '@/domain/errors';
import { JPEG_DATA_URI_PREFIX, parseListFile } from '@/domain/listFile';
import { buildSharedList } from '@/domain/sharedList';
import { exportList } from './listExport';
import { importList, readIncomingList, readPickedList } from './listImport';

const FAMILY_TEXT = readFixture('family-v1.giftlist', 'utf8');
const INCLUDE_ALL = {
  includesGroup: true,
  includesPrices: true,
  includesNotes: true,
  includesPhotos: true,
};

async function exportText({ repository, device, state }, options) {
  const data = repository.getSnapshot();
  const list = buildSharedList(data, {
    recipientIds: new Set(listIds(data.recipients)),
    ...INCLUDE_ALL,
    ...options,
  });
  return strFromU8(
    state.temporaryFiles.read(await exportList(device, { list, listName: 'Family' })),
  );
}

function importText(services, text) {
  return importList(services, { list: parseListFile(text) });
}

/** Returns the shared fields of every person and gift, with ids replaced by what they refer to. */
function describeSharedFields({ repository, state }) {
  const { summaries, groupsById, storesById } = repository.getSnapshot();
  const describeRecord = ({ id, recipientId, groupId, storeId, photoName, ...fields }) => ({
    ...fields,
    group: groupsById.get(groupId)?.name,
    store: storesById.get(storeId)?.name,
    photo: state.photoFiles.get(photoName),
  });
  return summaries.map(({ recipient, gifts }) => [
    describeRecord(recipient),
    ...gifts.map(describeRecord),
  ]);
}

describe('importing the version-1 fixture', () => {
  test('adds 2 people, 5 gifts and 2 photos', async () => {
    const services = await createTestServices();
    await importText(services, FAMILY_TEXT);
    const { recipients, gifts } = services.repository.getSnapshot();
    expect([recipients.length, gifts.length, services.state.photoFiles.size]).toEqual([2, 5, 2]);
  });

  test('matches "target" to the preset store', async () => {
    const services = await createTestServices();
    await importText(services, FAMILY_TEXT);
    expect(findStore(services, 'Target')).toMatchObject({
      id: findGift(services, 'Scarf').storeId,
      isPreset: true,
    });
  });

  test('adds an unknown store as a custom store', async () => {
    const services = await createTestServices();
    await importText(services, FAMILY_TEXT);
    expect(findStore(services, 'Toy Barn 🧸')).toMatchObject({
      id: findGift(services, 'Mug').storeId,
      isPreset: false,
    });
  });

  test('twice creates the records twice', async () => {
    const services = await createTestServices();
    await importText(services, FAMILY_TEXT);
    await importText(services, FAMILY_TEXT);
    expect(services.repository.getSnapshot().gifts).toHaveLength(10);
  });

  test('skips and counts a photo that fails to decode', async () => {
    const services = await createTestServices();
    const text = FAMILY_TEXT.replace(/data:image[^"]*/, `${JPEG_DATA_URI_PREFIX}AAAA`);
    expect(await importText(services, text)).toEqual({ skippedPhotoCount: 1 });
  });

  test('leaves no row or file after a failure at any step', async () => {
    let tablesBefore;
    const stepCount = await failEachStep({
      async prepare() {
        const services = await createTestServices();
        tablesBefore = services.repository.getSnapshot().tables;
        return services;
      },
      run: (services) => importText(services, FAMILY_TEXT),
      async verify(services) {
        expect(await readStoredTables(services)).toEqual(tablesBefore);
        expect(services.device.photos.listNames()).toEqual([]);
      },
    });
    expect(stepCount).toBeGreaterThan(10);
  });
});

test('export then import preserves every shared field', () =>
  fc.assert(
    fc.asyncProperty(peopleArbitrary, photoFilesArbitrary, async (people, photoEntries) => {
      const sender = await createServicesWithPhotos(people, photoEntries);
      const receiver = await createTestServices();
      await importText(receiver, await exportText(sender));
      expect(describeSharedFields(receiver)).toEqual(describeSharedFields(sender));
    }),
    { numRuns: 40 },
  ));

test('a mutated file is imported whole or refused', () => {
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.string({ unit: 'binary' }),
    fc.constant(undefined),
  );
  return fc.assert(
    fc.asyncProperty(fc.nat(100), valueArbitrary, async (nodeIndex, value) => {
      let nodeCount = 0;
      const text = JSON.stringify(JSON.parse(FAMILY_TEXT), (key, node) =>
        nodeCount++ === nodeIndex + 1 ? value : node,
      );
      const services = await createTestServices();
      const error = await (async () => importText(services, text))().then(
        () => null,
        (reason) => reason,
      );
      const expectedCount = error instanceof UserError ? 0 : JSON.parse(text).gifts.length;
      expect(services.repository.getSnapshot().gifts).toHaveLength(expectedCount);
    }),
    { numRuns: 200 },
  );
});

describe('what is left out of a share', () => {
  const photoBytes = createJpegBytes('secret photo');
  const gifts = [
    {
      title: 'Scarf',
      priceCents: 43219,
      notes: 'GIFT-NOTE',
      link: 'LINK',
      store: 'ANA-STORE',
      photoName: 'a.jpg',
    },
  ];
  const people = [
    {
      name: 'ANA-NAME',
      group: 'GROUP',
      budgetCents: 98765,
      notes: 'PERSON-NOTE',
      contactRef: 'CONTACT',
      gifts,
    },
  ];

  test.each([
    ['prices and budgets', { includesPrices: false }, ['432.19', '987.65', '$']],
    ['notes and links', { includesNotes: false }, ['GIFT-NOTE', 'PERSON-NOTE', 'LINK']],
    ['photos', { includesPhotos: false }, [encodeBase64(photoBytes)]],
    ['the group', { includesGroup: false }, ['GROUP']],
    ['a person', { recipientIds: new Set() }, ['ANA-NAME', 'Scarf', 'ANA-STORE']],
  ])('%s is absent from the bytes', async (description, options, secrets) => {
    const services = await createServicesWithPhotos(people, [['a.jpg', photoBytes]]);
    const fullText = await exportText(services);
    const text = await exportText(services, options);
    expect(secrets.filter((secret) => fullText.includes(secret))).toEqual(secrets);
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });

  test('the contact reference is never shared', async () => {
    expect(await exportText(await createTestServices({ people }))).not.toContain('CONTACT');
  });
});

test('a missing photo file is shared as no photo', async () => {
  const services = await createTestServices({
    people: [{ name: 'Ana', photoName: 'missing.jpg' }],
  });
  expect(parseListFile(await exportText(services)).recipients[0].photoUri).toBeNull();
});

test('a file over the size limit is refused without being read', async () => {
  const { device } = await createTestServices();
  device.files.getSize = () => LIST_FILE_LIMITS.bytes + 1;
  device.files.readText = jest.fn();
  await expect(readIncomingList(device, 'content://large')).rejects.toThrow('larger than 50 MB');
  expect(device.files.readText).not.toHaveBeenCalled();
});

test("the picker's copy of a file is deleted after reading", async () => {
  const { device, state } = await createTestServices();
  await readPickedList(device, state.temporaryFiles.write('cache:picked/list', FAMILY_TEXT));
  expect(state.temporaryFiles.listUris()).toEqual([]);
});
