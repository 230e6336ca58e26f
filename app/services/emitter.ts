export type Unsubscribe = () => void;
export type Listen<Value = void> = (listener: (value: Value) => void) => Unsubscribe;

export interface Emitter<Value = void> {
  listen: Listen<Value>;
  emit: (value: Value) => void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
