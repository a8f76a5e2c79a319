import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function createFile(...pathParts) {
  const file = new File(...pathParts);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///cache/a' }] }, 'file:///cache/a'],
  [{ canceled: true, assets: null }, null],
])('the picker result %j gives %s', async (result, expectedUri) => {
  getDocumentAsync.mockResolvedValue(result);
  expect(await files.pickDocument()).toBe(expectedUri);
});

test('a share file replaces an earlier one of the same name', async () => {
  files.createShareFile('Ana.giftlist').append(new TextEncoder().encode('old'));
  const file = files.createShareFile('Ana.giftlist');
  file.append(new TextEncoder().encode('new'));
  expect(await files.readText(file.uri)).toBe('new');
});

test('appended bytes can be read back at any offset', () => {
  const file = files.createShareFile('backup.zip');
  file.append(new Uint8Array([1, 2]));
  file.append(new Uint8Array([3, 4]));
  const reader = files.openReader(file.uri);
  expect([reader.size, [...reader.read(1, 2)], [...reader.read(0, 1)]]).toEqual([4, [2, 3], [1]]);
});

test('a file outside the cache is never deleted', () => {
  const file = createFile(Paths.document, 'garland.db');
  files.deleteCachedFile(file.uri);
  expect(file.exists).toBe(true);
});

test('clearing transfers keeps a pending camera result', () => {
  const entries = ['Shares', 'DocumentPicker', 'ImagePicker'].map((name) =>
    createFile(Paths.cache, name, 'a'),
  );
  files.clearTransfers();
  expect(entries.map((file) => file.exists)).toEqual([false, false, true]);
});

test('clearing temporary files leaves none that can hold user content', () => {
  const directoryNames = [
    'Shares',
    'DocumentPicker',
    'ImagePicker',
    'ImageManipulator',
    'Contacts',
    'Images',
  ];
  const entries = [
    ...directoryNames.map((name) => createFile(Paths.cache, name, 'a')),
    createFile(Paths.document, 'Inbox', 'a'),
  ];
  files.clearTemporaryFiles();
  expect(entries.filter((file) => file.exists)).toEqual([]);
});
