import {EventEmitter, type Unsubscribe} from './EventEmitter';

/** A value with change listeners. It fits `useSyncExternalStore`. */
export class ObservableValue<Value> {
  private readonly emitter = new EventEmitter<Value>();

  constructor(private value: Value) {}

  subscribe = this.emitter.subscribe;

  get = (): Value => this.value;

  /** Calls `listener` with the current value and after each change. */
  observe(listener: (value: Value) => void): Unsubscribe {
    listener(this.value);
    return this.subscribe(listener);
  }

  set(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.emitter.emit(value);
    }
  }
}
