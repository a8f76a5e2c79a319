import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, ActionSheetIOS } from 'react-native';
import {
  advanceTime,
  dispatch,
  getControl,
  getPickedLabel,
  listLabels,
  listOutputs,
  listPickerItems,
  pick,
  queryControl,
  renderApp,
  tap,
  testOnIos,
  type,
} from '@/dev/testing/app';

const MUG = { title: 'Mug', priceCents: 1250, store: 'Etsy' };
const PEOPLE = [
  { name: 'Ana', gifts: [MUG] },
  { name: 'Ben', gifts: [{ title: 'MUG' }] },
  { name: 'Cy' },
];

async function openAna() {
  const app = await renderApp({ people: PEOPLE });
  await tap(/^Ana,/);
  return app;
}

describe('the status sheet', () => {
  test('sets any status in two taps, with haptic feedback', async () => {
    const app = await openAna();
    await tap('Status of Mug: To do', 'Received');
    expect(getControl('Status of Mug: Received')).toBeVisible();
    expect(listOutputs(app, 'haptic')).toHaveLength(1);
  });

  test('Undo restores the status', async () => {
    await openAna();
    await tap('Status of Mug: To do', 'Received', 'Undo');
    expect(getControl('Status of Mug: To do')).toBeVisible();
  });

  test('choosing the current status offers no undo', async () => {
    await openAna();
    await tap('Status of Mug: To do', 'To do');
    expect(queryControl('Undo')).toBeNull();
  });

  test('opening a gift ends the undo, which would change it under its form', async () => {
    await openAna();
    await tap('Status of Mug: To do', 'Received', /^Mug,/);
    expect(queryControl('Undo')).toBeNull();
  });

  test('the snackbar goes away by itself', async () => {
    await openAna();
    await tap('Status of Mug: To do', 'Received');
    await advanceTime(8000);
    expect(queryControl('Undo')).toBeNull();
  });

  testOnIos('is the native sheet under VoiceOver', async () => {
    await openAna();
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    const showSheet = jest
      .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
      .mockImplementation(() => {});
    await tap('Status of Mug: To do');
    const [{ options }, selectOption] = showSheet.mock.lastCall;
    await dispatch(() => selectOption(options.indexOf('Wrapped')));
    expect(getControl('Status of Mug: Wrapped')).toBeVisible();
  });
});

describe('the gift form', () => {
  test('saves the changed fields', async () => {
    await openAna();
    await tap(/^Mug,/, 'Shipping');
    await type('Gift for Ana', 'Big mug');
    await type('Price', '1,250');
    await pick('Store', 'Target');
    await tap('Save');
    expect(listLabels(/Big mug/)).toEqual([
      'Big mug, $1,250.00 · Target',
      'Status of Big mug: Shipping',
    ]);
  });

  test('a saved status change can be undone', async () => {
    await openAna();
    await tap(/^Mug,/, 'Shipping', 'Save', 'Undo');
    expect(getControl('Status of Mug: To do')).toBeVisible();
  });

  test('Open link hands an https address to the browser', async () => {
    const app = await openAna();
    await tap(/^Mug,/);
    await type('Link', 'shop.example/mug');
    await tap('Open link');
    expect(listOutputs(app, 'webAddress')).toMatchObject([{ address: 'https://shop.example/mug' }]);
  });

  test('a link that is not a web address has no Open button', async () => {
    await openAna();
    await tap(/^Mug,/);
    await type('Link', 'tel:5550100');
    expect(queryControl('Open link')).toBeNull();
  });

  test('a deleted gift comes back with Undo', async () => {
    await openAna();
    await tap(/^Mug,/, 'Delete gift');
    expect(queryControl(/^Mug,/)).toBeNull();
    await tap('Undo');
    expect(getControl('Mug, $12.50 · Etsy')).toBeVisible();
  });

  test('Move to gives the gift to another person', async () => {
    await openAna();
    await tap(/^Mug,/, 'Move to…', 'Move to Cy');
    expect(screen.getByLabelText('Gift for Cy')).toHaveDisplayValue('Mug');
  });
});

describe('store memory', () => {
  async function addGiftAt(storeName) {
    await tap('Add gift');
    await type('Gift for Ana', `From ${storeName}`);
    await pick('Store', storeName);
    await tap('Save');
  }

  test('the picker lists recent stores first', async () => {
    await openAna();
    await addGiftAt('Walmart');
    await addGiftAt('LEGO');
    await tap('Add gift');
    expect((await listPickerItems('Store')).slice(0, 5)).toEqual([
      'No store',
      'New store…',
      'LEGO',
      'Walmart',
      'Amazon',
    ]);
  });

  test('choosing No store is remembered', async () => {
    await openAna();
    await addGiftAt('Walmart');
    await addGiftAt('No store');
    await tap('Add gift');
    expect(getPickedLabel('Store')).toBe('No store');
  });

  test('saving a gift without choosing its store leaves the memory alone', async () => {
    await openAna();
    await addGiftAt('Walmart');
    await tap(/^Mug,/, 'Wrapped', 'Save', 'Add gift');
    expect(getPickedLabel('Store')).toBe('Walmart');
  });

  test('a hidden store is not the default', async () => {
    await openAna();
    await addGiftAt('Amazon');
    await tap(
      'Back',
      'Settings',
      'Manage stores',
      'Show Amazon',
      'Back',
      'Back',
      /^Ana,/,
      'Add gift',
    );
    expect(getPickedLabel('Store')).toBe('No store');
  });
});

describe('Copy to', () => {
  test('flags a person who has a gift with the same title', async () => {
    await openAna();
    await tap(/^Mug,/, 'Copy to…');
    expect(listLabels(/^(Ben|Cy),/)).toEqual(['Ben, Already has this gift', 'Cy, 0 gifts']);
  });

  test.each([
    ['Skip them', 'Ben, 1 gift'],
    ['Copy anyway', 'Ben, 2 gifts'],
  ])('"%s" leaves "%s"', async (choice, expectedStart) => {
    await openAna();
    await tap(
      /^Mug,/,
      'Copy to…',
      'Select all: No group',
      'Copy to 2 people',
      choice,
      'Back',
      'Back',
    );
    expect(listLabels(/^(Ben|Cy),/)).toEqual([
      expect.stringContaining(expectedStart),
      expect.stringContaining('Cy, 1 gift'),
    ]);
  });

  test('copies the edits in the form', async () => {
    await openAna();
    await tap(/^Mug,/);
    await type('Price', '20');
    await tap('Copy to…', /^Cy,/, 'Copy to 1 person', 'Back', 'Back', /^Cy,/);
    expect(getControl('Mug, $20.00 · Etsy')).toBeVisible();
  });
});
