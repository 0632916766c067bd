import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { FileSharer } from '../export';

const FILE_TYPES = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
} as const;

export const fileSharer: FileSharer = {
  async shareFile(path, format) {
    if (!(await isAvailableAsync())) throw new Error('expo-sharing is not available on this device.');
    await shareAsync(new File(Paths.cache, path).uri, FILE_TYPES[format]);
  },
};
