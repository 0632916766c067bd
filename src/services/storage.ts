/** Files under one root directory of the app. Paths are relative to it and use `/`. */
export interface FileStore {
  /** Resolves to `null` if the file does not exist. */
  readBytes(path: string): Promise<Uint8Array | null>;
  /** Decodes UTF-8. Resolves to `null` if the file does not exist. */
  readText(path: string): Promise<string | null>;
  exists(path: string): Promise<boolean>;
  /** Creates missing directories and replaces an existing file. */
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing `path` is no error. */
  remove(path: string): Promise<void>;
  /** Resolves to the names of the direct children, and to none if `directory` does not exist. */
  listNames(directory: string): Promise<string[]>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface AssetReader {
  /** `asset` is the value of importing a bundled file. */
  readBytes(asset: number): Promise<Uint8Array>;
}
