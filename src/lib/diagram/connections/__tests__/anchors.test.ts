import { describe, expect, it } from 'vitest';

import { getAnchor } from '../anchors';
import { createShape } from './connection-fixture';

const square = createShape(100, 100);
const rounded = createShape(100, 100, { radius: 10 });
const distant = createShape(1000, 1000);

describe('getAnchor with a bendpoint', () => {
  it.each([
    ['above', { x: 130, y: 0 }, { x: 130, y: 100 }],
    ['below', { x: 130, y: 300 }, { x: 130, y: 150 }],
    ['to the left', { x: 0, y: 110 }, { x: 100, y: 110 }],
    ['to the right', { x: 300, y: 110 }, { x: 200, y: 110 }],
    ['outside both ranges', { x: 300, y: 0 }, { x: 200, y: 100 }],
    ['inside', { x: 120, y: 140 }, { x: 100, y: 150 }],
    ['inside, level with the center', { x: 160, y: 125 }, { x: 200, y: 125 }],
    ['on the bottom edge', { x: 120, y: 150 }, { x: 120, y: 150 }],
  ])('attaches to a point %s', (_position, bendpoint, expected) => {
    expect(getAnchor(square, distant, bendpoint)).toEqual(expected);
  });

  it('takes the 45° point of a rounded corner', () => {
    expect(getAnchor(rounded, distant, { x: 0, y: 300 })).toEqual({ x: 103, y: 147 });
  });

  it('meets the arc of a rounded corner that is level with the bendpoint', () => {
    expect(getAnchor(rounded, distant, { x: 102, y: 0 })).toEqual({ x: 102, y: 104 });
  });

  it('ignores a bendpoint at the center of the other shape', () => {
    expect(getAnchor(square, createShape(160, 300), { x: 212, y: 323 })).toEqual({ x: 180, y: 150 });
  });
});

describe('getAnchor without a bendpoint', () => {
  it('attaches at the middle of the overlap', () => {
    expect(getAnchor(square, createShape(400, 130))).toEqual({ x: 200, y: 140 });
  });

  it('attaches at the nearest corner if the shapes overlap on no axis', () => {
    expect(getAnchor(square, distant)).toEqual({ x: 200, y: 150 });
  });

  it('attaches to a circle in the direction of the other center', () => {
    const circle = createShape(0, 0, { width: 100, height: 100, isCircle: true });
    const anchor = getAnchor(circle, createShape(300, 425));
    expect(Math.hypot(anchor.x - 80, anchor.y - 90)).toBeLessThan(2);
  });
});
