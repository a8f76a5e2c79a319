/** Stored photos. Rows hold only a file name, because the document directory's path can change. */
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { isStorageFull, UnreadableImageError } from '@/domain/errors';
import { deleteCachedFile, deleteIfPresent, getCacheFile } from './cache';
import { encodeJpeg } from './jpegEncoder';

function getDirectory() {
  return new Directory(Paths.document, 'photos');
}

function getFile(name) {
  return new File(getDirectory(), name);
}

function getWritableFile(name) {
  getDirectory().create({ idempotent: true, intermediates: true });
  return getFile(name);
}

async function saveFromUri(name, uri, maxPixels) {
  try {
    const jpeg = await encodeJpeg(uri, { maxPixels });
    await new File(jpeg.uri).move(getWritableFile(name));
  } finally {
    deleteCachedFile(uri);
  }
}

function writeBase64(name, base64) {
  const file = getCacheFile('Images', name);
  try {
    file.write(base64, { encoding: 'base64' });
  } catch (error) {
    // The library reports invalid base64 and a full disk with the same exception type.
    throw isStorageFull(error) ? error : new UnreadableImageError({ cause: error });
  }
  return file.uri;
}

export const photos = {
  getUri: (name) => getFile(name).uri,

  /** Returns the size in bytes, or null if the file is missing. */
  getSize(name) {
    const file = getFile(name);
    return file.exists ? file.size : null;
  },

  listNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  /** Stores `image`, which is `{ uri }` or `{ base64 }`, as a JPEG. A cached source is deleted. */
  saveImage: async (name, image, maxPixels) =>
    saveFromUri(name, image.uri ?? writeBase64(name, image.base64), maxPixels),

  /** Returns a stored photo as base64 JPEG with a long side of at most `maxPixels`. */
  async readAsBase64(name, maxPixels) {
    const jpeg = await encodeJpeg(getFile(name).uri, { maxPixels, base64: true });
    deleteCachedFile(jpeg.uri);
    return jpeg.base64;
  },

  readBytes: (name) => getFile(name).bytes(),
  writeBytes: (name, bytes) => getWritableFile(name).write(bytes),
  deletePhoto: (name) => deleteIfPresent(getFile(name)),

  async deleteAll() {
    deleteIfPresent(getDirectory());
    await Image.clearMemoryCache();
  },
};
