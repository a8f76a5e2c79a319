/** Random data for property tests. */
import * as fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { STATUSES } from '@/constants/statuses';
import { cleanLine } from '@/domain/text';

// Includes the zip signatures, which a reader must not mistake for the end of an entry.
const ZIP_SIGNATURES = [0x50, 0x4b, 7, 8, 0x50, 0x4b, 3, 4, 0x50, 0x4b, 1, 2, 0x50, 0x4b, 5, 6];
const PHOTO_NAMES = [1, 2, 3].map((index) => `00000000-0000-7000-8000-00000000000${index}.jpg`);

const textArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom(...'"\'\\<&/ é🧸'),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    ),
    maxLength: 12,
  })
  .map((text) => cleanLine(`x${text}`).normalize());
const centsArbitrary = fc.option(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }));
const photoNameArbitrary = fc.option(fc.constantFrom(...PHOTO_NAMES), { freq: 2 });

const giftArbitrary = fc.record({
  title: textArbitrary,
  status: fc.constantFrom(...STATUSES),
  priceCents: centsArbitrary,
  store: fc.constantFrom('Target', 'Toy Barn 🧸', undefined),
  link: fc.option(textArbitrary),
  notes: fc.array(textArbitrary, { maxLength: 2 }).map((lines) => lines.join('\n')),
  photoName: photoNameArbitrary,
  daysAgo: fc.nat(400),
});

/** People in the form that `addPeople` takes. */
export const peopleArbitrary = fc.array(
  fc.record({
    name: textArbitrary,
    group: fc.constantFrom('Family', 'Work', undefined),
    budgetCents: centsArbitrary,
    notes: textArbitrary,
    photoName: photoNameArbitrary,
    gifts: fc.array(giftArbitrary, { maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 5 },
);

/** The files of the photos that `peopleArbitrary` refers to, as `[name, bytes]` entries. */
export const photoFilesArbitrary = fc.tuple(
  ...PHOTO_NAMES.map((name) =>
    fc
      .uint8Array({ maxLength: 300 })
      .map((bytes) => [name, new Uint8Array([0xff, 0xd8, ...ZIP_SIGNATURES, ...bytes])]),
  ),
);
