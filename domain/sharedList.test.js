import { listIds } from './collections';
import { createTestServices } from '@/dev/testing/services';
import { buildListFileName, buildSharedList, formatListText } from './sharedList';

test.each([
  ["Jo/Pat & O'Neil", 'Jo-Pat-ONeil.giftlist'],
  ['10" skillet <cast iron>', '10-skillet-cast-iron.giftlist'],
  ['../[a]|b%', 'a-b.giftlist'],
  ['Zoë', 'Zoë.giftlist'],
  ['🎄', 'Gifts.giftlist'],
])('the list "%s" is named %s', (listName, expectedName) => {
  expect(buildListFileName(listName)).toBe(expectedName);
});

test('a file name fits in 255 bytes', () => {
  expect(Buffer.byteLength(buildListFileName('𠮷'.repeat(60)))).toBeLessThanOrEqual(255);
});

test('the text form lists each gift under its person', async () => {
  const gifts = [
    { title: 'Scarf', status: 'wrapped', priceCents: 2500, store: 'Target', link: 'shop.example' },
    { title: 'Mug', notes: 'Blue' },
  ];
  const { repository } = await createTestServices({
    people: [{ name: 'Ana', budgetCents: 5000, gifts }],
  });
  const data = repository.getSnapshot();
  const list = buildSharedList(data, {
    recipientIds: new Set(listIds(data.recipients)),
    includesPrices: true,
    includesNotes: true,
  });
  expect(formatListText(list, { title: 'Family', formatCents: (cents) => `$${cents / 100}` })).toBe(
    '🎁 Family\n\nAna · Budget $50\n• Mug · To do\n   Blue\n• Scarf · $25 · Target · Wrapped\n   shop.example',
  );
});
