import type {Settings} from '../models/settings';

/** Single-call operating system services. */
export interface System {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  /** Applies to the keyboard, system dialogs and other native views. */
  setColorScheme(colorScheme: Settings['colorScheme']): void;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  createUuid(): string;
}
