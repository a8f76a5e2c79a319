/** Drives the browser preview as a user does, by role and label. */

const DEFAULT_DATE = '2026-12-07T10:00';
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

function createPreviewUser(page) {
  function findControl(name) {
    const [firstLocator, ...otherLocators] = CONTROL_ROLES.map((role) =>
      page.getByRole(role, { name, exact: true }),
    );
    return otherLocators.reduce((union, locator) => union.or(locator), firstLocator);
  }

  /** The action sheet ignores taps until it has finished sliding in. */
  async function chooseOption(name) {
    const option = page.getByRole('dialog').getByRole('button', { name, exact: true });
    await option.waitFor();
    await page.waitForTimeout(400);
    await option.click();
  }

  /** Runs `action`, which opens the file chooser, and picks `file`. */
  async function chooseFile(action, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
    await chooser.setFiles(file);
  }

  return {
    page,
    findControl,
    chooseOption,
    chooseFile,
    async open(query = {}) {
      await page.goto(`/?${new URLSearchParams({ date: DEFAULT_DATE, ...query })}`);
      await page.getByRole('heading').first().waitFor({ timeout: 0 });
    },
    async tap(...names) {
      for (const name of names) await findControl(name).click();
    },
    type: (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text),
    pick: (name, label) => page.getByRole('combobox', { name }).selectOption({ label }),

    async swipeLeft(name) {
      const { x, y, width } = await findControl(name).boundingBox();
      await page.mouse.move(x + width - 20, y + 30);
      await page.mouse.down();
      await page.mouse.move(x + width - 160, y + 30, { steps: 10 });
      await page.mouse.up();
    },

    /** Runs `action`, which shares a file, and returns the downloaded file's path. */
    async downloadFile(action) {
      const [download] = await Promise.all([page.waitForEvent('download'), action()]);
      return download.path();
    },
  };
}

module.exports = { createPreviewUser };
