export function createEmitter() {
  const listeners = new Map();
  return {
    /** Returns the function that stops listening. */
    on(type, listener) {
      if (!listeners.has(type)) listeners.set(type, new Set());
      listeners.get(type).add(listener);
      return () => void listeners.get(type).delete(listener);
    },
    emit(type, payload) {
      for (const listener of [...(listeners.get(type) ?? [])]) listener(payload);
    },
  };
}

/** One function that calls all of these. */
export const together =
  (...stops) =>
  () =>
    stops.forEach((stop) => stop?.());
