/** The Chromium and the preview server that the browser tests, screenshots and benchmark share. */
const fs = require('node:fs');
const path = require('node:path');

const PREVIEW_PORT = 8199;
const MACOS_CHROMIUM = '/Applications/Chromium.app/Contents/MacOS/Chromium';

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? [...candidates, MACOS_CHROMIUM].find(fs.existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };

/** Playwright's `use` options for a phone-sized page on the exported preview. */
const pageOptions = {
  launchOptions,
  baseURL: `http://localhost:${PREVIEW_PORT}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'America/New_York',
};

/** Returns the Playwright `webServer` that exports the Expo project in `directory` and serves it. */
function createExportServer(directory, port) {
  return {
    command: `npx expo export --platform web && npx expo serve --port ${port}`,
    cwd: directory,
    port,
    env: { EXPO_OFFLINE: '1' },
    timeout: 600_000,
  };
}

const previewServer = createExportServer(__dirname, PREVIEW_PORT);

module.exports = { createExportServer, launchOptions, pageOptions, previewServer };
