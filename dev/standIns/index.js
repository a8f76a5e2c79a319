/**
 * An in-memory implementation of the device object (see device/index.js). `state` is the other side
 * of it: what the user and the system do, and what the app has handed to them.
 */
import { PermissionError } from '@/domain/errors';
import { createFilesStandIn, createTemporaryFiles } from './files';
import { createPhotosStandIn } from './photos';
import { createSqliteStandIn } from './sqlite';

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

function toHex(bytes) {
  return Array.from(new Uint8Array(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** @param {object} SQL The initialized sql.js module. */
export function createStandIns(SQL, { databaseBytes, photoFiles = new Map(), encodeJpeg } = {}) {
  const state = {
    sqlite: createSqliteStandIn(SQL, databaseBytes),
    photoFiles,
    temporaryFiles: createTemporaryFiles(),
    secureItems: new Map(),
    appStateEvents: createEmitter(),
    fileEvents: createEmitter(),
    clockOffsetMs: 0,
    launchFileUri: null,
    chooseDocument: async () => null,
    chooseImage: async () => null,
    pendingImage: null,
    clipboardImage: null,
    isCameraAllowed: true,
    contactsAccess: 'granted',
    contacts: [],
    isBiometricEnrolled: false,
    isBiometricMatch: false,
    isOwnerConfirmed: true,
    secureStoreError: null,
    isScreenProtected: false,
    /** Each thing that left the app, as `{ type, ...details }`. */
    outputs: [],
    onOutput: () => {},
  };

  async function sendOutput(type, details) {
    state.outputs.push({ type, ...details });
    await state.onOutput(state.outputs.at(-1));
  }

  function getSecureItems() {
    if (state.secureStoreError) throw state.secureStoreError;
    return state.secureItems;
  }

  const device = {
    appVersion: '1.0.0',
    locale: { currencySymbol: '$', decimalSeparator: '.', groupSeparator: ',' },
    openDatabase: state.sqlite.openDatabase,
    photos: createPhotosStandIn(photoFiles, encodeJpeg),
    files: createFilesStandIn(state.temporaryFiles, () => state.chooseDocument()),
    systemUi: { hideSplash() {}, setBackgroundColor() {} },
    appState: { subscribe: state.appStateEvents.subscribe },
    clock: {
      now: () => new Date(Date.now() + state.clockOffsetMs),
      getMonotonicMs: () => performance.now(),
    },
    haptics: {
      signalSuccess: () => sendOutput('haptic', { kind: 'success' }),
      signalError: () => sendOutput('haptic', { kind: 'error' }),
    },
    links: {
      openWebAddress: (address) => sendOutput('webAddress', { address }),
      openSettings: () => sendOutput('systemSettings'),
      subscribeToFiles(listener) {
        if (state.launchFileUri) listener(state.launchFileUri);
        state.launchFileUri = null;
        return state.fileEvents.subscribe(listener);
      },
    },
    imageSources: {
      pickFromLibrary: () => state.chooseImage(),
      async takePhoto() {
        if (!state.isCameraAllowed) throw new PermissionError('camera permission is not granted');
        return state.chooseImage();
      },
      getPendingImage: async () => state.pendingImage,
      hasClipboardImage: async () => state.clipboardImage !== null,
      readClipboardImage: async () => state.clipboardImage,
    },
    contacts: {
      requestAccess: async () => state.contactsAccess,
      listContacts: async () => state.contacts.map(({ id, name }) => ({ id, name })),
      getImage: async (contactId) =>
        state.contacts.find(({ id }) => id === contactId).image ?? null,
      extendAccess: () => sendOutput('contactAccessPicker'),
    },
    sharing: {
      shareFile: async (uri) =>
        sendOutput('file', { name: uri.split('/').at(-1), bytes: state.temporaryFiles.read(uri) }),
      shareText: (text) => sendOutput('text', { text }),
    },
    printing: { printHtml: (html) => sendOutput('print', { html }) },
    secureStore: {
      getItem: async (key) => getSecureItems().get(key) ?? null,
      setItem: async (key, value) => getSecureItems().set(key, value),
      deleteItem: async (key) => getSecureItems().delete(key),
    },
    cryptography: {
      createSalt: async () => toHex(crypto.getRandomValues(new Uint8Array(16))),
      hashText: async (text) =>
        toHex(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))),
    },
    biometrics: {
      isEnrolled: async () => state.isBiometricEnrolled,
      async authenticate() {
        await sendOutput('biometricPrompt');
        return state.isBiometricMatch;
      },
      authenticateOwner: async () => state.isOwnerConfirmed,
    },
    screenPrivacy: {
      async setProtected(isProtected) {
        state.isScreenProtected = isProtected;
      },
    },
  };
  return { device, state };
}
