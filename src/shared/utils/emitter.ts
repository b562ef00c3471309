type Listener<Value> = (value: Value) => void;

interface Emitter<Value> {
  /** Returns the function that removes the listener. */
  addListener: (listener: Listener<Value>) => () => void;
  emitValue: Listener<Value>;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<Listener<Value>>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitValue: value => listeners.forEach(listener => listener(value)),
  };
}
