const { expect, test } = require('@playwright/test');
const { createPreviewUser } = require('../dev/previewUser');

test('a first list has the right amounts after a reload', async ({ page }) => {
  const user = createPreviewUser(page);
  await user.open();
  await user.tap('Add person');
  await user.type('Name', 'Ana');
  await user.type('Budget', '50');
  await user.tap('Save', 'Add from note');
  await user.type('Note', '- Scarf $25\n\nBook\n• Mug 12.50');
  await user.tap('Add 3 gifts', 'Status of Scarf: To do');
  await user.chooseOption('Purchased');
  await expect(page.getByText('Scarf marked purchased')).toBeVisible();

  await page.reload();
  await user.tap(/^Ana,/);
  for (const name of ['Spent $25.00', 'Planned $12.50', 'Remaining $12.50']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
});
