const { expect, test } = require('@playwright/test');
const { createPreviewUser } = require('../dev/previewUser');

test("checking off one store's list moves its amount from Planned to Spent", async ({ page }) => {
  const user = createPreviewUser(page);
  await user.open({ sample: 'family' });
  await user.tap('Stores', /^Toy Barn/, /^Dinosaur puzzle/, /^Roller skates/, /^Kite/);
  await expect(page.getByText('4 of 4 gifts checked off')).toBeVisible();
  await user.tap('Back', 'Overview');
  // The three gifts cost 71.97. Before, Spent was 367.48 and Planned 141.47.
  await expect(page.getByRole('group', { name: 'Spent $439.45' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Planned $69.50' })).toBeVisible();
});

test('a status count on Overview scrolls Progress to its section', async ({ page }) => {
  const user = createPreviewUser(page);
  await user.open({ sample: 'small' });
  await user.tap('Overview', /^Received:/);
  await expect(page.getByRole('heading', { name: 'Received' })).toBeInViewport();
});

test('a list keeps its scroll position after a gift is edited', async ({ page }) => {
  const user = createPreviewUser(page);
  await user.open({ sample: 'family' });
  await user.tap('Progress', /^Shipping \d/);
  const heading = page.getByRole('heading', { name: 'Shipping' });
  await expect(heading).toBeInViewport();
  await user.tap(/^Wool scarf,/);
  await user.type('Price', '30');
  await user.tap('Save');
  await expect(user.findControl(/^Wool scarf, \$30/)).toBeInViewport();
  await expect(heading).toBeInViewport();
});

test('a swipe reveals Delete, which deletes the person after a confirmation', async ({ page }) => {
  const user = createPreviewUser(page);
  await user.open({ sample: 'family' });
  await user.swipeLeft(/^Ana,/);
  await page.getByLabel('Delete Ana').click();
  await user.tap('Delete');
  await expect(user.findControl('All 8')).toBeVisible();
});
