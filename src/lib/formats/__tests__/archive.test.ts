import { Zip, ZipDeflate } from 'fflate';
import { describe, expect, it } from 'vitest';

import { createArchive, createPng } from '@/test/fixtures/archive-file';
import { encodeText, writeFerryModel } from '@/test/fixtures/native-file';

import { MAX_FILE_BYTES } from '../read-error';
import { getReadError, readFile, readFileModel } from './read-fixture';

const IMAGE_PATH = 'images/team.png';
const IMAGE = createPng(30, 20);
const ENTRIES = { 'model.xml': writeFerryModel(), [IMAGE_PATH]: IMAGE };

function createStreamedArchive() {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, content] of Object.entries(ENTRIES)) {
    const file = new ZipDeflate(name);
    zip.add(file);
    file.push(Buffer.from(content), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

/** Returns an archive whose directory declares `declaredSize` for its only entry. */
function createArchiveWithSize(declaredSize, content = writeFerryModel(), options = {}) {
  const archive = Buffer.from(createArchive({ 'model.xml': content }, options));
  archive.writeUInt32LE(declaredSize, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}

function createBmpHeader(width, height) {
  const header = Buffer.alloc(54, 'BM');
  header.writeInt32LE(width, 18);
  header.writeInt32LE(height, 22);
  return header;
}

describe('archive', () => {
  it('gives the model and its images', async () => {
    const { model, format, formatVersion } = await readFile(createArchive(ENTRIES));
    expect([format, formatVersion, model.name, model.warnings]).toEqual(['archive', '5.0.0', 'Ferry', []]);
    expect(model.images.get(IMAGE_PATH)).toEqual({
      bytes: IMAGE,
      mimeType: 'image/png',
      width: 30,
      height: 20,
    });
  });

  it.each([
    ['stored entries', createArchive(ENTRIES, { level: 0 })],
    ['data descriptors', createStreamedArchive()],
    ['backslashes', createArchive({ 'model.xml': writeFerryModel(), 'images\\team.png': IMAGE })],
    [
      'another name for the model',
      createArchive({ 'Ferry.archimate': writeFerryModel(), [IMAGE_PATH]: IMAGE }),
    ],
    [
      'an enclosing directory and macOS metadata',
      createArchive({
        '__MACOSX/model.xml': 'x',
        'Ferry copy/model.xml': writeFerryModel(),
        [`Ferry copy/${IMAGE_PATH}`]: IMAGE,
      }),
    ],
  ])('with %s gives the same model', async (_name, archive) => {
    expect(await readFileModel(archive)).toEqual(await readFileModel(createArchive(ENTRIES)));
  });

  it('takes a size from the ZIP64 extra field', async () => {
    const size = Buffer.alloc(8);
    size.writeUInt32LE(encodeText(writeFerryModel()).length);
    const archive = createArchiveWithSize(0xffffffff, writeFerryModel(), { extra: { 0x7777: size } });
    // fflate refuses to write the extra field ID 1.
    archive.writeUInt16LE(1, archive.lastIndexOf('model.xml') + 'model.xml'.length);
    expect((await readFileModel(archive)).name).toBe('Ferry');
  });

  it.each([
    ['is truncated', createArchive(ENTRIES).slice(0, -30), 'damagedArchive'],
    [
      'has a changed byte',
      Buffer.from(createArchive(ENTRIES, { level: 0 })).fill('x', 400, 401),
      'damagedArchive',
    ],
    ['expands past its declared size', createArchiveWithSize(100, ' '.repeat(5_000_000)), 'damagedArchive'],
    ['declares more than the limit', createArchiveWithSize(MAX_FILE_BYTES + 1), 'archiveTooLarge'],
    [
      'has no model',
      createArchive({ 'word/document.xml': '<a/>', 'word/styles.xml': '<a/>' }),
      'archiveWithoutModel',
    ],
    ['has no entry', createArchive({}), 'archiveWithoutModel'],
  ])('is rejected if it %s', async (_name, archive, reason) => {
    expect(await getReadError(archive)).toMatchObject({ reason });
  });
});

describe('images', () => {
  it('have the type of their content, whatever their extension', async () => {
    const { images } = await readFileModel(
      createArchive({ ...ENTRIES, [IMAGE_PATH]: createBmpHeader(8, -6) }),
    );
    expect(images.get(IMAGE_PATH)).toMatchObject({ mimeType: 'image/bmp', width: 8, height: 6 });
  });

  it.each([
    ['outside an archive', writeFerryModel()],
    ['absent', createArchive({ 'model.xml': writeFerryModel() })],
    ['corrupt', createArchive({ ...ENTRIES, [IMAGE_PATH]: IMAGE.slice(0, 18) })],
    ['enormous', createArchive({ ...ENTRIES, [IMAGE_PATH]: createPng(6000, 6000) })],
    ['TIFF', createArchive({ ...ENTRIES, [IMAGE_PATH]: 'II*\0\b\0\0\0' })],
  ])('that are %s give a warning', async (_name, file) => {
    const { images, warnings } = await readFileModel(file);
    expect([images.size, warnings]).toEqual([0, [{ kind: 'missingImage', imagePath: IMAGE_PATH }]]);
  });
});
