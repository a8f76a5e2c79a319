import {
  parseCurrencySymbol,
  parseLink,
  parseNotes,
  parseRecipientName,
  parseStoreName,
} from './fields';

test('an emoji counts as one character', () => {
  expect(parseStoreName('👨‍👩‍👧‍👦'.repeat(40))).toBe('👨‍👩‍👧‍👦'.repeat(40));
});

test('a name past its limit is refused with the limit', () => {
  expect(() => parseRecipientName('a'.repeat(61))).toThrow('Use 60 characters or fewer.');
});

test('stacked combining marks do not get past the limit', () => {
  expect(() => parseRecipientName(`a${'\u0301'.repeat(5000)}`)).toThrow(
    'Use 60 characters or fewer.',
  );
});

test('a name of invisible characters is empty', () => {
  expect(() => parseRecipientName('\u200B \u2060')).toThrow('Enter a name.');
});

test('notes keep their line breaks', () => {
  expect(parseNotes(' one\r\ntwo ')).toBe('one\ntwo');
});

test('a blank link is null', () => {
  expect(parseLink(' ')).toBeNull();
});

test('a currency symbol cannot contain a digit', () => {
  expect(() => parseCurrencySymbol('$1')).toThrow("A symbol can't contain digits.");
});
