export type Unsubscribe = () => void;

/** Delivers values of one type to any number of listeners. */
export class EventChannel<Value> {
  // Replaced on every change, so a listener may unsubscribe during `emit`.
  private listeners: readonly ((value: Value) => void)[] = [];

  readonly subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners = [...this.listeners, listener];
    return () => {
      this.listeners = this.listeners.filter((other) => other !== listener);
    };
  };

  emit(value: Value): void {
    for (const listener of this.listeners) listener(value);
  }
}

export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
