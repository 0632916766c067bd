import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MAX_FILE_BYTES } from '@/lib/formats/read-error';
import { PROGRESS_DELAY_MS } from '@/lib/library/open-flow';
import { createFakeServices, createFakeSourceFile } from '@/test/fakes/services';
import { writeExchangeItem, writeExchangeModel } from '@/test/fixtures/exchange-file';
import { createModelSource, createPendingSource, writeModelWithViews } from '@/test/fixtures/library';
import { writeTextTag } from '@/test/fixtures/native-file';
import { pressKey } from '@/test/render-app';
import { advanceTime, launchApp, listRouteNames, pressControl } from '@/test/render-routes';

async function pickFile(services, source) {
  services.filePicker.nextFile = source;
  await pressControl('Open');
}

async function emitIncomingFile(services, source) {
  act(() => services.incomingFiles.emit(source));
  await advanceTime();
}

async function pressKeyAndSettle(services, key, modifiers) {
  pressKey(services.hardwareKeys, key, modifiers);
  await advanceTime();
}

function expectWorkspace(viewName) {
  expect(screen.getByText(viewName)).toBeOnTheScreen();
  expect(listRouteNames()).toEqual(['index', 'workspace']);
}

describe('opening', () => {
  it('shows the first view of a picked file', async () => {
    await pickFile(await launchApp(), createModelSource('Ferry'));

    expectWorkspace('Ferry 1');
  });

  it('shows the last view again when the model is reopened', async () => {
    const services = await launchApp();
    await pickFile(services, createModelSource('Ferry'));
    await pressKeyAndSettle(services, 'PageDown');
    await pressControl('Home');

    await pressControl(/^Ferry,/);

    expectWorkspace('Ferry 2');
  });

  it('picks a file with Cmd+O while another model is open', async () => {
    const services = await launchApp();
    await pickFile(services, createModelSource('Ferry'));
    services.filePicker.nextFile = createModelSource('Depot');

    await pressKeyAndSettle(services, 'o', { hasCommand: true });

    expectWorkspace('Depot 1');
  });

  it('writes the reopen cache only after the first view is on screen', async () => {
    const services = await launchApp();
    await pickFile(services, createModelSource('Ferry'));
    expect(services.cacheStore.files.size).toBe(0);

    await advanceTime(2000);

    expect(services.cacheStore.files.size).toBe(1);
  });

  it('shows progress for a slow file, and stores nothing after Cancel', async () => {
    const services = await launchApp();
    const { source, finishRead } = createPendingSource('Ferry');
    await pickFile(services, source);
    await advanceTime(PROGRESS_DELAY_MS);
    expect(screen.getByRole('progressbar', { name: 'Opening…' })).toBeOnTheScreen();
    expect(screen.getByText('ferry.archimate · 1 KB')).toBeOnTheScreen();

    await pressControl('Cancel');
    finishRead();
    await advanceTime();

    expect(screen.getByText('Open a model file to begin')).toBeOnTheScreen();
    expect(services.documentStore.files.size).toBe(0);
  });
});

