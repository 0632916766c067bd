import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import * as Sharing from 'expo-sharing';
import * as StoreReview from 'expo-store-review';
import { AppState, PixelRatio } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { FONT_FACES } from '@/lib/export/font-faces';
import { createPrintHtml } from '@/lib/export/print-html';

import { createExportServices } from '../export-services';
import { describeOnAndroid, describeOnIos, emitAppStateEvent, resetFileSystem } from './platform-utils';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-store-review', () => ({ isAvailableAsync: jest.fn(), requestReview: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('../storage', () => ({ assetReader: { readBytes: async () => Uint8Array.of(7) } }));

const { imageCapturer, pdfRenderer, fileSharer, printer, ratingPrompter } = createExportServices();
const PAGE = { size: { width: 841.5, height: 595 }, svg: '<svg></svg>', fontFaces: [FONT_FACES[0]] };

function writeCacheFile(path) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(Uint8Array.of(1, 2));
  return file;
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

describe('pdfRenderer', () => {
  beforeEach(() =>
    printToFileAsync.mockImplementation(async () => ({ uri: writeCacheFile('Print/a.pdf').uri })),
  );

  test('passes the print HTML with a paper size in whole points and no text zoom', async () => {
    await pdfRenderer.renderPdf([PAGE]);
    const html = await createPrintHtml([PAGE], async () => Uint8Array.of(7));
    expect(printToFileAsync).toHaveBeenCalledWith({ html, width: 842, height: 603, textZoom: 100 });
  });

  test('returns the bytes and leaves no file, not even that of an earlier failure', async () => {
    writeCacheFile('Print/stale.pdf');
    expect([...(await pdfRenderer.renderPdf([PAGE]))]).toEqual([1, 2]);
    expect(new Directory(Paths.cache, 'Print').list()).toEqual([]);
  });

  test('rejects if the web view never answers', async () => {
    printToFileAsync.mockReturnValue(new Promise(() => {}));
    const rejection = expect(pdfRenderer.renderPdf([PAGE])).rejects.toThrow('did not settle');
    await jest.advanceTimersByTimeAsync(120_000);
    await rejection;
  });
});

describe('fileSharer', () => {
  test('shares the encoded URI with the type of the file', async () => {
    Sharing.isAvailableAsync.mockResolvedValue(true);
    await fileSharer.shareFile('exports/1/C# 100%.png', 'png');
    expect(Sharing.shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\/C%23%20100%25\.png$/), {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });

  test('rejects if sharing is unavailable', async () => {
    Sharing.isAvailableAsync.mockResolvedValue(false);
    await expect(fileSharer.shareFile('a.pdf', 'pdf')).rejects.toThrow('not available');
  });
});

describe('ratingPrompter', () => {
  test('waits until the app is active', async () => {
    StoreReview.isAvailableAsync.mockResolvedValue(true);
    AppState.currentState = 'background';
    const request = ratingPrompter.requestRating();
    await flushPromises();
    emitAppStateEvent('change', 'inactive');
    await flushPromises();
    expect(StoreReview.requestReview).not.toHaveBeenCalled();
    emitAppStateEvent('change', 'active');
    await request;
    expect(StoreReview.requestReview).toHaveBeenCalledTimes(1);
  });

  test('does nothing on a device without a store', async () => {
    StoreReview.isAvailableAsync.mockResolvedValue(false);
    await ratingPrompter.requestRating();
    expect(StoreReview.requestReview).not.toHaveBeenCalled();
  });
});

describeOnIos('on iOS', () => {
  test.each([2, 3])(
    'captures the exact pixel size at pixel ratio %i and releases the file',
    async (ratio) => {
      jest.spyOn(PixelRatio, 'get').mockReturnValue(ratio);
      const path = writeCacheFile('capture.png').uri.replace('file://', '');
      captureRef.mockResolvedValue(path);
      expect([...(await imageCapturer.capturePng({}, { width: 1000, height: 701 }))]).toEqual([1, 2]);
      const { width, height, useRenderInContext } = captureRef.mock.calls[0][1];
      expect([width, height].map((points) => Math.ceil(Math.fround(points) * ratio))).toEqual([1000, 701]);
      expect(useRenderInContext).toBe(true);
      expect(releaseCapture).toHaveBeenCalledWith(path);
    },
  );

  test('prints the file in the orientation of its page', async () => {
    printAsync.mockResolvedValue();
    expect(await printer.printPdf('a.pdf', PAGE)).toBe('printed');
    expect(printAsync).toHaveBeenCalledWith({
      uri: new File(Paths.cache, 'a.pdf').uri,
      orientation: 'landscape',
    });
  });

  test('reports a dismissed print dialog as cancelled', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
    expect(await printer.printPdf('a.pdf', PAGE)).toBe('cancelled');
  });

  test('rejects if the print job fails', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });
    await expect(printer.printPdf('a.pdf', PAGE)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });
});

describeOnAndroid('on Android', () => {
  test('captures in pixels and releases the file', async () => {
    const { uri } = writeCacheFile('capture.png');
    captureRef.mockResolvedValue(uri);
    expect([...(await imageCapturer.capturePng({}, { width: 1000, height: 701 }))]).toEqual([1, 2]);
    expect(captureRef.mock.calls[0][1]).toEqual({
      format: 'png',
      result: 'tmpfile',
      width: 1000,
      height: 701,
    });
    expect(releaseCapture).toHaveBeenCalledWith(uri);
  });

  test('resolves a print only when the app regains the focus', async () => {
    printAsync.mockResolvedValue();
    const onResult = jest.fn();
    printer.printPdf('a.pdf', PAGE).then(onResult);
    await flushPromises();
    expect(onResult).not.toHaveBeenCalled();
    emitAppStateEvent('focus');
    await flushPromises();
    expect(onResult).toHaveBeenCalledWith('printed');
  });
});
