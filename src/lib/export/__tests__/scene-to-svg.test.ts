import { describe, expect, it } from 'vitest';

import { createImage, createNode } from '@/test/fixtures/model-builder';
import { createScene } from '@/test/fixtures/scene-builder';

import { sceneToSvg } from '../scene-to-svg';

function createSvg(nodeOverrides, options) {
  const nodes = nodeOverrides.map((overrides, index) => createNode({ id: `node-${index}`, ...overrides }));
  return sceneToSvg(createScene(nodes, [], { images: { logo: createImage() } }), options);
}

describe('sceneToSvg', () => {
  it('covers the bounds of the scene with white', () => {
    const svg = createSvg([{}]);
    expect(svg).toContain('width="160" height="95" viewBox="-20 -20 160 95" font-family="Arimo, sans-serif"');
    expect(svg).toContain('<rect x="-20" y="-20" width="160" height="95" fill="#ffffff"/>');
  });

  it('writes the style of a path in kebab case', () => {
    expect(createSvg([{ lineStyle: 'dashed', lineWidth: 2, fillOpacity: 0.5 }])).toContain(
      'fill="#ffffff" fill-opacity="0.5" stroke="#b2b2b2" stroke-width="2" stroke-dasharray="8 4"/>',
    );
  });

  it('selects the font by weight and style', () => {
    expect(createSvg([{ label: 'a', isBold: true, isItalic: true }])).toContain(
      '<text font-weight="bold" font-style="italic" font-size="12"',
    );
  });

  it('escapes markup in a label', () => {
    expect(createSvg([{ label: '<b>&"</b>' }])).toContain('>&lt;b&gt;&amp;&quot;&lt;/b&gt;</tspan>');
  });

  it('replaces control characters and lone surrogates, and keeps surrogate pairs', () => {
    expect(createSvg([{ label: 'a\u0001\ud800𠮷\udc00\uffff' }])).toContain(
      '>a\ufffd\ufffd𠮷\ufffd\ufffd</tspan>',
    );
  });

  it('preserves leading and repeated spaces', () => {
    expect(createSvg([{ label: ' a b  c' }])).toContain('>\u00a0a b\u00a0\u00a0c</tspan>');
  });

  it('embeds a repeated image once and scales each occurrence', () => {
    const image = { kind: 'image', imagePath: 'logo' };
    const svg = createSvg([image, { ...image, x: 200, width: 240 }]);
    expect(svg.match(/base64,AQID/g)).toHaveLength(1);
    expect(svg.match(/transform="[^"]*"/g)).toEqual([
      'transform="translate(0 0) scale(1 1)"',
      'transform="translate(200 0) scale(2 1)"',
    ]);
  });

  it('defines every referenced ID once, with the prefix', () => {
    const node = { gradientEdge: 'top', label: 'a\nb\nc\nd\ne', imagePath: 'logo' };
    const svg = createSvg([node, node], { idPrefix: 'page2' });
    const definedIds = [...svg.matchAll(/ id="([^"]+)"/g)].map((match) => match[1]);
    const referencedIds = new Set([...svg.matchAll(/#(page2[\w-]+)/g)].map((match) => match[1]));
    expect(definedIds).toHaveLength(5);
    expect(referencedIds).toEqual(new Set(definedIds));
  });
});
