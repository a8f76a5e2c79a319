import * as fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import noteCases from '@/dev/fixtures/note-lines.json';
import { parseGiftTitle } from './fields';
import { formatMoney } from './money';
import { parseNote } from './note';

const US_FORMAT = { currencySymbol: '$', decimalSeparator: '.', groupSeparator: ',' };

function parseLine(text, format = US_FORMAT) {
  return parseNote(text, format).gifts[0];
}

test.each(noteCases)('parses $text', ({ text, expectedGifts, ...format }) => {
  expect(parseNote(text, format).gifts).toEqual(expectedGifts);
});

test.each([
  ['Scarf$25', 'Scarf', 2500],
  ['Scarf, 25.00', 'Scarf', 2500],
  ['Scarf,25.00', 'Scarf', 2500],
  ['Scarf — $ 25', 'Scarf', 2500],
  ['Scarf (about $25).', 'Scarf', 2500],
  ['Scarf for about 25 Euros', 'Scarf', 2500],
  ['Scarf\u00A0$25\u200B', 'Scarf', 2500],
  ['Scarf CA$25', 'Scarf', 2500],
  ['Sticker $.99', 'Sticker', 99],
  ['Roundabout $25', 'Roundabout', 2500],
  ['PlayStation 5 499.99', 'PlayStation 5', 49999],
  ['Sofa $1 299.99', 'Sofa', 129999],
  ['iPhone 15-$799', 'iPhone 15', 79900],
  ['Sofa 1\u202F299,99 €', 'Sofa', 129999],
  ['Lego set 4x4 €30', 'Lego set 4x4', 3000],
  ['(3) **Big** kite $9', 'Big kite', 900],
  ['✅ [x] Kite $9', 'Kite', 900],
  ['👨‍👩‍👧 photo frame $9', '👨‍👩‍👧 photo frame', 900],
])('reads "%s" as "%s" for %i cents', (text, title, priceCents) => {
  expect(parseLine(text)).toMatchObject({ title, priceCents, isIncluded: true });
});

test.each([
  'Perfume $20-$30',
  'Perfume 20-30 dollars',
  'Gum 99¢',
  'Puzzle $15 500',
  'Firmware v2.50',
  'Party on 24.12.26',
  'Candle (large, $14)',
  '2*4*6 blocks',
  'Total Recall',
  'Scarf $12.505',
])('leaves "%s" as typed, with no price', (text) => {
  expect(parseLine(text)).toMatchObject({ title: text, priceCents: null, isIncluded: true });
});

test('does not suggest the cents of a dictated amount as the price', () => {
  expect(parseLine('Mug 12 dollars 50').suggestedPriceCents).toBeNull();
});

test.each(['Total: 1,200', 'TOTAL 85', 'Total for Mom: $80', 'Subtotal = $5'])(
  '"%s" starts unchecked',
  (text) => {
    expect(parseLine(text).isIncluded).toBe(false);
  },
);

test('only suggests an amount whose space may group thousands', () => {
  const gift = parseLine('Switch 2 469,99 €', { currencySymbol: '€', decimalSeparator: ',' });
  expect(gift).toMatchObject({
    title: 'Switch 2 469,99 €',
    priceCents: null,
    suggestedPriceCents: 46999,
  });
});

test.each([
  ['Lamp: https://shop.example/a?b=1.', 'Lamp', 'https://shop.example/a?b=1'],
  ['Lamp (https://shop.example/a)', 'Lamp', 'https://shop.example/a'],
  ['[Lamp](https://shop.example/a)', 'Lamp', 'https://shop.example/a'],
  ['https://shop.example/a - Lamp', 'Lamp', 'https://shop.example/a'],
  ['https://shop.example/Lamp_(red)', 'shop.example', 'https://shop.example/Lamp_(red)'],
])('takes the link from "%s"', (text, title, link) => {
  expect(parseLine(text)).toMatchObject({ title, link, isIncluded: true });
});

test('takes the price before it truncates the title', () => {
  expect(parseLine(`${'🧸'.repeat(130)} $25`)).toMatchObject({
    title: '🧸'.repeat(120),
    priceCents: 2500,
  });
});

test('counts the lines past 100 gifts, without the blank ones', () => {
  const { gifts, overflowLineCount } = parseNote('Socks\n\n'.repeat(103), US_FORMAT);
  expect([gifts.length, overflowLineCount]).toEqual([100, 3]);
});

// A quadratic pattern would take minutes on these, and so exceed the test timeout.
test.each([
  'a',
  '1',
  '1,',
  '$',
  '$1 ',
  '*a ',
  'a*',
  '(',
  'for ',
  'x - ',
  '\u200D',
  '\u0301\u0316',
  'http://',
  '[',
])('parses a 200,000-character line of "%s"', (unit) => {
  const { gifts } = parseNote(`x${unit.repeat(200_000 / unit.length)} $5`, US_FORMAT);
  expect(gifts).toHaveLength(1);
});

test('recovers any title and price from a formatted line', () => {
  const titleArbitrary = fc.stringMatching(/^[A-Z][a-z]{3,12}( [A-Z][a-z]{5,8})?$/);
  const lineArbitrary = fc.record({
    marker: fc.constantFrom('', '- ', '• ', '12. ', '3) ', '- [ ] ', '\t'),
    title: titleArbitrary,
    separator: fc.constantFrom(' ', ' - ', ': ', ', ', ' for ', '\t'),
    priceCents: fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
  });
  fc.assert(
    fc.property(lineArbitrary, ({ marker, title, separator, priceCents }) => {
      const line = marker + title + separator + formatMoney(priceCents, US_FORMAT);
      expect(parseLine(line)).toMatchObject({ title, priceCents });
    }),
  );
});

test('gives every gift a valid title for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (text) => {
      for (const { title } of parseNote(text, US_FORMAT).gifts)
        expect(parseGiftTitle(title)).toBe(title);
    }),
  );
});
