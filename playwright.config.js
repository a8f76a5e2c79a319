const { defineConfig } = require('@playwright/test');
const { pageOptions, previewServer } = require('./dev/browser');

const DEV_SERVER_PORT = 8198;

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: pageOptions,
  projects: [
    { name: 'export', testIgnore: 'firstList.spec.js' },
    // The main journey runs on the README's command.
    {
      name: 'dev server',
      testMatch: 'firstList.spec.js',
      timeout: 600_000,
      use: { baseURL: `http://localhost:${DEV_SERVER_PORT}` },
    },
  ],
  webServer: [
    previewServer,
    {
      command: `npm run dev -- --port ${DEV_SERVER_PORT}`,
      port: DEV_SERVER_PORT,
      timeout: 120_000,
    },
  ],
});
