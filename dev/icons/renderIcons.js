/** Renders the app icon, the adaptive icon and the splash image into assets/. */
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { launchOptions } = require('../browser');

const BULBS = [
  { x: 17, y: 12.8, angle: 18, color: '#5B7FEA' },
  { x: 39, y: 17.4, angle: 6, color: '#D9344F' },
  { x: 61, y: 17.4, angle: -6, color: '#FFFFFF' },
  { x: 83, y: 12.8, angle: -18, color: '#43A047' },
];

function drawBulb({ x, y, angle, color }) {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(0.42)">
    <circle cy="18" r="18" fill="${color}" opacity="0.3"/>
    <rect x="-3.5" width="7" height="7" rx="1.5" fill="#14201A"/>
    <path d="M0 5c5 0 8 3.5 7.5 9C7 20 3 26 0 29c-3-3-7-9-7.5-15C-8 8.5-5 5 0 5z" fill="${color}"/>
  </g>`;
}

const ARTWORK = `
  <path d="M0 6Q50 30 100 6" fill="none" stroke="#14201A" stroke-width="1.4" stroke-linecap="round"/>
  ${BULBS.map(drawBulb).join('')}
  <g transform="translate(24 36) scale(0.52)">
    <path d="M50 23C44 6 26 2 23 12c-3 10 14 12 27 11zm0 0C56 6 74 2 77 12c3 10-14 12-27 11z"
      fill="none" stroke="#D9344F" stroke-width="6.5" stroke-linejoin="round"/>
    <rect x="9" y="42" width="82" height="57" rx="7" fill="#256B2A"/>
    <rect x="2" y="24" width="96" height="23" rx="7" fill="#43A047"/>
    <rect x="42" y="24" width="16" height="75" fill="#D9344F"/>
  </g>`;

// Android masks the adaptive icon and the splash image to a circle, so they need a margin.
const IMAGES = [
  { fileName: 'icon.png', viewBox: '0 0 100 100', background: '#FFDE1A' },
  { fileName: 'adaptive-icon.png', viewBox: '-50 -52 200 200', background: 'transparent' },
  { fileName: 'splash.png', viewBox: '-25 -27 150 150', background: 'transparent' },
];

async function renderIcons() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { fileName, viewBox, background } of IMAGES) {
    await page.setContent(
      `<body style="margin: 0; background: ${background}"><svg viewBox="${viewBox}" display="block">${ARTWORK}</svg></body>`,
    );
    await page.screenshot({
      path: path.join(__dirname, '../../assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
