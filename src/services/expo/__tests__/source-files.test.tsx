import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { deviceState, emitDeviceEvent, resetDeviceState } from '@/test/fakes/loggia-device';

import { createIncomingFiles, filePicker } from '../source-files';
import { describeOnAndroid, describeOnIos, resetFileSystem } from './platform-utils';

let mockLinkingUrl = null;

jest.mock('@/modules/loggia-device', () => jest.requireActual('@/test/fakes/loggia-device'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLinkingUrl,
  clearInitialURL: () => (mockLinkingUrl = null),
  addEventListener: jest.requireActual('@/test/fakes/loggia-device').LoggiaDevice.addListener,
}));

const INBOX_URI = Paths.join(Paths.document, 'Inbox');

function createFile(...uris) {
  const file = new File(...uris);
  file.create({ intermediates: true, overwrite: true });
  file.write('<model/>');
  return file;
}

function sendUri(uri) {
  mockLinkingUrl = deviceState.incomingUri = uri;
  emitDeviceEvent(Platform.OS === 'ios' ? 'url' : 'onIncomingUri');
}

/** Hands a file over as the platform does: iOS as a copy in the inbox, Android as the original's URI. */
function sendIncomingFile(name) {
  const file =
    Platform.OS === 'ios' ? createFile(INBOX_URI, name) : createFile(`content://mail/${name.length}`);
  deviceState.displayNames[file.uri] = name;
  sendUri(file.uri);
  return file;
}

function collectFiles(incomingFiles = createIncomingFiles()) {
  const files = [];
  const unsubscribe = incomingFiles.subscribe((file) => files.push(file));
  unsubscribers.push(unsubscribe);
  return files;
}

function pickAsset(asset) {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
  return filePicker.pickFile();
}

const unsubscribers = [];

function unsubscribeAll() {
  unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
}

beforeEach(() => {
  unsubscribeAll();
  resetFileSystem();
  resetDeviceState();
  mockLinkingUrl = null;
});

describe('picker', () => {
  test('offers every file type and copies nothing to the cache', async () => {
    await pickAsset({ uri: 'content://files/1', name: 'a.archimate', size: 1 });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test('resolves to null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await filePicker.pickFile()).toBeNull();
  });

  test('rejects if the system picker fails', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('Failed to read the document'));
    await expect(filePicker.pickFile()).rejects.toThrow('Failed to read');
  });

  test('measures a file for which the provider reports no size', async () => {
    const { uri } = createFile('content://files/1');
    expect(await pickAsset({ uri, name: 'a.xml', size: null })).toMatchObject({
      name: 'a.xml',
      sizeBytes: 8,
    });
  });
});

describe('incoming files', () => {
  test('delivers the file that launched the app', async () => {
    sendIncomingFile('Модель 100% #2.archimate');
    const [file] = collectFiles();
    expect(file).toMatchObject({ name: 'Модель 100% #2.archimate', sizeBytes: 8 });
    expect(new TextDecoder().decode(await file.readBytes())).toBe('<model/>');
  });

  test('delivers each file that arrives while the app runs', () => {
    const files = collectFiles();
    sendIncomingFile('a.xml');
    sendIncomingFile('bb.xml');
    expect(files.map((file) => file.name)).toEqual(['a.xml', 'bb.xml']);
  });

  test('does not repeat a file for a later subscriber', () => {
    const incomingFiles = createIncomingFiles();
    sendIncomingFile('a.xml');
    collectFiles(incomingFiles);
    unsubscribeAll();
    expect(collectFiles(incomingFiles)).toEqual([]);
  });

  test('ignores a URL that names no file', () => {
    const files = collectFiles();
    sendUri('loggia://settings');
    expect(files).toEqual([]);
  });

  test('reports an inaccessible file when it is read', async () => {
    sendIncomingFile('a.xml').delete();
    const [file] = collectFiles();
    await expect(file.readBytes()).rejects.toThrow();
  });

  test('releases an inaccessible file without an error', async () => {
    sendIncomingFile('a.xml').delete();
    const [file] = collectFiles();
    await expect(file.release()).resolves.toBeUndefined();
  });

  test('keeps the current route while the app runs', () => {
    expect(redirectSystemPath({ path: 'content://mail/1', initial: false })).toBeNull();
  });

  test('starts on Home after a launch', () => {
    expect(redirectSystemPath({ path: 'content://mail/1', initial: true })).toBe('/');
  });
});

describeOnIos('temporary copies', () => {
  test.each([
    ['file:///mock/document/Inbox/a.xml', false],
    ['file:///private/mock/document/Inbox/a.xml', false],
    ['file:///private/mock/tmp/app.loggia.viewer-Inbox/a.xml', false],
    ['file:///mock/document/store/a.xml', true],
    ['file:///mock/document/Inbox/../store/a.xml', true],
    ['file:///mock/document/Inbox2/a.xml', true],
    ['file:///cloud/Documents/Inbox/a.xml', true],
  ])('after the release of %s, its existence is %s', async (uri, expected) => {
    const file = createFile(uri);
    await (await pickAsset({ uri, name: 'a.xml', size: 8 })).release();
    expect(file.exists).toBe(expected);
  });

  test('a launch removes the copies of an interrupted run and keeps its own', () => {
    const staleCopy = createFile(INBOX_URI, 'stale.xml');
    const launchCopy = sendIncomingFile('Modèle.xml');
    createIncomingFiles();
    expect([staleCopy.exists, launchCopy.exists]).toEqual([false, true]);
  });
});

describeOnAndroid('originals', () => {
  test('release keeps the file', async () => {
    const original = sendIncomingFile('a.xml');
    await collectFiles()[0].release();
    expect(original.exists).toBe(true);
  });

  test("another app cannot name one of Loggia's own files", () => {
    const files = collectFiles();
    sendUri(createFile(Paths.document, 'store/model').uri);
    expect(files).toEqual([]);
  });
});
