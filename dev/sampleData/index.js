/** Invented sample data for the preview, the tests and the benchmark. */
import { subDays } from 'date-fns/subDays';
import { insertList } from '@/database/dataset';
import { createGifts } from '@/database/gifts';
import { upsertRows, createId } from '@/database/tables';
import { savePhoto } from '@/workflows/photoFiles';
import { EXTREME_PEOPLE, FAMILY_PEOPLE } from './people';
import { generatePeople, SAMPLE_SIZES } from './generate';

export const TEST_PIN = '1234';

const SAMPLES = {
  empty: () => [],
  family: () => FAMILY_PEOPLE,
  extremes: () => EXTREME_PEOPLE,
  small: () => generatePeople(SAMPLE_SIZES.small),
  large: () => generatePeople(SAMPLE_SIZES.large),
};

function listNamed(names) {
  return [...new Set(names.filter(Boolean))].map((name, sortOrder) => ({
    id: name,
    name,
    sortOrder,
  }));
}

/**
 * Adds `people`, each `{ name, group?, gifts?, ...columns }`, where a gift is
 * `{ title, store?, daysAgo?, ...columns }`. Groups and stores are given by name.
 */
export async function addPeople({ repository, device }, people) {
  const recipients = people.map((person, id) => ({ ...person, id, groupId: person.group }));
  const gifts = recipients.flatMap((recipient) =>
    (recipient.gifts ?? []).map((gift) => ({
      ...gift,
      recipientId: recipient.id,
      storeId: gift.store,
      statusChangedAt: subDays(device.clock.now(), gift.daysAgo ?? 0).toISOString(),
    })),
  );
  const groups = listNamed(people.map((person) => person.group));
  const stores = listNamed(gifts.map((gift) => gift.store));
  await repository.write(insertList, { groups, stores, recipients, gifts });
}

/** The write operation that gives people their `pastGifts` in the previous season. */
async function insertHistory(transaction, people) {
  const { data } = transaction;
  const seasonYear = data.settings.seasonYear - 1;
  const pastData = { ...data, settings: { ...data.settings, seasonYear } };
  for (const { name, pastGifts, budgetCents } of people.filter((person) => person.pastGifts)) {
    const recipientId = data.recipients.find((recipient) => recipient.name === name).id;
    const gifts = pastGifts.map((gift) => ({ ...gift, recipientId, status: 'wrapped' }));
    await createGifts({ ...transaction, data: pastData }, { gifts });
    await upsertRows(transaction, 'pastBudgets', [
      { id: createId(), recipientId, seasonYear, budgetCents },
    ]);
  }
}

/** Loads one of SAMPLES. `drawImage(emoji)` makes the photo of a record with a `picture`. */
export async function loadSample(services, sampleName, drawImage) {
  if (!SAMPLES[sampleName]) {
    throw new Error(`sample "${sampleName}" is not one of ${Object.keys(SAMPLES).join(', ')}`);
  }
  const addPhoto = async (record) =>
    record.picture
      ? { ...record, photoName: await savePhoto(services.device, await drawImage(record.picture)) }
      : record;
  const people = await Promise.all(
    SAMPLES[sampleName]().map(async (person) => ({
      ...(await addPhoto(person)),
      gifts: await Promise.all(person.gifts.map(addPhoto)),
    })),
  );
  await addPeople(services, people);
  await services.repository.write(insertHistory, people);
}
