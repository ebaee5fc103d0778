/** Single-call operating system services. */
export interface System {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  createUuid(): string;
}
