export type Unsubscribe = () => void;

/** A synchronous emitter for one event type. */
export class EventEmitter<Payload = void> {
  private readonly listeners = new Set<(payload: Payload) => void>();

  subscribe = (listener: (payload: Payload) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(payload: Payload): void {
    [...this.listeners].forEach(listener => listener(payload));
  }
}
