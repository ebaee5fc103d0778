import {EventEmitter} from '../../utils/EventEmitter';

/** A boolean that notifies its subscribers only when it changes. */
export class ObservableFlag {
  private readonly changes = new EventEmitter<boolean>();

  subscribe = this.changes.subscribe;

  constructor(private value: boolean) {}

  getValue = (): boolean => this.value;

  setValue(value: boolean): void {
    if (value !== this.value) {
      this.value = value;
      this.changes.emit(value);
    }
  }
}
