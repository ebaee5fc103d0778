import type {System} from '../../device/System';
import {EventEmitter} from '../../utils/EventEmitter';

export interface SystemEvent {
  type: 'copy' | 'share' | 'openUrl';
  text: string;
}

export class FakeSystem implements System {
  clipboardText: string | null = null;
  isKeptAwake = false;
  colorScheme = 'system';
  languageCodes = ['en'];
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];
  readonly events = new EventEmitter<SystemEvent>();

  copyText(text: string): void {
    this.clipboardText = text;
    this.events.emit({type: 'copy', text});
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    this.events.emit({type: 'share', text});
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.events.emit({type: 'openUrl', text: url});
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }

  setColorScheme(colorScheme: string): void {
    this.colorScheme = colorScheme;
  }

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }

  createUuid(): string {
    return crypto.randomUUID();
  }
}
