const { defineConfig } = require('@playwright/test');
const { pageOptions, previewServer } = require('../browser');

const SMALL_VIEWPORT = { width: 320, height: 640 };
const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 24, bottom: 0 };

module.exports = defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  reporter: 'dot',
  use: { ...pageOptions, deviceScaleFactor: 2, actionTimeout: 10_000 },
  projects: [
    { name: 'light', metadata: { insets: NOTCH_INSETS } },
    { name: 'dark', metadata: { insets: NOTCH_INSETS }, use: { colorScheme: 'dark' } },
    { name: 'narrow', metadata: { insets: STATUS_BAR_INSETS }, use: { viewport: SMALL_VIEWPORT } },
    { name: 'large-text', metadata: { insets: NOTCH_INSETS, fontScale: 2 } },
  ],
  webServer: { ...previewServer, reuseExistingServer: true },
});
