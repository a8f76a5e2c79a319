import { fireEvent, screen } from '@testing-library/react-native';
import { palettes } from '@/constants/tokens';
import {
  dispatch,
  doubleTap,
  fillStorage,
  getControl,
  getPickedLabel,
  listHeadings,
  listLabels,
  pick,
  pressBack,
  queryControl,
  renderApp,
  tap,
  testOnAndroid,
  type,
} from '@/dev/testing/app';

const PEOPLE = [
  { name: 'Ana', group: 'Family', budgetCents: 5000, gifts: [{ title: 'Mug', priceCents: 1000 }] },
  {
    name: 'Ben',
    group: 'Family',
    budgetCents: 2000,
    gifts: [{ title: 'Kite', priceCents: 2500, status: 'received' }],
  },
  { name: 'Cy', group: 'Work' },
];

function listNames() {
  return listLabels(/^(Ana|Ben|Cy),/).map((label) => label.split(',')[0]);
}

describe('the person form', () => {
  test('saving opens the new person', async () => {
    await renderApp();
    await tap('Add person');
    await type('Name', '  Ana ');
    await type('Budget', '49,5');
    await tap('Save');
    expect(listHeadings()).toContain('Ana');
    expect(screen.getByText('Budget $49.50')).toBeVisible();
  });

  test.each([
    ['Name', '', 'Enter a name.'],
    ['Name', 'a'.repeat(61), 'Use 60 characters or fewer.'],
    ['Budget', '12abc', 'Enter an amount, like 25 or 19.99.'],
  ])('%s "%s" gets a message and stays as typed', async (label, text, expectedMessage) => {
    await renderApp();
    await tap('Add person');
    await type(label, text);
    await tap('Save');
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('a double tap on Save creates one person', async () => {
    await renderApp();
    await tap('Add person');
    await type('Name', 'Ana');
    await doubleTap('Save');
    await tap('Back');
    expect(listNames()).toEqual(['Ana']);
  });

  test('Save and add another keeps the group and budget', async () => {
    await renderApp({ people: PEOPLE });
    await tap('Add', 'Add person');
    await type('Name', 'Dee');
    await type('Budget', '15');
    await pick('Group', 'Work');
    await tap('Save and add another');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Budget')).toHaveDisplayValue('15');
    expect(getPickedLabel('Group')).toBe('Work');
  });

  test('a failed save shows the cause and keeps the form', async () => {
    const app = await renderApp();
    await tap('Add person');
    await type('Name', 'Ana');
    fillStorage(app);
    await tap('Save');
    expect(screen.getByText(/out of storage/)).toBeVisible();
    await tap('OK');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  });

  test('Keep editing stays on a form with unsaved changes', async () => {
    await renderApp();
    await tap('Add person');
    await type('Name', 'Ana');
    await tap('Back', 'Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
  });

  test('Discard leaves without saving', async () => {
    await renderApp({ people: PEOPLE });
    await tap(/^Ana,/, 'Edit person');
    await type('Name', 'Anna');
    await tap('Back', 'Discard');
    expect(listHeadings()).toContain('Ana');
  });

  test('an edit shows on the People list', async () => {
    await renderApp({ people: PEOPLE });
    await tap(/^Ana,/, 'Edit person');
    await type('Budget', '');
    await tap('Save', 'Back');
    expect(getControl('Ana, 1 gift, 1 to buy, $0.00 spent')).toBeVisible();
  });
});

describe('deleting a person', () => {
  const tapSwipeAction = () =>
    dispatch(() =>
      fireEvent.press(screen.getByLabelText('Delete Ana', { includeHiddenElements: true })),
    );

  test('the swipe action asks first, with the gift count', async () => {
    await renderApp({ people: PEOPLE });
    await tapSwipeAction();
    expect(screen.getByText(/also deletes their 1 gift\./)).toBeVisible();
  });

  test('Cancel keeps the person', async () => {
    await renderApp({ people: PEOPLE });
    await tapSwipeAction();
    await tap('Cancel');
    expect(listNames()).toEqual(['Ana', 'Ben', 'Cy']);
  });

  test('a screen reader can delete without a swipe', async () => {
    await renderApp({ people: PEOPLE });
    await dispatch(() =>
      fireEvent(getControl(/^Ana,/), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      }),
    );
    await tap('Delete');
    expect(listNames()).toEqual(['Ben', 'Cy']);
  });

  test('deleting from the form returns to People', async () => {
    await renderApp({ people: PEOPLE });
    await tap(/^Ana,/, 'Edit person', 'Delete person', 'Delete');
    expect(listNames()).toEqual(['Ben', 'Cy']);
  });
});

describe('groups', () => {
  test('a new group is visible while empty', async () => {
    await renderApp({ people: PEOPLE });
    await tap('Add', 'New group');
    await type('Group name', 'School');
    await tap('Add group');
    expect(listHeadings()).toEqual(['People', 'Family', 'Work', 'School']);
  });

  test('Rename changes the header', async () => {
    await renderApp({ people: PEOPLE });
    await tap('Options for Work', 'Rename');
    await type('Group name', 'Office');
    await tap('Save');
    expect(listHeadings()).toEqual(['People', 'Family', 'Office']);
  });

  test('Move up reorders the sections', async () => {
    await renderApp({ people: PEOPLE });
    await tap('Options for Work', 'Move up');
    await tap(/^No gifts/, /^All/);
    expect(listHeadings()).toEqual(['People', 'Work', 'Family']);
  });

  test('Delete moves the members to No group', async () => {
    await renderApp({ people: PEOPLE.slice(0, 2) });
    await tap('Options for Family', 'Delete', 'Delete group');
    expect([listHeadings(), listNames()]).toEqual([
      ['People', 'No group'],
      ['Ana', 'Ben'],
    ]);
  });

  testOnAndroid('Back closes the menu', async () => {
    await renderApp({ people: PEOPLE });
    await tap('Options for Family');
    await pressBack();
    expect(queryControl('Rename')).toBeNull();
  });
});

test.each([
  ['No gifts 1', ['Cy']],
  ['To buy 1', ['Ana']],
  ['To wrap 1', ['Ben']],
])('the filter "%s" shows %j', async (chipLabel, expectedNames) => {
  await renderApp({ people: PEOPLE });
  await tap(chipLabel);
  expect(listNames()).toEqual(expectedNames);
});

test('over budget is said in words', async () => {
  await renderApp({ people: PEOPLE });
  expect(screen.getByText('$5.00 over budget')).toBeVisible();
});

test('a remaining amount of exactly 0 is not red', async () => {
  const gifts = [
    { title: 'Scarf', priceCents: 3999, status: 'purchased' },
    { title: 'Mug', priceCents: 2001 },
  ];
  await renderApp({ people: [{ name: 'Ana', budgetCents: 6000, gifts }] });
  await tap(/^Ana,/);
  expect(screen.getByText('$0.00')).toHaveStyle({ color: palettes.light.primary });
});

test('a person with no budget shows only spent', async () => {
  await renderApp({ people: PEOPLE });
  await tap(/^Cy,/);
  expect(screen.getAllByLabelText(/^(Spent|Planned|Remaining) /)).toHaveLength(1);
});