describe('errors', () => {
  const truncatedText = `${writeModelWithViews('Cut').split('<folder')[0]}${'\n'.repeat(1200)}<folder`;

  it.each([
    ['Not a supported model file', createFakeSourceFile('bad.xml', '<html></html>')],
    ['The file could not be read (line 1203)', createFakeSourceFile('bad.xml', truncatedText)],
    [
      'The file is larger than 100 MB',
      createFakeSourceFile('bad.xml', '', { sizeBytes: MAX_FILE_BYTES + 1 }),
    ],
    [
      'The file could not be opened',
      createFakeSourceFile('bad.xml', '', { readBytes: () => Promise.reject(new Error('EIO')) }),
    ],
  ])('shows "%s" with the file name, and returns to Home', async (title, source) => {
    await pickFile(await launchApp(), source);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText('bad.xml')).toBeOnTheScreen();

    await pressControl('Close');

    expect(screen.getByText('Open a model file to begin')).toBeOnTheScreen();
  });

  it('shows a failed write, and lets the user choose a file again', async () => {
    const services = await launchApp();
    services.documentStore.failures.write = new Error('ENOSPC');
    await pickFile(services, createModelSource('Ferry'));
    expect(screen.getByText('The model could not be saved on this device')).toBeOnTheScreen();
    delete services.documentStore.failures.write;
    services.filePicker.nextFile = createModelSource('Ferry');

    await pressControl('Choose a file');

    expectWorkspace('Ferry 1');
  });

  it('offers to remove an entry whose copy is missing', async () => {
    const services = await launchApp();
    await pickFile(services, createModelSource('Ferry'));
    await pressControl('Home');
    services.documentStore.files.clear();
    await pressControl(/^Ferry,/);
    expect(screen.getByText('File no longer available')).toBeOnTheScreen();

    await pressControl('Remove');

    expect(screen.getByText('Open a model file to begin')).toBeOnTheScreen();
  });
});

describe('a hand-off', () => {
  it('opens at a cold start', async () => {
    const services = createFakeServices();
    const source = createModelSource('Ferry');
    services.incomingFiles.emit(source);

    await launchApp(services);
    await advanceTime();

    expectWorkspace('Ferry 1');
    expect(source.isReleased).toBe(true);
  });

  it('replaces the open model and the screens above it', async () => {
    const services = await launchApp();
    await emitIncomingFile(services, createModelSource('Ferry'));
    await pressControl('Settings');
    await pressControl('Keyboard shortcuts');

    await emitIncomingFile(services, createModelSource('Depot'));

    expectWorkspace('Depot 1');
  });

  it('wins over a file that is still opening', async () => {
    const services = await launchApp();
    const { source, finishRead } = createPendingSource('Ferry');
    await pickFile(services, source);
    await advanceTime(PROGRESS_DELAY_MS);

    await emitIncomingFile(services, createModelSource('Depot'));
    finishRead();
    await advanceTime();

    expectWorkspace('Depot 1');
  });

  it('keeps the open model when it fails', async () => {
    const services = await launchApp();
    await emitIncomingFile(services, createModelSource('Ferry'));

    await emitIncomingFile(services, createFakeSourceFile('bad.xml', '<html></html>'));
    await pressKeyAndSettle(services, 'Escape');

    expectWorkspace('Ferry 1');
  });
});

describe('a change of language with an exchange file open', () => {
  const writeView = (englishName, germanName) =>
    writeExchangeItem(
      'view',
      'Diagram',
      { id: englishName },
      writeTextTag('name', englishName, { 'xml:lang': 'en' }),
      writeTextTag('name', germanName, { 'xml:lang': 'de' }),
    );
  const content = writeExchangeModel({
    views: [writeView('Loans', 'Ausleihe'), writeView('Stock', 'Bestand')],
  });
  let services;

  async function changeLanguage(language) {
    act(() => services.appLocale.changeInSystemSettings(language));
    await advanceTime();
  }

  beforeEach(async () => {
    services = await launchApp();
    await pickFile(services, createFakeSourceFile('library.xml', content));
    await pressKeyAndSettle(services, 'PageDown');
  });

  it('shows the current view in that language', async () => {
    await changeLanguage('de');

    expectWorkspace('Bestand');
  });

  it('keeps the history', async () => {
    await changeLanguage('de');
    await pressControl('Zurück');

    expectWorkspace('Ausleihe');
  });

  it('keeps the model open if its copy cannot be read again', async () => {
    services.documentStore.files.clear();
    await changeLanguage('de');

    expectWorkspace('Stock');
  });
});

it('releases the model on Home, so the workspace route leads back there', async () => {
  await pickFile(await launchApp(), createModelSource('Ferry'));
  await pressControl('Home');

  act(() => router.push('/workspace'));
  await advanceTime();

  expect(listRouteNames()).not.toContain('workspace');
});
