/**
 * Everything native, as the one object that App receives. dev/standIns implements the same
 * interface for tests and the browser preview.
 */
import Constants from 'expo-constants';
import { appState, clock } from './appState';
import { biometrics } from './biometrics';
import { contacts } from './contacts';
import { cryptography } from './cryptography';
import { files } from './files';
import { haptics } from './haptics';
import { imageSources } from './imageSources';
import { links } from './links';
import { readLocale } from './locale';
import { photos } from './photos';
import { printing } from './printing';
import { screenPrivacy } from './screenPrivacy';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { openDatabase } from './sqlite';
import { createSystemUi } from './systemUi';

export function createDevice() {
  return {
    appVersion: Constants.expoConfig.version,
    locale: readLocale(),
    systemUi: createSystemUi(),
    appState,
    biometrics,
    clock,
    contacts,
    cryptography,
    files,
    haptics,
    imageSources,
    links,
    openDatabase,
    photos,
    printing,
    screenPrivacy,
    secureStore,
    sharing,
  };
}
