import { describe, expect, it } from 'vitest';

import { countPrimitiveElements } from '@/lib/export/svg-elements';
import { createImage, createNode } from '@/test/fixtures/model-builder';
import { createScene } from '@/test/fixtures/scene-builder';

import { createThumbnail, getThumbnailCrop, MAX_THUMBNAIL_ELEMENT_COUNT, parseThumbnail } from '../thumbnail';

function createNote(index, overrides = {}) {
  const position = { x: (index % 10) * 150, y: Math.floor(index / 10) * 80, width: 120, height: 55 };
  return createNode({
    id: `note-${index}`,
    kind: 'note',
    refId: null,
    label: `Note ${index}`,
    ...position,
    ...overrides,
  });
}

function drawNodes(nodes, images = {}) {
  return createThumbnail(createScene(nodes, [], { images }));
}

const createNotes = (count) => Array.from({ length: count }, (_, index) => createNote(index));
const filterByKind = ({ primitives }, kind) => primitives.filter((primitive) => primitive.kind === kind);

describe('createThumbnail', () => {
  it('draws every label of an ordinary view, with as few paths as one node needs', () => {
    const thumbnail = drawNodes(createNotes(30));

    expect(filterByKind(thumbnail, 'text').flatMap(({ lines }) => lines)).toHaveLength(30);
    expect(filterByKind(thumbnail, 'path')).toHaveLength(
      filterByKind(drawNodes(createNotes(1)), 'path').length,
    );
  });

  it('keeps the paint order of overlapping nodes', () => {
    const fillColors = ['#ff0000', '#00ff00', '#ff0000'];
    const thumbnail = drawNodes(
      fillColors.map((fillColor, index) => createNote(index, { x: 10 * index, fillColor })),
    );

    expect(thumbnail.primitives.map(({ fill }) => fill).filter((fill) => fillColors.includes(fill))).toEqual(
      fillColors,
    );
  });

  it('draws a huge view in low detail', () => {
    const thumbnail = drawNodes(createNotes(800));

    expect(filterByKind(thumbnail, 'text')).toEqual([]);
    expect(countPrimitiveElements(thumbnail.primitives)).toBeLessThan(MAX_THUMBNAIL_ELEMENT_COUNT);
  });

  it('keeps a small image and omits a large one', () => {
    const images = {
      large: createImage({ bytes: new Uint8Array(500_000), width: 8, height: 8 }),
      small: createImage({ bytes: new Uint8Array(100), width: 8, height: 8 }),
    };
    const nodes = ['large', 'small'].map((imagePath, index) =>
      createNote(index, { kind: 'image', imagePath }),
    );

    expect(filterByKind(drawNodes(nodes, images), 'image')).toMatchObject([{ bounds: { x: 150 } }]);
  });
});

describe('parseThumbnail', () => {
  it('reads what was stored, with every style field', () => {
    const thumbnail = drawNodes(createNotes(2));
    expect(parseThumbnail(JSON.stringify(thumbnail))).toEqual(thumbnail);
  });

  it.each([null, '', '{}', '{"bounds":{"x":0,"y":0,"width":1,"height":1},"primitives":[{"kind":"text"}]}'])(
    'rejects %j',
    (storedText) => {
      expect(parseThumbnail(storedText)).toBeNull();
    },
  );
});

describe('getThumbnailCrop', () => {
  it('shows all of a wide view', () => {
    expect(getThumbnailCrop({ x: 0, y: 0, width: 1000, height: 200 }, 2)).toEqual({
      x: -20,
      y: -20,
      width: 1040,
      height: 240,
    });
  });

  it('shows the top of a tall view', () => {
    expect(getThumbnailCrop({ x: 0, y: 0, width: 1000, height: 900 }, 2)).toMatchObject({
      y: -20,
      height: 520,
    });
  });
});
