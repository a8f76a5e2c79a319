import { LIST_FILE_LIMITS } from '@/constants/limits';
import { readFixture } from '@/dev/testing/services';
import { parseListFile } from './listFile';

const FAMILY_TEXT = readFixture('family-v1.giftlist', 'utf8');

/** Parses the fixture after `change` has mutated its JSON. */
function parseChanged(change) {
  const file = JSON.parse(FAMILY_TEXT);
  change(file);
  return parseListFile(JSON.stringify(file));
}

test('amounts become cents', () => {
  const { recipients, gifts } = parseListFile(FAMILY_TEXT);
  expect(recipients.map((recipient) => recipient.budgetCents)).toEqual([6000, null]);
  expect(gifts.map((gift) => gift.priceCents)).toEqual([3999, 2001, null, 1999, 0]);
});

test('a byte-order mark and Windows line endings change nothing', () => {
  expect(parseListFile(`\uFEFF${FAMILY_TEXT.replaceAll('\n', '\r\n')}`)).toEqual(
    parseListFile(FAMILY_TEXT),
  );
});

test('unknown fields are dropped', () => {
  expect(parseChanged((file) => (file.gifts[0].photoName = '../garland.db'))).toEqual(
    parseListFile(FAMILY_TEXT),
  );
});

test('optional fields may be absent', () => {
  const text = JSON.stringify({
    format: 'giftlist',
    version: 1,
    recipients: [{ id: 'a', name: 'Ana' }],
    gifts: [{ id: 'b', recipientId: 'a', title: 'Mug', status: 'todo' }],
  });
  expect(parseListFile(text).gifts[0]).toMatchObject({
    priceCents: null,
    storeId: null,
    link: null,
    notes: '',
    photoUri: null,
  });
});

test('an unknown group or store is read as none', () => {
  const { recipients, gifts } = parseChanged((file) =>
    Object.assign(file, { groups: [], stores: [] }),
  );
  expect([recipients[0].groupId, gifts[0].storeId]).toEqual([null, null]);
});

test.each([
  'https://shop.example/a.jpg',
  'file:///photos/a.jpg',
  'data:image/svg+xml;base64,AA',
  7,
])('the photoUri %j is ignored', (photoUri) => {
  expect(parseChanged((file) => (file.gifts[0].photoUri = photoUri)).gifts[0].photoUri).toBeNull();
});

test.each([
  ['another format', (file) => (file.format = 'todo'), 'another format'],
  ['a newer version', (file) => (file.version = 2), 'newer version of Garland'],
  ['a version as text', (file) => (file.version = '1'), 'version is missing or unknown'],
  ['no gifts array', (file) => delete file.gifts, '“gifts” field'],
  [
    'an unknown status',
    (file) => (file.gifts[1].status = 'lost'),
    'Gift 2 has an invalid “status”',
  ],
  ['a negative price', (file) => (file.gifts[0].price = -1), 'Gift 1 has an invalid “price”'],
  ['a third decimal', (file) => (file.gifts[0].price = 1.005), 'Gift 1 has an invalid “price”'],
  [
    'a budget of a million',
    (file) => (file.recipients[0].budget = 1e6),
    'Person 1 has an invalid “budget”',
  ],
  ['a blank name', (file) => (file.recipients[1].name = ' '), 'Person 2 has an invalid “name”'],
  ['an invalid date', (file) => (file.gifts[0].createdAt = 'today'), 'invalid “createdAt”'],
  ['a duplicate id', (file) => (file.gifts[1].id = file.gifts[0].id), 'gifts have the same id'],
  ['an absent recipient', (file) => file.recipients.shift(), '“Scarf” is for a person who'],
  ['2,001 people', (file) => (file.recipients = Array(2001).fill(0)), 'more than 2,000 people'],
  ['20,001 gifts', (file) => (file.gifts = Array(20_001).fill(0)), 'more than 20,000 gifts'],
])('a file with %s is refused with the cause', (description, change, expectedCause) => {
  expect(() => parseChanged(change)).toThrow(expectedCause);
});

test.each([
  ['truncated JSON', FAMILY_TEXT.slice(0, 500), "isn't valid JSON"],
  ['JSON null', 'null', 'another format'],
  ['a zip archive', 'PK\x03\x04', 'Restore a backup'],
])('%s is refused with the cause', (description, text, expectedCause) => {
  expect(() => parseListFile(text)).toThrow(expectedCause);
});

test('the size limit counts bytes, not characters', () => {
  expect(() => parseListFile('é'.repeat(LIST_FILE_LIMITS.bytes / 2 + 1))).toThrow(
    'larger than 50 MB',
  );
});
