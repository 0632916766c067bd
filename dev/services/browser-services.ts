import type { Services } from '@/services/services';

import appConfig from '../../app.json';
import { createExportServices } from './export-services';
import { createBackButton, createHardwareKeys, mouseWheel, softKeyboard } from './input';
import { createIncomingFiles, filePicker } from './source-files';
import { assetReader, createFileStore, keyValueStore } from './storage';
import { clipboard, createAppLocale, createScreenReader, keepAwake, systemUi } from './system';

export function createBrowserServices(): Services {
  const cacheStore = createFileStore('loggia-cache');
  return {
    ...createExportServices(cacheStore),
    appVersion: appConfig.expo.version,
    filePicker,
    incomingFiles: createIncomingFiles(),
    documentStore: createFileStore('loggia-documents'),
    cacheStore,
    keyValueStore,
    assetReader,
    hardwareKeys: createHardwareKeys(),
    softKeyboard,
    mouseWheel,
    backButton: createBackButton(),
    appLocale: createAppLocale(),
    systemUi,
    screenReader: createScreenReader(),
    clipboard,
    keepAwake,
  };
}
