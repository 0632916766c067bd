import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { LoggiaDevice } from '@/modules/loggia-device';

import type { FilePicker, IncomingFiles, SourceFile } from '../source-files';
import { removeStaleCopies, removeTemporaryCopy } from './temporary-copies';

/** Returns 0 if `uri` is not accessible. `readBytes` then rejects with the cause. */
function getSizeBytes(uri: string): number {
  try {
    return new File(uri).size ?? 0;
  } catch {
    return 0;
  }
}

function createSourceFile(uri: string, name: string, sizeBytes = getSizeBytes(uri)): SourceFile {
  return {
    name,
    sizeBytes,
    readBytes: async () => new File(uri).bytes(),
    release: async () => removeTemporaryCopy(uri),
  };
}

export const filePicker: FilePicker = {
  async pickFile() {
    // `.archimate` has no registered MIME type, so any filter would disable such files in some providers.
    // Without a copy to the cache, an oversized file can be refused before it is read.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (!assets) return null;
    const [{ uri, name, size }] = assets;
    return createSourceFile(uri, name, size ?? undefined);
  },
};

/** Where a platform holds the latest handed-over file until the app takes it. */
interface HandOffSource {
  takeFile(): SourceFile | null;
  addListener(listener: () => void): { remove(): void };
}

const iosHandOffSource: HandOffSource = {
  takeFile() {
    const uri = Linking.getLinkingURL();
    if (!uri?.startsWith('file://')) return null;
    Linking.clearInitialURL();
    return createSourceFile(uri, Paths.basename(uri));
  },
  addListener: (listener) => Linking.addEventListener('url', listener),
};

const androidHandOffSource: HandOffSource = {
  takeFile() {
    const uri = LoggiaDevice.takeIncomingUri();
    // Without a storage permission, a file: URI could only name one of Loggia's own files.
    if (!uri?.startsWith('content://')) return null;
    return createSourceFile(uri, LoggiaDevice.getDisplayName(uri));
  },
  addListener: (listener) => LoggiaDevice.addListener('onIncomingUri', listener),
};

export function createIncomingFiles(): IncomingFiles {
  const source = Platform.OS === 'ios' ? iosHandOffSource : androidHandOffSource;
  if (Platform.OS === 'ios') removeStaleCopies(Linking.getLinkingURL());
  return {
    subscribe(listener) {
      function deliverFile(): void {
        const file = source.takeFile();
        if (file) listener(file);
      }
      const subscription = source.addListener(deliverFile);
      deliverFile();
      return () => subscription.remove();
    },
  };
}
