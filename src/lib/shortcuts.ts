export interface KeyPress {
  /** A lowercase character such as `k` or `=`, or a W3C key name such as `ArrowLeft`, `PageUp` or `Escape`. */
  readonly key: string;
  /** Cmd on Apple keyboards, Ctrl on others. */
  readonly hasCommand: boolean;
  readonly hasShift: boolean;
}

export interface Shortcut {
  readonly group: 'general' | 'navigation' | 'canvas';
  /** Alternatives; Settings lists the first. */
  readonly keys: readonly string[];
  readonly hasCommand?: boolean;
  readonly hasShift?: boolean;
}

/** The only definition of the keyboard shortcuts. It also feeds the list in Settings. */
export const SHORTCUTS = {
  searchModel: { group: 'general', keys: ['k'], hasCommand: true },
  findInView: { group: 'general', keys: ['f'], hasCommand: true },
  nextMatch: { group: 'general', keys: ['g'], hasCommand: true },
  previousMatch: { group: 'general', keys: ['g'], hasCommand: true, hasShift: true },
  openModel: { group: 'general', keys: ['o'], hasCommand: true },
  exportView: { group: 'general', keys: ['e'], hasCommand: true },
  printView: { group: 'general', keys: ['p'], hasCommand: true },
  dismiss: { group: 'general', keys: ['Escape'] },
  toggleBrowser: { group: 'navigation', keys: ['b'], hasCommand: true },
  goBack: { group: 'navigation', keys: ['['], hasCommand: true },
  goForward: { group: 'navigation', keys: [']'], hasCommand: true },
  previousView: { group: 'navigation', keys: ['PageUp'] },
  nextView: { group: 'navigation', keys: ['PageDown'] },
  togglePresenting: { group: 'navigation', keys: ['p'] },
  zoomIn: { group: 'canvas', keys: ['+', '='], hasCommand: true },
  zoomOut: { group: 'canvas', keys: ['-'], hasCommand: true },
  zoomToActualSize: { group: 'canvas', keys: ['0'], hasCommand: true },
  fitView: { group: 'canvas', keys: ['9'], hasCommand: true },
  moveLeft: { group: 'canvas', keys: ['ArrowLeft'] },
  moveRight: { group: 'canvas', keys: ['ArrowRight'] },
  moveUp: { group: 'canvas', keys: ['ArrowUp'] },
  moveDown: { group: 'canvas', keys: ['ArrowDown'] },
  toggleGrid: { group: 'canvas', keys: ['g'] },
  toggleMinimap: { group: 'canvas', keys: ['m'] },
} as const satisfies Record<string, Shortcut>;

export type ShortcutName = keyof typeof SHORTCUTS;

export const SHORTCUT_NAMES = Object.keys(SHORTCUTS) as ShortcutName[];

/** True for the keys that a single-line text field has no use for. */
export function appliesInTextField({ key, hasCommand }: KeyPress): boolean {
  return hasCommand || ['Escape', 'ArrowUp', 'ArrowDown'].includes(key);
}

export function findShortcut(keyPress: KeyPress): ShortcutName | undefined {
  // Keyboard layouts differ in whether digits and punctuation need Shift, so it counts for letters only.
  const isShiftSignificant = /^[a-z]$/.test(keyPress.key);
  return SHORTCUT_NAMES.find((name) => {
    const { keys, hasCommand = false, hasShift = false }: Shortcut = SHORTCUTS[name];
    return (
      keys.includes(keyPress.key) &&
      hasCommand === keyPress.hasCommand &&
      (!isShiftSignificant || hasShift === keyPress.hasShift)
    );
  });
}
