import { cleanLine, getInitials, getMonogram, toNameKey, toSearchKey, truncateText } from './text';

test.each([
  ['\uFEFF  Ana\u00A0\tLee\u200B ', 'Ana Lee'],
  ['An\u0000a', 'Ana'],
  ['An\u200Da', 'Ana'],
  ['Ana\uD83D', 'Ana\uFFFD'],
  ['👩‍👧', '👩‍👧'],
])('cleanLine turns %j into %j', (text, expectedText) => {
  expect(cleanLine(text)).toBe(expectedText);
});

test('truncateText never splits an emoji', () => {
  expect(truncateText('a👨‍👩‍👧‍👦🇸🇪b', 3)).toBe('a👨‍👩‍👧‍👦🇸🇪');
});

test.each([
  ['CAFÉ', 'cafe\u0301'],
  ['МАГАЗИН', ' магазин '],
  ['ΚΟΣΜΟΣ', 'κοσμοσ'],
  ['Macy’s', "MACY'S"],
])('"%s" and "%s" are the same name', (left, right) => {
  expect(toNameKey(left)).toBe(toNameKey(right));
});

test('an accent makes another name', () => {
  expect(toNameKey('café')).not.toBe(toNameKey('cafe'));
});

test('a search key ignores accents', () => {
  expect(toSearchKey('Théière')).toBe('theiere');
});

test.each([
  ['Grandpa Old Joe', 'GJ'],
  ['ana', 'A'],
  ['🎅', '🎅'],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test("a store's monogram is its emoji", () => {
  expect(getMonogram('Toy Barn 🧸')).toBe('🧸');
});
