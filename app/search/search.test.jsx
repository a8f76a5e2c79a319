import { screen } from '@testing-library/react-native';
import { listLabels, renderApp, tap, type } from '@/dev/testing/app';

const PEOPLE = [
  { name: 'Zoë', notes: 'Loves horses', gifts: [{ title: 'Théière', store: 'Etsy' }] },
  { name: 'Ben', gifts: [{ title: 'Kite', notes: 'The red one' }] },
];

async function search(query) {
  await renderApp({ people: PEOPLE });
  await tap('Search');
  await type('People, gifts, stores or notes', query);
}

test.each([
  ['ZOE', ['Zoë', 'Théière']],
  ['horses', ['Zoë']],
  ['theiere', ['Théière']],
  ['etsy', ['Théière']],
  [' red  kite ', ['Kite']],
])('"%s" finds %j', async (query, expectedNames) => {
  await search(query);
  expect(listLabels(/^(Zoë|Ben|Théière|Kite),/).map((label) => label.split(',')[0])).toEqual(
    expectedNames,
  );
});

test('a query that matches nothing says so', async () => {
  await search('%');
  expect(screen.getByText('No matches')).toBeVisible();
});
