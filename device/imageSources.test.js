import * as Clipboard from 'expo-clipboard';
import * as ImagePicker from 'expo-image-picker';
import { PermissionError } from '@/domain/errors';
import { imageSources } from './imageSources';

jest.mock('expo-clipboard', () => ({ getImageAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///a.jpg', exif: {} }] };

test.each([
  [PICKED, { uri: 'file:///a.jpg' }],
  [{ canceled: true, assets: null }, null],
])('the library result %j gives %j', async (result, expectedImage) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
  expect(await imageSources.pickFromLibrary()).toEqual(expectedImage);
});

test('a denied camera is a PermissionError, and is not launched', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(imageSources.takePhoto()).rejects.toThrow(PermissionError);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('denied storage access on old Android is a PermissionError', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );
  await expect(imageSources.takePhoto()).rejects.toThrow(PermissionError);
});

test.each([
  [PICKED, { uri: 'file:///a.jpg' }],
  [{ code: 'ERR_FAILED', message: 'failed' }, null],
])('the pending result %j gives %j', async (result, expectedImage) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await imageSources.getPendingImage()).toEqual(expectedImage);
});

test.each([
  [PICKED, { uri: 'file:///a.jpg' }],
  [{ canceled: true, assets: null }, null],
])(
  "with no pending result, this process's last result %j gives %j",
  async (result, expectedImage) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(null);
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(result);
    imageSources.pickFromLibrary();
    expect(await imageSources.getPendingImage()).toEqual(expectedImage);
  },
);

test.each([
  [{ data: 'data:image/jpeg;base64,AA\nAA' }, { base64: 'AA\nAA' }],
  [null, null],
])('the clipboard result %j gives %j', async (result, expectedImage) => {
  Clipboard.getImageAsync.mockResolvedValue(result);
  expect(await imageSources.readClipboardImage()).toEqual(expectedImage);
});
