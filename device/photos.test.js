import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { UnreadableImageError } from '@/domain/errors';
import { photos } from './photos';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Makes the next manipulation decode an image of `size`, and returns its native objects. */
function mockImage(size) {
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async ({ base64 }) => {
      const file = new File(Paths.cache, 'encoded.jpg');
      file.write('encoded');
      return { uri: file.uri, base64: base64 ? 'ZW5jb2RlZA==' : undefined };
    }),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  return { context, image };
}

function createSource(directory = Paths.cache) {
  const file = new File(directory, 'source.heic');
  file.write('original with location');
  return file;
}

afterEach(() => photos.deleteAll());

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 1600, height: 900 }, []],
  [{ width: 200, height: 100 }, []],
])('an image of %j is resized with %j', async (size, expectedCalls) => {
  const { context } = mockImage(size);
  await photos.saveImage('a.jpg', createSource(), 1600);
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('the stored file is the re-encoded one, even for a small image', async () => {
  mockImage({ width: 10, height: 10 });
  await photos.saveImage('a.jpg', createSource(), 1600);
  expect(await new File(photos.getUri('a.jpg')).text()).toBe('encoded');
});

test.each([
  ['in the cache is deleted', () => Paths.cache, false],
  ['elsewhere is kept', () => Paths.document, true],
])('a source %s', async (description, getDirectory, expectedExists) => {
  mockImage({ width: 10, height: 10 });
  const source = createSource(getDirectory());
  await photos.saveImage('a.jpg', source, 1600);
  expect(source.exists).toBe(expectedExists);
});

test('a base64 image is decoded from a temporary file, which is then deleted', async () => {
  mockImage({ width: 10, height: 10 });
  await photos.saveImage('a.jpg', { base64: 'AAAA' }, 1600);
  const [uri] = ImageManipulator.manipulate.mock.lastCall;
  expect([uri.startsWith(Paths.cache.uri), new File(uri).exists]).toEqual([true, false]);
});

test('a decoding failure is an UnreadableImageError, and releases the context', async () => {
  const { context } = mockImage({});
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(photos.saveImage('a.jpg', createSource(), 1600)).rejects.toThrow(
    UnreadableImageError,
  );
  expect(context.release).toHaveBeenCalled();
});

test('a failure to write is not reported as an unreadable image', async () => {
  const { image } = mockImage({ width: 10, height: 10 });
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(photos.saveImage('a.jpg', createSource(), 1600)).rejects.toThrow('ENOSPC');
});

test('reading for a share resizes and leaves the stored photo alone', async () => {
  photos.writeBytes('a.jpg', new Uint8Array([1, 2]));
  const { context } = mockImage({ width: 1600, height: 1200 });
  expect(await photos.readAsBase64('a.jpg', 800)).toBe('ZW5jb2RlZA==');
  expect(context.resize).toHaveBeenCalledWith({ width: 800 });
  expect(photos.getSize('a.jpg')).toBe(2);
});

test("a photo is found after the document directory's path changes", async () => {
  photos.writeBytes('a.jpg', new Uint8Array([1, 2]));
  const movedDocuments = new Directory(Paths.cache, 'new-container');
  movedDocuments.create();
  await new Directory(Paths.document, 'photos').move(movedDocuments);
  const getDocument = jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDocuments);
  expect(await new File(photos.getUri('a.jpg')).bytes()).toEqual(new Uint8Array([1, 2]));
  getDocument.mockRestore();
});

test('a missing photo has no size, and deleting it is not an error', () => {
  photos.deletePhoto('missing.jpg');
  expect([photos.getSize('missing.jpg'), photos.listNames()]).toEqual([null, []]);
});
