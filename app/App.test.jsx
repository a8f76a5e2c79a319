import { screen } from '@testing-library/react-native';
import { getControl, renderApp, startApp, tap } from '@/dev/testing/app';

test('a failed open shows its cause, and Try again opens the data', async () => {
  const { state } = await renderApp({
    people: [{ name: 'Ana' }],
    prepare(services) {
      services.state.sqlite.beforeCall = () => Promise.reject(new Error('disk I/O error'));
    },
  });
  expect(screen.getByText(/disk I\/O error/)).toBeVisible();
  state.sqlite.beforeCall = () => {};
  await tap('Try again');
  expect(getControl(/^Ana,/)).toBeVisible();
});

test('a rendering error shows a screen with Try again', async () => {
  const { device } = await renderApp({
    people: [{ name: 'Ana', gifts: [{ title: 'Mug', photoName: 'a.jpg' }] }],
  });
  console.error.mockImplementation(() => {});
  device.photos.getUri = () => {
    throw new Error('rendering failed');
  };
  await tap('Progress');
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(getControl('Try again')).toBeVisible();
});

test('the app opens on the tab last used', async () => {
  const app = await renderApp();
  await tap('Stores');
  await startApp(app);
  expect(getControl('Stores')).toBeSelected();
});

test("the first launch takes the currency and separators of the device's region", async () => {
  await renderApp({
    people: [{ name: 'Ana', budgetCents: 125_000 }],
    locale: { currencySymbol: '€', decimalSeparator: ',', groupSeparator: '.' },
  });
  expect(getControl('Ana, No gifts yet, €0,00 / €1.250,00')).toBeVisible();
});
