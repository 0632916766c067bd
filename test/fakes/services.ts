import type { WheelStep } from '@/services/input';
import type { Services } from '@/services/services';
import type { SourceFile } from '@/services/source-files';
import { createBufferedEmitter, createEmitter } from '@/services/subscription';

import { createFakeExportServices } from './export-services';
import { createFakeBackButton, createFakeHardwareKeys, createFakeSoftKeyboard } from './input';
import { createFakeFilePicker } from './source-files';
import { createFakeAssetReader, createFakeFileStore, createFakeKeyValueStore } from './storage';
import {
  createFakeAppLocale,
  createFakeClipboard,
  createFakeKeepAwake,
  createFakeScreenReader,
  createFakeSystemUi,
} from './system';

export { createFakeSourceFile } from './source-files';

function createDefaultFakes() {
  return {
    ...createFakeExportServices(),
    appVersion: '1.0.0',
    filePicker: createFakeFilePicker(),
    incomingFiles: createBufferedEmitter<SourceFile>(),
    documentStore: createFakeFileStore(),
    cacheStore: createFakeFileStore(),
    keyValueStore: createFakeKeyValueStore(),
    assetReader: createFakeAssetReader(),
    hardwareKeys: createFakeHardwareKeys(),
    softKeyboard: createFakeSoftKeyboard(),
    mouseWheel: createEmitter<WheelStep>(),
    backButton: createFakeBackButton(),
    appLocale: createFakeAppLocale(),
    systemUi: createFakeSystemUi(),
    screenReader: createFakeScreenReader(),
    clipboard: createFakeClipboard(),
    keepAwake: createFakeKeepAwake(),
  } satisfies Services;
}

type FakeServices = ReturnType<typeof createDefaultFakes>;

/** In-memory services with test controls. To simulate a restart, pass the stores of an earlier set. */
export function createFakeServices<Overrides extends Partial<Services> = object>(overrides?: Overrides) {
  return { ...createDefaultFakes(), ...overrides } as Omit<FakeServices, keyof Overrides> & Overrides;
}
