import type { ExportServices } from './export';
import type { BackButton, HardwareKeys, MouseWheel, SoftKeyboard } from './input';
import type { FilePicker, IncomingFiles } from './source-files';
import type { AssetReader, FileStore, KeyValueStore } from './storage';
import type { AppLocale, Clipboard, KeepAwake, ScreenReader, SystemUi } from './system';

/** Every device capability that the app uses. An entry point creates them and hands them in. */
export interface Services extends ExportServices {
  readonly appVersion: string;
  readonly filePicker: FilePicker;
  readonly incomingFiles: IncomingFiles;
  /** Permanent storage, excluded from cloud backup. */
  readonly documentStore: FileStore;
  /** Storage that the system can empty at any time. */
  readonly cacheStore: FileStore;
  readonly keyValueStore: KeyValueStore;
  readonly assetReader: AssetReader;
  readonly hardwareKeys: HardwareKeys;
  readonly softKeyboard: SoftKeyboard;
  readonly mouseWheel: MouseWheel;
  readonly backButton: BackButton;
  readonly appLocale: AppLocale;
  readonly systemUi: SystemUi;
  readonly screenReader: ScreenReader;
  readonly clipboard: Clipboard;
  readonly keepAwake: KeepAwake;
}
