import type {AppLifecycle} from '../../device/AppLifecycle';
import {EventEmitter} from '../../utils/EventEmitter';

export class FakeAppLifecycle implements AppLifecycle {
  private isActive = true;
  private readonly changes = new EventEmitter<boolean>();

  subscribe = this.changes.subscribe;

  isForeground(): boolean {
    return this.isActive;
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isActive) {
      this.isActive = isForeground;
      this.changes.emit(isForeground);
    }
  }
}
