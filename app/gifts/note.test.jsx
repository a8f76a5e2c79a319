import { screen } from '@testing-library/react-native';
import {
  doubleTap,
  fillStorage,
  getControl,
  listLabels,
  pick,
  renderApp,
  tap,
  type,
} from '@/dev/testing/app';

async function typeNote(text) {
  const app = await renderApp({ people: [{ name: 'Ana' }] });
  await tap(/^Ana,/, 'Add from note');
  await type('Note', text);
  return app;
}

function listGifts() {
  return listLabels(/(No store|Target)$/);
}

test('a heading and a total start unchecked', async () => {
  await typeNote('Ideas:\nMug $5\nTotal $5');
  await tap('Add 1 gift');
  expect(listGifts()).toEqual(['Mug, $5.00 · No store']);
});

test('an unchecked line stays unchecked when a line is added above it', async () => {
  await typeNote('Mug\nKite');
  await tap('Kite');
  await type('Note', 'Book\nMug\nKite');
  expect(getControl('Kite')).not.toBeChecked();
});

test('accepting a suggested price moves it out of the title', async () => {
  await typeNote('Puzzle 20');
  await tap('Use $20.00 as price', 'Add 1 gift');
  expect(listGifts()).toEqual(['Puzzle, $20.00 · No store']);
});

test('an accepted price can be taken back', async () => {
  await typeNote('PlayStation 5');
  await tap('Use $5.00 as price', 'Remove the price of PlayStation', 'Add 1 gift');
  expect(listGifts()).toEqual(['PlayStation 5, No store']);
});

test('the gifts get the store chosen in the preview', async () => {
  await typeNote('Mug');
  await pick('Store', 'Target');
  await tap('Add 1 gift');
  expect(listGifts()).toEqual(['Mug, Target']);
});

test('the lines past 100 stay in the field after Add', async () => {
  await typeNote(`${'Socks\n'.repeat(100)}- Kite $5\nMug`);
  expect(screen.getByText(/2 lines will stay here/)).toBeVisible();
  await tap('Add 100 gifts');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('- Kite $5\nMug', {
    normalizer: (text) => text,
  });
});

test('a double tap adds the gifts once', async () => {
  await typeNote('Mug');
  await doubleTap('Add 1 gift');
  expect(listGifts()).toHaveLength(1);
});

test('Undo removes the added gifts', async () => {
  await typeNote('Mug\nKite');
  await tap('Add 2 gifts', 'Undo');
  expect(screen.getByText('No gifts yet')).toBeVisible();
});

test('a failed save keeps the note', async () => {
  fillStorage(await typeNote('Mug'));
  await tap('Add 1 gift', 'OK');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Mug');
});
