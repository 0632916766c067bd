import { expect, test } from 'vitest';

import { SHORTCUTS } from '@/lib/shortcuts';

import { getKeyName } from '../key-names';

test.each([
  ['a shifted letter', 'KeyG', 'G', 'g'],
  ['the German plus key on iOS', 'BracketRight', '+', '+'],
  ['the German plus key on Android', 'KEYCODE_RIGHT_BRACKET', '+', '+'],
  ['the French M key', 'Semicolon', 'm', 'm'],
  ['the unshifted French 0 key', 'Digit0', 'à', '0'],
  ['a Ukrainian letter on iOS', 'KeyF', 'а', 'f'],
  ['a Ukrainian letter on Android', 'KEYCODE_LEFT_BRACKET', 'х', '['],
  ['a control character', 'KeyK', '\v', 'k'],
  ["UIKit's name for an arrow", 'ArrowLeft', 'UIKeyInputLeftArrow', 'ArrowLeft'],
  ['a keypad digit', 'KEYCODE_NUMPAD_9', '', '9'],
  ['a modifier', 'KEYCODE_CTRL_LEFT', '', undefined],
  ['a code that expo-key-event does not know', '3', '', undefined],
])('names %s', (_, code, character, expected) => {
  expect(getKeyName(code, character)).toBe(expected);
});

test('knows every named key of a shortcut', () => {
  const namedKeys = Object.values(SHORTCUTS)
    .flatMap((shortcut) => shortcut.keys)
    .filter((key) => key.length > 1);
  expect(namedKeys.map((key) => getKeyName(key, ''))).toEqual(namedKeys);
});
