import { describe, expect, it } from 'vitest';

import { findJumps } from '../crossings';
import { createLineData } from '../line-path';
import { createLinePieces, simplifyPolyline } from '../line-pieces';

function parsePoints(text) {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

function drawLines(routes, cutout = null) {
  const polylines = routes.map((route) => simplifyPolyline(parsePoints(route)));
  const jumps = findJumps(polylines);
  return polylines.map((points, index) =>
    createLineData(points[0], createLinePieces(points, jumps[index]), cutout),
  );
}

describe('bends', () => {
  it('rounds a right angle with a radius of about 10', () => {
    expect(drawLines(['0,0 100,0 100,100'])).toEqual(['M0,0L90.1,0A9.9 9.9 0 0 1 100,9.9L100,100']);
  });

  it('reduces the radius next to a short segment', () => {
    expect(drawLines(['0,0 100,0 100,-10'])).toEqual(['M0,0L96.46,0A3.54 3.54 0 0 0 100,-3.54L100,-10']);
  });

  it('draws coincident and collinear corners as one straight line', () => {
    expect(drawLines(['0,0 50,0 50,0 100,0'])).toEqual(['M0,0L100,0']);
  });
});

describe('jumps', () => {
  const HORIZONTAL = '0,50 100,50';

  it('lets a vertical line jump over a horizontal one, bulging right', () => {
    expect(drawLines(['50,0 50,100', HORIZONTAL])).toEqual([
      'M50,0L50,45A5 5 0 0 1 50,55L50,100',
      'M0,50L100,50',
    ]);
  });

  it('bulges to the same side in the opposite direction', () => {
    expect(drawLines([HORIZONTAL, '50,100 50,0'])[1]).toBe('M50,100L50,55A5 5 0 0 0 50,45L50,0');
  });

  it('lets the line with the larger counterclockwise angle jump', () => {
    const [rising, falling] = drawLines(['0,100 100,0', '0,0 100,100']);
    expect(rising).not.toContain('A');
    expect(falling).toContain('A');
  });

  it('merges overlapping jumps into one', () => {
    expect(drawLines(['50,0 50,100', HORIZONTAL, '0,56 100,56'])[0]).toBe(
      'M50,0L50,45A5 5 0 0 1 55,50L55,56A5 5 0 0 1 50,61L50,100',
    );
  });

  it.each([
    ['near its own end', '50,46 50,100'],
    ['near the end of the other line', '97,0 97,100'],
    ['along a parallel line', '20,50 80,50'],
  ])('does not jump %s', (_description, route) => {
    expect(drawLines([route, HORIZONTAL]).join('')).not.toContain('A');
  });

  it('finds each crossing of a grid once', () => {
    const offsets = Array.from({ length: 12 }, (_, index) => index * 50 - 280);
    const routes = offsets.flatMap((offset) => [
      `${offset},-300 ${offset + 9},300`,
      `300,${offset} -300,${offset}`,
    ]);
    expect(findJumps(routes.map(parsePoints)).flat(2)).toHaveLength(12 * 12);
  });

  it('limits the number of jumps in a dense tangle', () => {
    const lineCount = 5000;
    const routes = Array.from(
      { length: lineCount },
      (_, index) => `${index % 997},0 ${(index * 389) % 997},900`,
    );
    expect(findJumps(routes.map(parsePoints)).flat(2).length).toBeLessThan(lineCount * 10);
  });
});

describe('cutout', () => {
  const cutout = { x: 80, y: -10, width: 40, height: 20 };

  it('interrupts a straight line', () => {
    expect(drawLines(['0,0 200,0'], cutout)).toEqual(['M0,0L80,0M120,0L200,0']);
  });

  it('leaves a line outside it whole', () => {
    expect(drawLines(['0,30 200,30'], cutout)).toEqual(['M0,30L200,30']);
  });

  it('keeps the part of a bend that lies outside it', () => {
    const [data] = drawLines(['0,0 100,0 100,100'], { ...cutout, height: 15 });
    expect(data).toMatch(/^M0,0L80,0M98\.\d+,5L.*A9.9 9.9 0 0 1 100,9.9L100,100$/);
  });

  it('returns valid path data if it covers the whole line', () => {
    expect(drawLines(['90,0 110,0'], cutout)).toEqual(['M90,0']);
  });
});
