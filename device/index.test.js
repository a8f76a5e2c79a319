/** The device object as a whole, and the adapters that only forward a call. */
import { printAsync } from 'expo-print';
import { getItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { createTestDevice } from '@/dev/testing/services';
import { createDevice } from './index';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ currencySymbol: null, decimalSeparator: ',', digitGroupingSeparator: '.' }],
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
  getRandomBytesAsync: async (count) => new Uint8Array(count).fill(10),
}));

const device = createDevice();
const getAllAsync = jest.fn(async () => [{ id: 1 }]);
openDatabaseAsync.mockResolvedValue({ getAllAsync });

function listMembers(object) {
  return Object.entries(object)
    .flatMap(([name, value]) =>
      typeof value === 'object' ? Object.keys(value).map((key) => `${name}.${key}`) : name,
    )
    .sort();
}

test('the stand-in has the same members as the real device', async () => {
  expect(listMembers((await createTestDevice()).device)).toEqual(listMembers(device));
});

test('a region without a currency falls back to $', () => {
  expect(device.locale).toEqual({
    currencySymbol: '$',
    decimalSeparator: ',',
    groupSeparator: '.',
  });
});

test('the database is opened once per process', async () => {
  await device.openDatabase();
  await device.openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('SQL parameters are bound, not interpolated', async () => {
  const connection = await device.openDatabase();
  expect(await connection.selectAll('SELECT ?', ['a'])).toEqual([{ id: 1 }]);
  expect(getAllAsync).toHaveBeenCalledWith('SELECT ?', ['a']);
});

test('a print cancelled on iOS is not an error', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(device.printing.printHtml('<p>')).resolves.toBeUndefined();
});

test('any other print failure is passed on', async () => {
  printAsync.mockRejectedValue(new Error('no print service'));
  await expect(device.printing.printHtml('<p>')).rejects.toThrow('no print service');
});

test('a list file is shared as binary data', async () => {
  await device.sharing.shareFile('file:///a.giftlist');
  expect(shareAsync).toHaveBeenCalledWith('file:///a.giftlist', {
    mimeType: 'application/octet-stream',
  });
});

test('a secure-store failure is passed on, not read as an absent key', async () => {
  getItemAsync.mockRejectedValue(new Error('keystore'));
  await expect(device.secureStore.getItem('garland.pin')).rejects.toThrow('keystore');
});

test('a salt is 16 bytes in hexadecimal', async () => {
  expect(await device.cryptography.createSalt()).toBe('0a'.repeat(16));
});

test('the hash is SHA-256', async () => {
  expect(await device.cryptography.hashText('abc')).toMatch(/^ba7816bf8f01cfea/);
});
