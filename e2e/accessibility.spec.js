/** Runs axe and a touch-target check on every scene. constants/tokens.test.js covers dark contrast. */
const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');
const { createPreviewUser } = require('../dev/previewUser');
const { SCENES, showScene } = require('../dev/screenshots/scenes');

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, select, textarea, input:not([type=checkbox]), [role=tab], [role=radio], [role=checkbox], [role=switch]';

// Keyboard focus is particular to the browser: on a phone, a hidden view cannot take focus.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

async function listViolations(page) {
  // expo-checkbox's web version adds an input inside the row that is the checkbox.
  await page
    .locator('input[type=checkbox]')
    .evaluateAll((inputs) => inputs.forEach((input) => (input.hidden = true)));
  // The picker is a nearly transparent layer over its field, so its own text is not seen.
  await page.addStyleTag({ content: 'select { opacity: 0 !important }' });
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            (control) =>
              control.checkVisibility({ visibilityProperty: true }) &&
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map((control) => `small target: ${control.ariaLabel}`),
      MIN_TARGET_SIZE,
    );
}

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`${sceneName} has no accessibility violation`, async ({ page }) => {
    await showScene(createPreviewUser(page), scene);
    expect([...(await listViolations(page)), ...(await listSmallTargets(page))]).toEqual([]);
  });
}
