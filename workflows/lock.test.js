import { TEST_PIN } from '@/dev/sampleData';
import { failEachStep } from '@/dev/testing/failures';
import {
  createJpegBytes,
  createServicesWithPhotos,
  createTestDevice,
  readStoredTables,
} from '@/dev/testing/services';
import { getRemainingWaitMs } from '@/domain/lockPolicy';
import { launchApp } from './launch';
import { deleteAllData, enableLock } from './lockSettings';
import { readAttempts, readPinLength, savePin, verifyPin } from './pin';

async function createLockedServices() {
  const people = [{ name: 'SECRET-NAME', photoName: 'a.jpg', gifts: [{ title: 'SECRET-GIFT' }] }];
  const services = await createServicesWithPhotos(people, [['a.jpg', createJpegBytes('a')]]);
  services.state.temporaryFiles.write('cache:shares/Family.giftlist', '{}');
  await services.repository.saveUiState('draft', { values: { title: 'SECRET-DRAFT' } });
  await enableLock(services, TEST_PIN);
  return services;
}

async function failTimes(device, count) {
  for (let index = 0; index < count; index += 1) await verifyPin(device, '0000');
}

function readDatabaseText({ state }) {
  return Buffer.from(state.sqlite.exportBytes()).toString('latin1');
}

test('the hash is in the secure store and not in the database', async () => {
  const services = await createLockedServices();
  const { hash } = JSON.parse(services.state.secureItems.get('garland.pin'));
  expect(hash).toHaveLength(64);
  expect(readDatabaseText(services)).not.toContain(hash);
});

test('the same PIN gets another hash each time', async () => {
  const { device, state } = await createLockedServices();
  const readHash = () => JSON.parse(state.secureItems.get('garland.pin')).hash;
  const firstHash = readHash();
  await savePin(device, TEST_PIN);
  expect(readHash()).not.toBe(firstHash);
});

test('an attempt is recorded before the PIN is compared', async () => {
  const { device } = await createLockedServices();
  device.cryptography.hashText = () => Promise.reject(new Error('process ended'));
  await expect(verifyPin(device, '0000')).rejects.toThrow('process ended');
  expect((await readAttempts(device)).failureCount).toBe(1);
});

test('the correct PIN is refused during a wait', async () => {
  const { device } = await createLockedServices();
  await failTimes(device, 5);
  expect(await verifyPin(device, TEST_PIN)).toBe(false);
});

test('the correct PIN clears the failure count', async () => {
  const { device } = await createLockedServices();
  await failTimes(device, 4);
  await verifyPin(device, TEST_PIN);
  expect((await readAttempts(device)).failureCount).toBe(0);
});

test('a wait still runs out after the clock is set back', async () => {
  const { device, state } = await createLockedServices();
  await failTimes(device, 5);
  state.clockOffsetMs -= 1e10;
  await readAttempts(device);
  state.clockOffsetMs += 30_000;
  expect(getRemainingWaitMs(await readAttempts(device), device.clock.now().getTime())).toBe(0);
});

test('a new database deletes a stale hash', async () => {
  const { device } = await createTestDevice();
  await savePin(device, TEST_PIN);
  await launchApp(device);
  await new Promise(setImmediate);
  expect(await readPinLength(device)).toBeNull();
});

test('a completed reset leaves no row, photo, temporary file or PIN', async () => {
  const services = await createLockedServices();
  await deleteAllData(services);
  const { photoFiles, temporaryFiles, secureItems } = services.state;
  expect(readDatabaseText(services)).not.toContain('SECRET');
  expect([...photoFiles.keys(), ...temporaryFiles.listUris(), ...secureItems.keys()]).toEqual([]);
});

test('an interrupted reset never leaves data without its lock', async () => {
  const stepCount = await failEachStep({
    prepare: createLockedServices,
    run: deleteAllData,
    async verify(services) {
      const { settings } = await readStoredTables(services);
      const { photoFiles, temporaryFiles } = services.state;
      const hasData =
        readDatabaseText(services).includes('SECRET') ||
        photoFiles.size + temporaryFiles.listUris().length > 0;
      const isLocked = settings[0].lockEnabled && (await readPinLength(services.device)) !== null;
      expect(hasData && !isLocked).toBe(false);
    },
  });
  expect(stepCount).toBeGreaterThan(10);
});
