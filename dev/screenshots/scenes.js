/**
 * Every screen, sheet, dialog and state, for the screenshots and the accessibility tests. A scene
 * has the preview's query parameters, and the steps that lead to it. A step that is not a function
 * is the label of a control to tap.
 */
const path = require('node:path');

const LIST_FILE = path.join(__dirname, '../fixtures/family-v1.giftlist');
const FOREIGN_FILE = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('milk') };
const NOTE = '- Scarf $25\nBook\n• Mug 12.50\nPuzzle 20\nTotal: $57.50';
const EMPTY = { sample: 'empty' };
const EXTREMES = { sample: 'extremes' };
const JANUARY = { sampleDate: '2026-12-07T10:00', date: '2027-01-10T10:00' };
const LOCKED = { lock: 'on', biometrics: 'enrolled' };

const type = (name, text) => (user) => user.type(name, text);
const choose = (name) => (user) => user.chooseOption(name);
const pickFile = (label, file) => (user) => user.chooseFile(() => user.tap(label), file);
const typePin = (pin) => (user) => user.tap(...pin);
const scrollDown = async ({ page }) => {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 3000);
};

async function openOwnBackup(user) {
  const backupPath = await user.downloadFile(() => user.tap(/^Back up everything/));
  await user.chooseFile(() => user.tap('Restore a backup'), backupPath);
}

async function failFiveTimes(user) {
  for (let count = 0; count < 5; count += 1) {
    await user.page.getByRole('img', { name: '0 of 4 digits entered' }).waitFor();
    await user.tap(...'0000');
  }
}

const stallContactPhotos = ({ page }) =>
  page.evaluate(() => {
    const { contacts } = window.garland.device;
    contacts.getImage = (id) => (id === 'contact-0' ? null : new Promise(() => {}));
  });

const ANA = /^Ana,/;
const SCARF = /^Wool scarf,/;
const TOY_BARN = /^Toy Barn/;
const AUNT = /^Great-Aunt/;

