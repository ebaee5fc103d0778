/** Shown while mounted: inline on iOS, as a system dialog on Android. */
export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** ISO 639 code of the app's language. */
  languageCode: string;
  isDark: boolean;
  accentColor: string;
  onSelect(date: Date): void;
  onDismiss(): void;
}
