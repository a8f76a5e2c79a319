import * as fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import amountCases from '@/dev/fixtures/amounts.json';
import { UserError } from './errors';
import { formatAmountInput, formatMoney, parseAmount } from './money';

const US_FORMAT = { currencySymbol: '$', decimalSeparator: '.', groupSeparator: ',' };
const FORMATS = [
  US_FORMAT,
  { currencySymbol: '€', decimalSeparator: ',', groupSeparator: '.' },
  { currencySymbol: 'kr', decimalSeparator: ',', groupSeparator: '\u202F' },
  { currencySymbol: 'CHF', decimalSeparator: '.', groupSeparator: '’' },
];
const centsArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });

describe('parseAmount', () => {
  test.each(amountCases.filter(({ expectedCents }) => expectedCents !== 'error'))(
    'reads "$text" with separator "$decimalSeparator" as $expectedCents',
    ({ text, decimalSeparator, expectedCents }) => {
      expect(parseAmount(text, { decimalSeparator })).toBe(expectedCents);
    },
  );

  test.each(amountCases.filter(({ expectedCents }) => expectedCents === 'error'))(
    'refuses "$text" with separator "$decimalSeparator"',
    ({ text, decimalSeparator }) => {
      expect(() => parseAmount(text, { decimalSeparator })).toThrow(UserError);
    },
  );

  test.each([
    ['\u200E25\u00A0€', 2500],
    ['２５．５０', 2550],
    ['٢٥٫٥', 2550],
    ['1,00,000', 10_000_000],
    ['US$ 7', 700],
  ])('reads pasted text "%s" as %i', (text, expectedCents) => {
    expect(parseAmount(text, US_FORMAT)).toBe(expectedCents);
  });

  test.each([
    ['12.505', 'Use at most two decimals.'],
    ['0,250', 'Use at most two decimals.'],
    ['-5', "An amount can't be negative."],
    ['1,000,000', 'Enter 999999.99 or less.'],
    ['1,250,50', 'Enter an amount, like 25 or 19.99.'],
    ['1e3', 'Enter an amount, like 25 or 19.99.'],
    ['99¢', 'Enter an amount, like 25 or 19.99.'],
    ['$', 'Enter an amount, like 25 or 19.99.'],
  ])('names the cause for "%s"', (text, expectedMessage) => {
    expect(() => parseAmount(text, US_FORMAT)).toThrow(expectedMessage);
  });

  test('reads back every displayed amount', () => {
    fc.assert(
      fc.property(centsArbitrary, fc.constantFrom(...FORMATS), (cents, format) => {
        expect(parseAmount(formatMoney(cents, format), format)).toBe(cents);
      }),
    );
  });

  test('reads back every prefilled amount', () => {
    fc.assert(
      fc.property(centsArbitrary, fc.constantFrom(...FORMATS), (cents, format) => {
        expect(parseAmount(formatAmountInput(cents, format.decimalSeparator), format)).toBe(cents);
      }),
    );
  });
});

test.each([
  [0, '$0.00'],
  [-750, '−$7.50'],
  [123_456_789, '$1,234,567.89'],
])('formatMoney shows %i as %s', (cents, expectedText) => {
  expect(formatMoney(cents, US_FORMAT)).toBe(expectedText);
});
