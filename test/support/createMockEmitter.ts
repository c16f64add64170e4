/** A stand-in for the event emitter of an Expo module or sensor. */
export function createMockEmitter() {
  const listeners = new Set();
  return {
    listeners,
    setUpdateInterval: jest.fn(),
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit(event) {
      for (const listener of listeners) listener(event);
    },
  };
}
