const { expect, test } = require('@playwright/test');
const { createPreviewUser } = require('../dev/previewUser');

test('a list of 30 gifts starts on the title page and prints on two pages', async ({
  page,
  context,
}) => {
  const user = createPreviewUser(page);
  await user.open();
  await user.tap('Add person');
  await user.type('Name', 'Ana');
  await user.tap('Save', 'Add from note');
  await user.type('Note', 'Socks $5\n'.repeat(30));
  const [printPage] = await Promise.all([
    context.waitForEvent('page'),
    user.tap('Add 30 gifts', 'Print'),
  ]);
  await printPage.getByRole('heading', { name: 'Gifts for Ana' }).waitFor();

  const pdf = await printPage.pdf({ format: 'Letter' });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});