const SCENES = {
  'people-empty': { query: EMPTY },
  people: {},
  'people-end': { steps: [scrollDown] },
  'people-filtered': { steps: [/^To wrap/] },
  'people-add-menu': { steps: ['Add'] },
  'people-swipe': { steps: [(user) => user.swipeLeft(ANA)] },
  'people-new-season': { query: JANUARY },
  'group-menu': { steps: ['Options for Family'] },
  'group-prompt-error': { steps: ['Add', choose('New group'), 'Add group'] },
  'person-new': { query: EMPTY, steps: ['Add person'] },
  'person-errors': { query: EMPTY, steps: ['Add person', type('Budget', '12abc'), 'Save'] },
  'person-no-gifts': { query: EMPTY, steps: ['Add person', type('Name', 'Noor'), 'Save'] },
  person: { steps: [ANA] },
  'person-over-budget': { steps: [/^Theo,/] },
  'person-history': { steps: [ANA, scrollDown, /^Christmas 2025/, scrollDown] },
  'person-edit': { steps: [ANA, 'Edit person'] },
  'person-delete': { steps: [ANA, 'Edit person', 'Delete person'] },
  'person-select': { steps: [ANA, 'Select', /^Select all/] },
  'gift-new-repeat': { steps: [ANA, 'Add gift', type('Gift for Ana', 'Slippers')] },
  'gift-discard': { steps: [ANA, 'Add gift', type('Gift for Ana', 'Socks'), 'Back'] },
  'gift-save-failed': {
    query: { fail: 'write' },
    steps: [ANA, 'Add gift', type('Gift for Ana', 'Socks'), 'Save'],
  },
  'gift-edit': { steps: [ANA, scrollDown, SCARF] },
  'gift-copy': { steps: [ANA, scrollDown, SCARF, 'Copy to…', 'Select all: Family'] },
  'gift-copy-duplicate': {
    steps: [
      ANA,
      'Add gift',
      type('Gift for Ana', 'Train set'),
      'Save',
      scrollDown,
      /^Train set,/,
      'Copy to…',
      'Select all: Family',
      'Copy to 2 people',
    ],
  },
  'gift-move': { steps: [ANA, scrollDown, SCARF, 'Move to…'] },
  'photo-menu': { query: { clipboard: 'image' }, steps: [ANA, scrollDown, SCARF, 'Change photo'] },
  photo: { steps: [ANA, scrollDown, SCARF, 'Change photo', choose('View photo')] },
  'camera-denied': {
    query: { camera: 'denied' },
    steps: [ANA, 'Add gift', 'Add photo', choose('Take photo')],
  },
  'note-empty': { steps: [ANA, 'Add from note'] },
  note: { steps: [ANA, 'Add from note', type('Note', NOTE)] },
  'note-price-accepted': { steps: [ANA, 'Add from note', type('Note', NOTE), /^Use \$20/] },
  'note-overflow': { steps: [ANA, 'Add from note', type('Note', 'Socks $5\n'.repeat(104))] },
  contacts: { steps: ['Add', choose('Import from contacts'), 'Ada Abbott'] },
  'contacts-limited': {
    query: { ...EMPTY, contacts: 'limited', contactCount: 2 },
    steps: ['Import from contacts'],
  },
  'contacts-denied': { query: { ...EMPTY, contacts: 'denied' }, steps: ['Import from contacts'] },
  'contacts-progress': {
    query: { ...EMPTY, contactCount: 2 },
    steps: ['Import from contacts', stallContactPhotos, 'Ada Abbott', /^Bea/, 'Import 2 people'],
  },
  'search-blank': { steps: ['Search'] },
  search: { steps: ['Search', type('People, gifts, stores or notes', 'green')] },
  'progress-empty': { query: EMPTY, steps: ['Progress'] },
  progress: { steps: ['Progress'] },
  'progress-select': { steps: ['Progress', 'Select', 'Select all: To do'] },
  'status-sheet': { steps: ['Progress', 'Select', 'Select all: To do', 'Set status'] },
  'store-sheet': { steps: ['Progress', 'Select', 'Select all: To do', 'Set store'] },
  'stores-empty': { query: EMPTY, steps: ['Stores'] },
  stores: { steps: ['Stores'] },
  'shopping-list': { steps: ['Stores', TOY_BARN, /^Dinosaur puzzle/] },
  'shopping-on-the-way': { steps: ['Stores', /^Target/] },
  'manage-stores': { steps: ['Settings', 'Manage stores'] },
  'store-delete': { steps: ['Settings', 'Manage stores', /^Delete Toy Barn/] },
  'overview-empty': { query: EMPTY, steps: ['Overview'] },
  overview: { steps: ['Overview'] },
  'overview-christmas': { query: { date: '2026-12-25T09:00' }, steps: ['Overview'] },
  share: { steps: [ANA, 'Share', 'All of Family', /^Grandpa Joe/] },
  'import-preview': { steps: ['Settings', pickFile('Import a list', LIST_FILE)] },
  'import-unreadable': { steps: ['Settings', pickFile('Import a list', FOREIGN_FILE)] },
  'season-start': { query: JANUARY, steps: ['Start Christmas 2027'] },
  'season-past': { steps: ['Settings', 'Christmas 2025'] },
  settings: { query: LOCKED, steps: [typePin('1234'), 'Settings'] },
  'settings-currency': { steps: ['Settings', /^Currency symbol/] },
  'restore-preview': { steps: ['Settings', openOwnBackup] },
  'restore-confirm': { steps: ['Settings', openOwnBackup, 'Restore'] },
  'restore-unreadable': { steps: ['Settings', pickFile('Restore a backup', LIST_FILE)] },
  about: { steps: ['Settings', 'About and privacy'] },
  'delete-data': { steps: ['Settings', 'Delete all data'] },
  'pin-setup': { steps: ['Settings', /^Lock with a PIN/, typePin('2580')] },
  lock: { query: LOCKED, steps: [typePin('12')] },
  'lock-wrong': { query: LOCKED, steps: [typePin('0000')] },
  'lock-wait': { query: LOCKED, steps: [failFiveTimes] },
  'lock-forgot': { query: LOCKED, steps: ['Forgot your PIN?'] },
  'lock-missing-hash': { query: { lock: 'missingHash' } },
  'lock-store-error': { query: { ...LOCKED, fail: 'secureStore' } },
  'reset-failed': {
    query: { fail: 'write' },
    steps: [
      'Settings',
      'Delete all data',
      type('Type DELETE to confirm', 'DELETE'),
      'Delete everything',
    ],
  },
  'open-failed': { query: { fail: 'open', persist: 'off' } },
  'extremes-people': { query: EXTREMES },
  'extremes-person': { query: EXTREMES, steps: [AUNT] },
  'extremes-person-end': { query: EXTREMES, steps: [AUNT, scrollDown] },
  'extremes-progress': { query: EXTREMES, steps: ['Progress'] },
  'extremes-gift': { query: EXTREMES, steps: ['Progress', /^Hand-carved/] },
  'extremes-status-sheet': { query: EXTREMES, steps: ['Progress', /^Status of Hand-carved/] },
  'extremes-stores': { query: EXTREMES, steps: ['Stores'] },
  'extremes-shopping-list': { query: EXTREMES, steps: ['Stores', /^The Old/] },
  'extremes-overview': { query: EXTREMES, steps: ['Overview'] },
};

/** Opens the preview, follows the steps of `scene`, and waits for its animations. */
async function showScene(user, { query, steps = [] }, extraQuery) {
  await user.open({ sample: 'family', ...query, ...extraQuery });
  for (const step of steps) await (typeof step === 'function' ? step(user) : user.tap(step));
  await user.page.waitForTimeout(600);
}

module.exports = { SCENES, showScene };
