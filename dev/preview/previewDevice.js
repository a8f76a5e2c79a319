/** The stand-ins, connected to the browser and stored in IndexedDB. */
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { createStandIns } from '@/dev/standIns';
import { encodeBase64 } from '@/dev/standIns/base64';
import {
  chooseFile,
  createPhotoUriResolver,
  encodeJpeg,
  presentOutput,
} from './browserCapabilities';
import { applyScenario, seedPreview } from './scenario';

const STORAGE_KEY = 'garland-preview';

function connectBrowser({ device, state }) {
  device.photos.getUri = createPhotoUriResolver(state.photoFiles);
  state.onOutput = presentOutput;
  state.chooseDocument = chooseFile;
  state.chooseImage = async () => {
    const bytes = await chooseFile('image/*');
    return bytes && { base64: encodeBase64(bytes) };
  };
  document.addEventListener('visibilitychange', () =>
    state.appStateEvents.emit(document.hidden ? 'background' : 'active'),
  );
}

/** Stores everything after each commit and each change to the secure store. */
function persistChanges({ device, state }) {
  const { sqlite, photoFiles, secureItems } = state;
  let databaseBytes = sqlite.exportBytes();
  let isInTransaction = false;
  const persist = () => set(STORAGE_KEY, { databaseBytes, photoFiles, secureItems });

  sqlite.afterCall = async (sql) => {
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith('BEGIN');
    if (isInTransaction || sql.startsWith('SELECT')) return;
    databaseBytes = sqlite.exportBytes();
    await persist();
  };
  for (const method of ['setItem', 'deleteItem']) {
    const change = device.secureStore[method];
    device.secureStore[method] = (...parameters) => change(...parameters).then(persist);
  }
  return persist();
}

export async function createPreviewDevice(query) {
  const SQL = await initSqlJs({ locateFile: () => wasmUrl });
  const stored = query.has('sample') ? undefined : await get(STORAGE_KEY);
  const standIns = createStandIns(SQL, { ...stored, encodeJpeg });
  if (stored) standIns.state.secureItems = stored.secureItems;
  connectBrowser(standIns);

  if (query.has('sample')) {
    await seedPreview(standIns, query);
    // A reload then keeps the changes instead of seeding again.
    const url = new URL(window.location.href);
    url.searchParams.delete('sample');
    window.history.replaceState(null, '', url);
  }
  if (query.get('persist') !== 'off') await persistChanges(standIns);
  await applyScenario(standIns, query);

  // For the browser tests and the developer console.
  window.garland = standIns;
  return standIns.device;
}
