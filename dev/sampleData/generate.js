/** Seeded generators of larger samples. */
import { PRESET_STORE_NAMES } from '@/constants/presetStores';
import { STATUSES } from '@/constants/statuses';

const FIRST_NAMES =
  'Ada Bea Caleb Dara Émile Farah Gus Hana Ivo June Kofi Léa Milo Nia Omar Pia Rosa Sven Tess Uma'.split(
    ' ',
  );
const LAST_NAMES =
  'Abbott Baptiste Chen Dvořák Ellis Fujita García Haddad Ito Jensen Khan Lund Moreau Novak Ortiz Park Quinn Rossi'.split(
    ' ',
  );
const GROUP_NAMES = ['Family', 'Friends', 'Work', 'School', 'Neighbors', undefined];
const ADJECTIVES = 'Wool Wooden Tiny Deluxe Red Vintage Travel Cozy Glass Garden'.split(' ');
const NOUNS = 'scarf puzzle mug lamp kite book blanket teapot robot candle socks game'.split(' ');
const STORE_NAMES = [...PRESET_STORE_NAMES.slice(0, 9), undefined];

export const SAMPLE_SIZES = {
  small: { personCount: 35, giftCount: 150, seed: 11 },
  large: { personCount: 350, giftCount: 1500, seed: 12 },
};

/** Returns `nextInteger(limit)`, a linear congruential generator of integers below `limit`. */
function createRandom(seed) {
  let value = seed;
  return (limit) => {
    value = (Math.imul(value, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((value / 2 ** 32) * limit);
  };
}

function createName(index) {
  const lastName = LAST_NAMES[Math.floor(index / FIRST_NAMES.length + index) % LAST_NAMES.length];
  return `${FIRST_NAMES[index % FIRST_NAMES.length]} ${lastName}`;
}

/** Returns people in the form that `addPeople` takes, with the gifts spread evenly among them. */
export function generatePeople({ personCount, giftCount, seed }) {
  const nextInteger = createRandom(seed);
  const pick = (values) => values[nextInteger(values.length)];
  const people = Array.from({ length: personCount }, (_, index) => ({
    name: createName(index),
    group: pick(GROUP_NAMES),
    budgetCents: nextInteger(5) === 0 ? null : (10 + nextInteger(20)) * 1000,
    gifts: [],
  }));
  for (let index = 0; index < giftCount; index += 1) {
    people[index % personCount].gifts.push({
      title: `${pick(ADJECTIVES)} ${pick(NOUNS)}`,
      status: nextInteger(3) === 0 ? 'todo' : pick(STATUSES),
      priceCents: nextInteger(10) === 0 ? null : 299 + nextInteger(6000),
      store: pick(STORE_NAMES),
      notes: nextInteger(4) === 0 ? `Or the ${pick(ADJECTIVES).toLowerCase()} one` : '',
      daysAgo: 1 + nextInteger(30),
    });
  }
  return people;
}

export function generateContacts(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `contact-${index}`,
    name: createName(index),
  }));
}
