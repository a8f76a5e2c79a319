/** Re-encodes images. The output holds pixels only, so EXIF data and location are dropped. */
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { UnreadableImageError } from '@/domain/errors';

const JPEG_QUALITY = 0.8;

/**
 * Writes the image at `uri` to a cached JPEG whose long side is at most `maxPixels`.
 * @returns {Promise<{ uri: string, base64?: string }>}
 * @throws {UnreadableImageError} If the image cannot be decoded.
 */
export async function encodeJpeg(uri, { maxPixels, base64 = false }) {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects = [context];

  async function renderImage() {
    const image = await context.renderAsync().catch((cause) => {
      throw new UnreadableImageError({ cause });
    });
    nativeObjects.push(image);
    return image;
  }

  try {
    // The size is known only after rendering, which applies the orientation.
    let image = await renderImage();
    const { width, height } = image;
    // resize also upscales, and it distorts when given both dimensions.
    if (Math.max(width, height) > maxPixels) {
      context.resize(width >= height ? { width: maxPixels } : { height: maxPixels });
      image = await renderImage();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
