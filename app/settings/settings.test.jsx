import { screen } from '@testing-library/react-native';
import { getControl, renderApp, tap, type } from '@/dev/testing/app';

const PEOPLE = [{ name: 'Ana', budgetCents: 5000 }];

test('a new currency symbol converts nothing', async () => {
  await renderApp({ people: PEOPLE });
  await tap('Settings', /^Currency symbol/);
  await type('Symbol', '£');
  await tap('Save', 'Back');
  expect(getControl('Ana, No gifts yet, £0.00 / £50.00')).toBeVisible();
});

test('Delete all data returns to the first screen', async () => {
  await renderApp({ people: PEOPLE });
  await tap('Settings', 'Delete all data');
  await type('Type DELETE to confirm', 'delete ');
  await tap('Delete everything');
  expect(screen.getByText("Add the first person you're shopping for")).toBeVisible();
});

test('About shows the version', async () => {
  await renderApp();
  await tap('Settings', 'About and privacy');
  expect(screen.getByText('Version 1.0.0')).toBeVisible();
});
