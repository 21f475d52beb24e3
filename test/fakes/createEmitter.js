export function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Resolves when every async listener has finished. */
    emitEvent: event =>
      Promise.all([...listeners].map(listener => listener(event))),
  };
}
