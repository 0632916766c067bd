import { expect, it } from 'vitest';

import { findShortcut, SHORTCUT_NAMES, SHORTCUTS } from '../shortcuts';

it.each(SHORTCUT_NAMES)('gives %s keys that no other shortcut takes', (name) => {
  const { keys, hasCommand = false, hasShift = false } = SHORTCUTS[name];
  expect(keys.map((key) => findShortcut({ key, hasCommand, hasShift }))).toEqual(keys.map(() => name));
});

it('accepts a plus sign that needs Shift', () => {
  expect(findShortcut({ key: '+', hasCommand: true, hasShift: true })).toBe('zoomIn');
});

it('ignores a letter without its modifier', () => {
  expect(findShortcut({ key: 'k', hasCommand: false, hasShift: false })).toBeUndefined();
});
