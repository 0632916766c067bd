export type Unsubscribe = () => void;

interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

/** An emitter that holds the values emitted while it has no listener, and delivers them to the next one. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  const pendingValues: Value[] = [];
  return {
    subscribe(listener) {
      listeners.add(listener);
      pendingValues.splice(0).forEach((value) => listener(value));
      return () => void listeners.delete(listener);
    },
    emit(value) {
      if (listeners.size === 0) pendingValues.push(value);
      [...listeners].forEach((listener) => listener(value));
    },
  };
}

interface HandlerStack<Event> {
  subscribe(handler: (event: Event) => boolean): Unsubscribe;
  /** Calls the handlers, latest first, until one returns true. Returns whether one did. */
  dispatch(event: Event): boolean;
}

export function createHandlerStack<Event = void>(): HandlerStack<Event> {
  const handlers = new Set<(event: Event) => boolean>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    dispatch: (event) => [...handlers].reverse().some((handler) => handler(event)),
  };
}
