/** A repository on real SQL with the stand-in device, for tests below the screens. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import { selectTables } from '@/database/tables';
import { addPeople } from '@/dev/sampleData';
import { createStandIns } from '@/dev/standIns';
import { encodeBase64 } from '@/dev/standIns/base64';
import { launchApp } from '@/workflows/launch';

export const TEST_DATE = '2026-12-07T10:00';

const sqlPromise = initSqlJs();

export function readFixture(fileName, encoding) {
  return fs.readFileSync(path.join(__dirname, '../fixtures', fileName), encoding);
}

/** Returns bytes that the stand-in accepts as a JPEG, distinct for each `label`. */
export function createJpegBytes(label) {
  return new Uint8Array([0xff, 0xd8, ...Buffer.from(label)]);
}

export function createImage(label) {
  return { base64: encodeBase64(createJpegBytes(label)) };
}

/** Returns `{ device, state }`, with a clock that starts at `date`. */
export async function createTestDevice({ date = TEST_DATE, locale, ...options } = {}) {
  const standIns = createStandIns(await sqlPromise, options);
  standIns.state.clockOffsetMs = new Date(date) - Date.now();
  Object.assign(standIns.device.locale, locale);
  // WebCrypto resolves on a thread pool, which fake timers cannot wait for.
  standIns.device.cryptography.hashText = async (text) =>
    createHash('sha256').update(text).digest('hex');
  return standIns;
}

/** Returns `{ repository, device, state }` with `people` added; see `addPeople`. */
export async function createTestServices({ people = [], ...options } = {}) {
  const { device, state } = await createTestDevice(options);
  const services = { repository: await launchApp(device), device, state };
  await addPeople(services, people);
  return services;
}

/** Reads the rows that a new process would find. It ends the repository's connection. */
export async function readStoredTables({ device }) {
  return selectTables(await device.openDatabase());
}

export function findGift({ repository }, title) {
  return repository.getSnapshot().tables.gifts.find((gift) => gift.title === title);
}

export function findRecipient({ repository }, name) {
  return repository.getSnapshot().recipients.find((recipient) => recipient.name === name);
}

export function findStore({ repository }, name) {
  return repository.getSnapshot().stores.find((store) => store.name === name);
}

/** Like `createTestServices`, with those of `photoEntries` that `people` refer to as files. */
export async function createServicesWithPhotos(people, photoEntries) {
  const services = await createTestServices({ people });
  for (const [name, bytes] of photoEntries) services.state.photoFiles.set(name, bytes);
  services.repository.deleteUnusedPhotos(services.device.photos.listNames());
  return services;
}
