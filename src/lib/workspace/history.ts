export interface History<Entry> {
  readonly entries: readonly Entry[];
  readonly index: number;
}

const MAX_HISTORY_LENGTH = 100;

export function createHistory<Entry>(entry: Entry): History<Entry> {
  return { entries: [entry], index: 0 };
}

export function getCurrentEntry<Entry>(history: History<Entry>): Entry {
  return history.entries[history.index];
}

/** Drops the entries after the current one, and the oldest entry beyond `MAX_HISTORY_LENGTH`. */
export function pushEntry<Entry>(history: History<Entry>, entry: Entry): History<Entry> {
  const entries = [...history.entries.slice(0, history.index + 1), entry].slice(-MAX_HISTORY_LENGTH);
  return { entries, index: entries.length - 1 };
}

export function updateCurrentEntry<Entry>(history: History<Entry>, changes: Partial<Entry>): History<Entry> {
  const entries = history.entries.map((entry, index) =>
    index === history.index ? { ...entry, ...changes } : entry,
  );
  return { ...history, entries };
}

export function canStep(history: History<unknown>, step: -1 | 1): boolean {
  return history.entries[history.index + step] !== undefined;
}
