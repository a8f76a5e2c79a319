/** Writes each scene to screenshots/<variant>/<scene>.png. */
const path = require('node:path');
const { test } = require('@playwright/test');
const { createPreviewUser } = require('../previewUser');
const { SCENES, showScene } = require('./scenes');

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(sceneName, async ({ page, context }, { project }) => {
    const { insets, fontScale = 1 } = project.metadata;
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await showScene(createPreviewUser(page), scene, { fontScale });
    await page.screenshot({
      path: path.join(__dirname, '../../screenshots', project.name, `${sceneName}.png`),
    });
  });
}
