import { describe, expect, it } from 'vitest';

import { createImage } from '@/test/fixtures/model-builder';

import { buildTestElement, buildTestNode } from './build-test-node';

function createImages(width = 20, height = 10) {
  return { images: { logo: createImage({ width, height }) } };
}

function buildWithImage(overrides, type = 'Node', images = createImages()) {
  return buildTestElement(type, { imagePath: 'logo', width: 100, height: 60, ...overrides }, images);
}

describe('an image on a node', () => {
  it('is painted between the fill and the outline, in place of the icon', () => {
    expect(buildWithImage({}).primitives).toMatchObject([
      { kind: 'path', fill: '#c9e7b7', stroke: undefined },
      { kind: 'image', uri: 'data:image/png;base64,AQID' },
      { kind: 'path', fill: undefined, stroke: '#8ca180' },
      { kind: 'text' },
    ]);
  });

  it('keeps an icon that is always visible', () => {
    expect(buildWithImage({ iconVisibility: 'always' }).paths.at(-1).stroke).toBe('#000000');
  });

  it('gives way to the icon if it is missing', () => {
    expect(buildWithImage({ imagePath: 'missing' }).primitives).toEqual(
      buildWithImage({ imagePath: undefined }).primitives,
    );
  });

  it.each([
    [undefined, 80, 0],
    [0, 0, 0],
    [4, 40, 25],
    [8, 80, 50],
  ])('lies for position %s at %d, %d', (imagePosition, x, y) => {
    expect(buildWithImage({ imagePosition }).image.bounds).toEqual({ x, y, width: 20, height: 10 });
  });

  it('covers the bounds at position 9, and is clipped to them', () => {
    expect(buildWithImage({ imagePosition: 9 }).image).toMatchObject({
      bounds: { x: -10, y: 0, width: 120, height: 60 },
      clip: { x: 0, y: 0, width: 100, height: 60 },
    });
  });

  it('gives its size to a node that it covers', () => {
    expect(buildWithImage({ imagePosition: 9, width: null, height: null }).bounds).toMatchObject({
      width: 20,
      height: 10,
    });
  });

  it('keeps clear of cut corners', () => {
    expect(buildWithImage({ imagePosition: 0 }, 'Goal').image.bounds).toMatchObject({ x: 5, y: 5 });
  });

  it('lies on the front face of a 3D node', () => {
    expect(buildWithImage({ hasAlternativeFigure: true }).image.bounds).toMatchObject({ x: 66, y: 14 });
  });

  it("starts below a group's tab", () => {
    expect(buildTestNode({ kind: 'group', imagePath: 'logo' }, createImages()).image.bounds.y).toBe(18);
  });

  it('is reduced to 100 × 100 on a canvas block', () => {
    const { image } = buildTestNode({ kind: 'canvasBlock', imagePath: 'logo' }, createImages(400, 200));
    expect(image.bounds).toMatchObject({ width: 100, height: 50 });
  });
});

describe('an image object', () => {
  it('is stretched to its bounds, with its opacity and no background', () => {
    const node = buildTestNode({ kind: 'image', imagePath: 'logo', fillOpacity: 0.5 }, createImages());
    expect(node.primitives).toMatchObject([{ kind: 'image', bounds: node.bounds, opacity: 0.5 }]);
  });

  it('has a border in its border color', () => {
    const node = buildTestNode({ kind: 'image', imagePath: 'logo', borderColor: '#123456' }, createImages());
    expect(node.paths).toMatchObject([{ fill: undefined, stroke: '#123456' }]);
  });

  it('is a white box with a placeholder icon if the image is missing', () => {
    expect(buildTestNode({ kind: 'image', imagePath: 'missing' }).primitives).toMatchObject([
      { fill: '#ffffff' },
      { stroke: '#808080' },
    ]);
  });
});
