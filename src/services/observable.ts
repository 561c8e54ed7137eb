export interface Observable<Value> {
  get(): Value;
  subscribe(listener: () => void): () => void;
}

export interface WritableObservable<Value> extends Observable<Value> {
  set(value: Value): void;
}

/** Creates a value that React can follow with `useSyncExternalStore`. */
export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
