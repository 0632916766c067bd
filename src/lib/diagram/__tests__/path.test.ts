import { describe, expect, it } from 'vitest';

import {
  createArcPath,
  createEllipsePath,
  createRoundedRectPath,
  getPathBounds,
  translatePath,
} from '../path';

const BOX = { x: 0, y: 0, width: 20, height: 10 };

describe('path data', () => {
  it('splits a counterclockwise arc at the quadrants', () => {
    expect(createArcPath(BOX, 0, 180)).toBe('M20,5A10 5 0 0 0 10,0A10 5 0 0 0 0,5');
  });

  it('sweeps clockwise for a negative angle', () => {
    expect(createArcPath(BOX, 0, -90)).toBe('M20,5A10 5 0 0 1 10,10');
  });

  it('gives an ellipse the bounds of its rectangle', () => {
    expect(getPathBounds(createEllipsePath(BOX))).toEqual(BOX);
  });

  it('limits a corner radius to half of each side', () => {
    expect(createRoundedRectPath(BOX, 100)).toContain('A10 5 ');
  });

  it('translates points and keeps radii', () => {
    expect(translatePath('M-1,2.5A10 5 0 0 1 10,10Z', 100, 0.5)).toBe('M99,3A10 5 0 0 1 110,10.5Z');
  });
});
