const fs = require('node:fs');
const { expect, test } = require('@playwright/test');
const { createPreviewUser } = require('../dev/previewUser');

function readPhotoWidth(page) {
  return page.getByRole('img', { name: 'Full-size photo' }).evaluate(async (image) => {
    await image.decode();
    return image.naturalWidth;
  });
}

/** Returns a user with Ana, whose photo was a 2400 × 1200 JPEG. */
async function createSender(browser) {
  const photoPage = await browser.newPage({ viewport: { width: 2400, height: 1200 } });
  await photoPage.setContent('<body style="background: linear-gradient(red, blue)">');
  const photo = {
    name: 'ana.jpg',
    mimeType: 'image/jpeg',
    buffer: await photoPage.screenshot({ type: 'jpeg' }),
  };

  const sender = createPreviewUser(await browser.newPage());
  await sender.open({ sample: 'family' });
  await sender.tap(/^Ana,/, 'Edit person', 'Add photo');
  await sender.chooseFile(() => sender.chooseOption('Choose from library'), photo);
  await expect(sender.findControl('Change photo')).toBeEnabled();
  await sender.tap('Save');
  return sender;
}

/** Returns a user with a separate, empty database who has picked the file at `filePath`. */
async function createReceiver(browser, actionLabel, filePath) {
  const receiver = createPreviewUser(await browser.newPage());
  await receiver.open();
  const file = {
    name: 'received.bin',
    mimeType: 'application/octet-stream',
    buffer: fs.readFileSync(filePath),
  };
  await receiver.chooseFile(() => receiver.tap(actionLabel), file);
  return receiver;
}

test('a shared group arrives on a second device with an 800-pixel photo', async ({ browser }) => {
  const sender = await createSender(browser);
  const filePath = await sender.downloadFile(() =>
    sender.tap('Share', 'All of Family', 'Send list file'),
  );

  const receiver = await createReceiver(browser, 'Import a list', filePath);
  await expect(receiver.page.getByText('3 people, 11 gifts')).toBeVisible();
  await receiver.tap('Import as new', /^Ana,/, 'View photo');
  expect(await readPhotoWidth(receiver.page)).toBe(800);
});

test('a backup restores on a second device with the stored 1600-pixel photo', async ({
  browser,
}) => {
  const sender = await createSender(browser);
  const filePath = await sender.downloadFile(() =>
    sender.tap('Back', 'Settings', /^Back up everything/),
  );

  const receiver = await createReceiver(browser, 'Restore a backup', filePath);
  await receiver.tap('Restore', 'Replace everything', /^Ana,/, 'View photo');
  expect(await readPhotoWidth(receiver.page)).toBe(1600);
});
