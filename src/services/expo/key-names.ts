/** For each key: its W3C code, which expo-key-event reports, and its Android key code. */
const KEY_CODES: Record<string, readonly string[]> = {
  Escape: ['Escape', 'KEYCODE_ESCAPE'],
  PageUp: ['PageUp', 'KEYCODE_PAGE_UP'],
  PageDown: ['PageDown', 'KEYCODE_PAGE_DOWN'],
  ArrowLeft: ['ArrowLeft', 'KEYCODE_DPAD_LEFT'],
  ArrowRight: ['ArrowRight', 'KEYCODE_DPAD_RIGHT'],
  ArrowUp: ['ArrowUp', 'KEYCODE_DPAD_UP'],
  ArrowDown: ['ArrowDown', 'KEYCODE_DPAD_DOWN'],
  '-': ['Minus', 'KEYCODE_MINUS'],
  '=': ['Equal', 'KEYCODE_EQUALS'],
  '[': ['BracketLeft', 'KEYCODE_LEFT_BRACKET'],
  ']': ['BracketRight', 'KEYCODE_RIGHT_BRACKET'],
};

const PRINTABLE_ASCII_CHARACTER = /^[!-~]$/;
const ALPHANUMERIC_CODE = /^(?:Key|Digit|KEYCODE_|KEYCODE_NUMPAD_)([A-Z0-9])$/;

/**
 * Returns the `KeyPress.key` of a key, or `undefined` if no shortcut can use it.
 *
 * The typed `character` comes first, so that Cmd and + zooms in wherever a layout has the +. A key that types
 * no ASCII character, as on a Ukrainian layout, counts as the key at the same position on a US layout.
 */
export function getKeyName(code: string, character: string): string | undefined {
  if (PRINTABLE_ASCII_CHARACTER.test(character)) return character.toLowerCase();
  return (
    Object.keys(KEY_CODES).find((key) => KEY_CODES[key].includes(code)) ??
    ALPHANUMERIC_CODE.exec(code)?.[1].toLowerCase()
  );
}
