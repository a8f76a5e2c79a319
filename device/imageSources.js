/** The library, the camera and the clipboard. Each returns an image for `photos.saveImage`, or null. */
import * as Clipboard from 'expo-clipboard';
import * as ImagePicker from 'expo-image-picker';
import { PermissionError } from '@/domain/errors';

const PICKER_OPTIONS = { mediaTypes: ['images'] };

/** A cancelled result has null `assets`, and a pending result may be null or an error object. */
function toImage(result) {
  const asset = result?.assets?.[0];
  return asset ? { uri: asset.uri } : null;
}

// When Android recreates the activity but keeps the process, the result goes to the original call.
let lastPickerResult = null;

async function launchPicker(launch) {
  lastPickerResult = launch(PICKER_OPTIONS);
  return toImage(await lastPickerResult);
}

export const imageSources = {
  /** The system picker needs no permission. */
  pickFromLibrary: () => launchPicker(ImagePicker.launchImageLibraryAsync),

  /** @throws {PermissionError} If camera access is denied. */
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new PermissionError('camera permission is not granted');
    try {
      return await launchPicker(ImagePicker.launchCameraAsync);
    } catch (error) {
      // Android 7 to 9 also ask for storage access here.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') throw new PermissionError(error.message);
      throw error;
    }
  },

  /** Returns the image that was chosen while Android had ended the app or its activity. */
  getPendingImage: async () =>
    toImage((await ImagePicker.getPendingResultAsync()) ?? (await lastPickerResult)),

  hasClipboardImage: () => Clipboard.hasImageAsync(),

  /** Returns null if the clipboard holds no image or the user declines the paste prompt. */
  async readClipboardImage() {
    const image = await Clipboard.getImageAsync({ format: 'jpeg' });
    return image && { base64: image.data.slice(image.data.indexOf(',') + 1) };
  },
};
