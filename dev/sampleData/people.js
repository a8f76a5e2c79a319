/** Hand-written samples, in the form that `addPeople` takes. */

const TOY_BARN = 'Toy Barn 🧸';

function gift(title, priceCents, store, status = 'todo', details = {}) {
  return { title, priceCents, store, status, daysAgo: 3, ...details };
}

export const FAMILY_PEOPLE = [
  {
    name: 'Ana',
    group: 'Family',
    budgetCents: 12000,
    notes: 'Size M. Loves green, has enough candles.',
    gifts: [
      gift('Mug', 1250, 'Etsy'),
      gift('Trail map print', 1900),
      gift('Wool scarf', 2500, 'Target', 'shipping', {
        link: 'shop.example/scarf',
        notes: 'Forest green. Hide it in the hall closet.',
        picture: '🧣',
      }),
      gift('Baking book', 3900, 'Barnes & Noble', 'wrapped'),
    ],
    pastGifts: [gift('Candle set', 2800), gift('Slippers', 3400), gift('Puzzle', 3400)],
  },
  {
    name: 'Grandpa Joe',
    group: 'Family',
    budgetCents: 10000,
    gifts: [
      gift('Bird feeder', 4250, 'Home Depot', 'wrapped'),
      gift('Fishing hat', 3000, 'REI', 'wrapped'),
    ],
    pastGifts: [gift('Thermos', 3200), gift('Crossword book', 1400)],
  },
  {
    name: 'Theo',
    group: 'Family',
    budgetCents: 15000,
    gifts: [
      gift('Train set', 4999, TOY_BARN, 'purchased', {
        daysAgo: 0,
        notes: 'Wooden, not the battery one',
      }),
      gift('Castle bricks', 5999, 'LEGO', 'received', { picture: '🏰' }),
      gift('Rocket pajamas', 2200, 'Amazon', 'shipping'),
      gift('Comic box', 2100, 'Amazon', 'purchased'),
      gift('Chocolate coins', 1200, 'Target', 'wrapped'),
    ],
  },
  {
    name: 'Mila',
    group: 'Cousins',
    budgetCents: 8000,
    picture: '👧',
    gifts: [
      gift('Dinosaur puzzle', 1899, TOY_BARN, 'todo', { notes: '100 pieces' }),
      gift('Roller skates', 3999, TOY_BARN, 'todo', { notes: 'Size 2' }),
    ],
  },
  {
    name: 'Sam',
    group: 'Cousins',
    budgetCents: 6000,
    gifts: [
      gift('Kite', 1299, TOY_BARN, 'todo', { notes: 'The red one' }),
      gift('Headlamp', 2400, 'Target'),
      gift('Joke book', null, 'Target'),
    ],
  },
  {
    name: 'Priya',
    group: 'Friends',
    budgetCents: 4000,
    gifts: [gift('Tea sampler', 1800, 'Target', 'purchased'), gift('Linen napkins', 1400, 'Etsy')],
  },
  { name: 'Marcus', group: 'Friends', gifts: [gift('Hot sauce trio', 2800, 'Costco', 'received')] },
  { name: 'Noor', group: 'Friends', budgetCents: 3000, gifts: [] },
  {
    name: 'Mrs. Okafor',
    budgetCents: 2000,
    gifts: [gift('Bookshop card', 2000, 'Barnes & Noble', 'wrapped')],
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
      gift(LONGEST_TITLE, 99_999_999, LONGEST_STORE_NAME, 'todo', {
        notes: 'Ask for the one in the window. '.repeat(8),
        picture: '🐴',
      }),
      gift('Supercalifragilisticexpialidocious', 99_999_999, LONGEST_STORE_NAME, 'purchased'),
    ],
    pastGifts: [gift(LONGEST_TITLE.slice(0, 100), 99_999_999)],
  },
  { name: "Jo/Pat & O'Neil", budgetCents: 0, gifts: [gift('10" skillet <cast iron>', 0)] },
];
