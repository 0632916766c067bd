import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { Services } from '../services';
import { createAppLocale } from './app-locale';
import { createExportServices } from './export-services';
import { createHardwareKeys } from './hardware-keys';
import { backButton, mouseWheel, softKeyboard } from './input';
import { createIncomingFiles, filePicker } from './source-files';
import { assetReader, createCacheStore, createDocumentStore } from './storage';
import { clipboard, createKeepAwake, createSystemUi, screenReader } from './system';

export function createExpoServices(): Services {
  return {
    ...createExportServices(),
    appVersion: Constants.expoConfig?.version ?? '',
    filePicker,
    incomingFiles: createIncomingFiles(),
    documentStore: createDocumentStore(),
    cacheStore: createCacheStore(),
    keyValueStore: AsyncStorage,
    assetReader,
    hardwareKeys: createHardwareKeys(),
    softKeyboard,
    mouseWheel,
    backButton,
    appLocale: createAppLocale(),
    systemUi: createSystemUi(),
    screenReader,
    clipboard,
    keepAwake: createKeepAwake(),
  };
}
