/** device/photos.js on `photoFiles`, a Map from name to bytes. */
import { UnreadableImageError } from '@/domain/errors';
import { decodeBase64, encodeBase64 } from './base64';

/** Accepts bytes that start like a JPEG and returns them unchanged. */
async function copyJpeg(bytes) {
  if (bytes[0] !== 0xff || bytes[1] !== 0xd8) throw new Error('bytes are not a JPEG');
  return bytes;
}

/** `encodeJpeg(bytes, maxPixels)` resolves to JPEG bytes, or rejects for an invalid image. */
export function createPhotosStandIn(photoFiles, encodeJpeg = copyJpeg) {
  async function encode(readBytes, maxPixels) {
    try {
      return await encodeJpeg(readBytes(), maxPixels);
    } catch (cause) {
      throw new UnreadableImageError({ cause });
    }
  }

  return {
    getUri: (name) => `file:///documents/photos/${name}`,
    getSize: (name) => photoFiles.get(name)?.length ?? null,
    listNames: () => [...photoFiles.keys()],
    async saveImage(name, { base64 }, maxPixels) {
      photoFiles.set(name, await encode(() => decodeBase64(base64), maxPixels));
    },
    readAsBase64: async (name, maxPixels) =>
      encodeBase64(await encode(() => photoFiles.get(name), maxPixels)),
    readBytes: async (name) => photoFiles.get(name),
    writeBytes: (name, bytes) => photoFiles.set(name, bytes),
    deletePhoto: (name) => photoFiles.delete(name),
    deleteAll: async () => photoFiles.clear(),
  };
}
