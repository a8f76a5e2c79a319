import { fireEvent, screen } from '@testing-library/react-native';
import {
  dispatch,
  getControl,
  listOutputs,
  queryControl,
  renderApp,
  startApp,
  tap,
  type,
} from '@/dev/testing/app';
import { createImage, createJpegBytes } from '@/dev/testing/services';

async function openGift(photoName) {
  const app = await renderApp({
    people: [{ name: 'Ana', gifts: [{ title: 'Mug', photoName }] }],
    prepare: ({ state }) => photoName && state.photoFiles.set(photoName, createJpegBytes('old')),
  });
  app.state.chooseImage = async () => createImage('new');
  await tap(/^Ana,/, /^Mug,/);
  return app;
}

function listStoredPhotos({ state }) {
  return [...state.photoFiles.values()];
}

test.each(['Choose from library', 'Take photo', 'Paste image'])(
  '"%s" replaces the photo and its file',
  async (source) => {
    const app = await openGift('old.jpg');
    app.state.clipboardImage = createImage('new');
    await tap('Change photo', source, 'Save');
    expect(listStoredPhotos(app)).toEqual([createJpegBytes('new')]);
  },
);

test('Paste is not offered while the clipboard holds no image', async () => {
  await openGift();
  await tap('Add photo');
  expect([queryControl('Take photo'), queryControl('Paste image')].map(Boolean)).toEqual([
    true,
    false,
  ]);
});

test('Remove deletes the file on Save', async () => {
  const app = await openGift('old.jpg');
  await tap('Change photo', 'Remove photo', 'Save');
  expect(listStoredPhotos(app)).toEqual([]);
});

test('discarding the form keeps the old photo and deletes the new one', async () => {
  const app = await openGift('old.jpg');
  await tap('Change photo', 'Take photo', 'Back', 'Discard');
  expect(listStoredPhotos(app)).toEqual([createJpegBytes('old')]);
});

test('a cancelled picker is not an error', async () => {
  const app = await openGift();
  app.state.chooseImage = async () => null;
  await tap('Add photo', 'Choose from library');
  expect(getControl('Add photo')).toBeEnabled();
});

test('an unreadable picture gets a message', async () => {
  const app = await openGift();
  app.state.chooseImage = async () => ({ base64: 'AAAA' });
  await tap('Add photo', 'Choose from library');
  expect(screen.getByText("That picture can't be read. Try another one.")).toBeVisible();
});

test('a denied camera gets an explanation with Open settings', async () => {
  const app = await openGift();
  app.state.isCameraAllowed = false;
  await tap('Add photo', 'Take photo', 'Open settings');
  expect(listOutputs(app, 'systemSettings')).toHaveLength(1);
});

test('a missing file shows the placeholder', async () => {
  await openGift('old.jpg');
  await tap('Change photo', 'View photo');
  await dispatch(() =>
    fireEvent(screen.getByTestId('photo'), 'error', { nativeEvent: { error: 'no file' } }),
  );
  expect(screen.getByText('This photo is missing')).toBeVisible();
});

describe('when the app is ended while the camera is open', () => {
  async function restartBehindCamera() {
    const app = await openGift();
    await type('Notes', 'Half typed');
    app.state.chooseImage = () => new Promise(() => {});
    await tap('Add photo', 'Take photo');
    app.state.pendingImage = createImage('pending');
    await startApp(app);
    return app;
  }

  test('the form reopens with its text and the photo', async () => {
    const app = await restartBehindCamera();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half typed');
    await tap('Save');
    expect(listStoredPhotos(app)).toEqual([createJpegBytes('pending')]);
  });

  test('a result that reaches the closed form first does not delete the draft', async () => {
    const app = await openGift();
    await type('Notes', 'Half typed');
    let resolveCamera;
    app.state.chooseImage = () => new Promise((resolve) => (resolveCamera = resolve));
    await tap('Add photo', 'Take photo');
    await screen.unmountAsync();
    await dispatch(() => resolveCamera(createImage('late')));
    await startApp(app);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half typed');
  });

  test('the form reopens only once', async () => {
    const app = await restartBehindCamera();
    await tap('Save');
    await startApp(app);
    expect(screen.queryByLabelText('Notes')).toBeNull();
  });
});
