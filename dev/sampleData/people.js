/** Hand-written samples, in the form that `addPeople` takes. */

const TOY_BARN = 'Toy Barn 🧸';

function createGift(title, priceCents, store, status = 'todo', details = {}) {
  return { title, priceCents, store, status, daysAgo: 3, ...details };
}

export const FAMILY_PEOPLE = [
  {
    name: 'Ana',
    group: 'Family',
    budgetCents: 12000,
    notes: 'Size M. Loves green, has enough candles.',
    gifts: [
      createGift('Mug', 1250, 'Etsy'),
      createGift('Trail map print', 1900),
      createGift('Wool scarf', 2500, 'Target', 'shipping', {
        link: 'shop.example/scarf',
        notes: 'Forest green. Hide it in the hall closet.',
        picture: '🧣',
      }),
      createGift('Baking book', 3900, 'Barnes & Noble', 'wrapped'),
    ],
    pastGifts: [
      createGift('Candle set', 2800),
      createGift('Slippers', 3400),
      createGift('Puzzle', 3400),
    ],
  },
  {
    name: 'Grandpa Joe',
    group: 'Family',
    budgetCents: 10000,
    gifts: [
      createGift('Bird feeder', 4250, 'Home Depot', 'wrapped'),
      createGift('Fishing hat', 3000, 'REI', 'wrapped'),
    ],
    pastGifts: [createGift('Thermos', 3200), createGift('Crossword book', 1400)],
  },
  {
    name: 'Theo',
    group: 'Family',
    budgetCents: 15000,
    gifts: [
      createGift('Train set', 4999, TOY_BARN, 'purchased', {
        daysAgo: 0,
        notes: 'Wooden, not the battery one',
      }),
      createGift('Castle bricks', 5999, 'LEGO', 'received', { picture: '🏰' }),
      createGift('Rocket pajamas', 2200, 'Amazon', 'shipping'),
      createGift('Comic box', 2100, 'Amazon', 'purchased'),
      createGift('Chocolate coins', 1200, 'Target', 'wrapped'),
    ],
  },
  {
    name: 'Mila',
    group: 'Cousins',
    budgetCents: 8000,
    picture: '👧',
    gifts: [
      createGift('Dinosaur puzzle', 1899, TOY_BARN, 'todo', { notes: '100 pieces' }),
      createGift('Roller skates', 3999, TOY_BARN, 'todo', { notes: 'Size 2' }),
    ],
  },
  {
    name: 'Sam',
    group: 'Cousins',
    budgetCents: 6000,
    gifts: [
      createGift('Kite', 1299, TOY_BARN, 'todo', { notes: 'The red one' }),
      createGift('Headlamp', 2400, 'Target'),
      createGift('Joke book', null, 'Target'),
    ],
  },
  {
    name: 'Priya',
    group: 'Friends',
    budgetCents: 4000,
    gifts: [
      createGift('Tea sampler', 1800, 'Target', 'purchased'),
      createGift('Linen napkins', 1400, 'Etsy'),
    ],
  },
  {
    name: 'Marcus',
    group: 'Friends',
    gifts: [createGift('Hot sauce trio', 2800, 'Costco', 'received')],
  },
  { name: 'Noor', group: 'Friends', budgetCents: 3000, gifts: [] },
  {
    name: 'Mrs. Okafor',
    budgetCents: 2000,
    gifts: [createGift('Bookshop card', 2000, 'Barnes & Noble', 'wrapped')],
  },
];

const LONGEST_STORE_NAME = 'The Old Curiosity Shop on Station Road 🎄';
const LONGEST_TITLE =
  'Hand-carved walnut rocking horse with a real leather saddle, brass stirrups and a nameplate, in the extra-large size too';

/** The longest names and the largest amounts. */
export const EXTREME_PEOPLE = [
  {
    name: 'Great-Aunt Wilhelmina Featherstonehaugh-Montgomery the Third',
    group: 'Relatives we only ever see at Christmas!',
    budgetCents: 99_999_999,
    notes: 'Allergic to wool. '.repeat(30),
    gifts: [
      createGift(LONGEST_TITLE, 99_999_999, LONGEST_STORE_NAME, 'todo', {
        notes: 'Ask for the one in the window. '.repeat(8),
        picture: '🐴',
      }),
      createGift('Supercalifragilisticexpialidocious', 99_999_999, LONGEST_STORE_NAME, 'purchased'),
    ],
    pastGifts: [createGift(LONGEST_TITLE.slice(0, 100), 99_999_999)],
  },
  { name: "Jo/Pat & O'Neil", budgetCents: 0, gifts: [createGift('10" skillet <cast iron>', 0)] },
];
