import type { Unsubscribe } from './subscription';

/** A file that the user picked or that another app handed over. Loggia never writes to it. */
export interface SourceFile {
  /** The display name with its extension. */
  readonly name: string;
  readonly sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Removes the temporary copy, if the system made one. Never rejects. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Resolves to `null` if the user cancels. */
  pickFile(): Promise<SourceFile | null>;
}

/** Files from "Open in" and the share sheet. */
export interface IncomingFiles {
  /** `listener` also receives a file that arrived before the call, such as the one that launched the app. */
  subscribe(listener: (file: SourceFile) => void): Unsubscribe;
}
