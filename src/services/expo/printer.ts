import { File, Paths } from 'expo-file-system';
import { printAsync, type PrintOptions } from 'expo-print';
import { AppState, Platform } from 'react-native';

import { isLandscape } from '@/lib/export/print-page';

import type { Printer, PrintResult } from '../export';

const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

async function printOnIos(options: PrintOptions): Promise<PrintResult> {
  try {
    await printAsync(options);
    return 'printed';
  } catch (error) {
    if ((error as { code?: string }).code === IOS_CANCELLATION_CODE) return 'cancelled';
    throw error;
  }
}

/** `printAsync` resolves before the dialog appears. The dialog has closed when the app regains the focus. */
async function printOnAndroid(options: PrintOptions): Promise<PrintResult> {
  await printAsync(options);
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('focus', () => {
      subscription.remove();
      resolve('printed');
    });
  });
}

export const printer: Printer = {
  // The system fits a PDF page to the chosen paper, whereas HTML would be laid out again and could overflow.
  printPdf(path, page) {
    const options = {
      uri: new File(Paths.cache, path).uri,
      orientation: isLandscape(page.size) ? 'landscape' : 'portrait',
    };
    return Platform.OS === 'ios' ? printOnIos(options) : printOnAndroid(options);
  },
};
