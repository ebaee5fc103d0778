import type {Network} from '../../device/Network';
import {EventEmitter} from '../../utils/EventEmitter';

export class FakeNetwork implements Network {
  private isConnected = true;
  private readonly changes = new EventEmitter<boolean>();

  subscribe = this.changes.subscribe;

  isOnline(): boolean {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isConnected) {
      this.isConnected = isOnline;
      this.changes.emit(isOnline);
    }
  }
}
