/** Turns the preview's query parameters into data and device states. */
import { updateSettings } from '@/database/settings';
import { generateContacts } from '@/dev/sampleData/generate';
import { loadSample, TEST_PIN } from '@/dev/sampleData';
import { encodeBase64 } from '@/dev/standIns/base64';
import { launchApp } from '@/workflows/launch';
import { enableLock } from '@/workflows/lockSettings';
import { canvasToJpeg } from './browserCapabilities';

/** Returns a picture of `emoji` for `photos.saveImage`. */
async function drawImage(emoji) {
  const canvas = new OffscreenCanvas(640, 640);
  const context = canvas.getContext('2d');
  context.fillStyle = `hsl(${(emoji.codePointAt(0) * 47) % 360} 55% 82%)`;
  context.fillRect(0, 0, 640, 640);
  Object.assign(context, { font: '400px sans-serif', textAlign: 'center', textBaseline: 'middle' });
  context.fillText(emoji, 320, 350);
  return { base64: encodeBase64(await canvasToJpeg(canvas)) };
}

function setDate(state, date) {
  state.clockOffsetMs = date ? new Date(date) - Date.now() : 0;
}

export async function seedPreview({ device, state }, query) {
  setDate(state, query.get('sampleDate') ?? query.get('date'));
  const services = { repository: await launchApp(device), device };
  await loadSample(services, query.get('sample'), drawImage);
  if (!query.has('lock')) return;
  await enableLock(services, TEST_PIN);
  await services.repository.write(updateSettings, { biometricEnabled: query.has('biometrics') });
  if (query.get('lock') === 'missingHash') state.secureItems.clear();
}

const FAILING_SQL = {
  open: /^PRAGMA/,
  write: /^(UPDATE|INSERT INTO (?!uiState)|DELETE FROM (?!changeLog))/,
};

export async function applyScenario({ state }, query) {
  setDate(state, query.get('date'));
  state.contactsAccess = query.get('contacts') ?? 'granted';
  state.contacts = generateContacts(Number(query.get('contactCount') ?? 40));
  state.isCameraAllowed = query.get('camera') !== 'denied';
  state.isBiometricEnrolled = query.has('biometrics');
  state.isBiometricMatch = query.get('biometrics') === 'match';
  if (query.has('clipboard')) state.clipboardImage = await drawImage('🧦');

  const failure = query.get('fail');
  if (failure === 'secureStore') state.secureStoreError = new Error('keystore is unavailable');
  state.sqlite.beforeCall = (sql) => {
    if (FAILING_SQL[failure]?.test(sql)) throw new Error('database or disk is full');
  };
}
