export type LanguageCode = 'en' | 'nb';
export type PhotoQuality = 'low' | 'standard' | 'high';

export interface Settings {
  language: LanguageCode | 'system';
  colorScheme: 'light' | 'dark' | 'system';
  gpsIntervalS: number;
  photoQuality: PhotoQuality;
}

export const GPS_INTERVAL_RANGE_S = {min: 2, max: 30};

export const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  colorScheme: 'system',
  gpsIntervalS: 5,
  photoQuality: 'standard',
};

const LANGUAGE_BY_DEVICE_CODE: Record<string, LanguageCode | undefined> = {
  en: 'en',
  nb: 'nb',
  nn: 'nb',
  no: 'nb',
};

export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCodes: string[],
): LanguageCode {
  if (setting !== 'system') {
    return setting;
  }
  const languages = deviceLanguageCodes.map(
    code => LANGUAGE_BY_DEVICE_CODE[code],
  );
  return languages.find(Boolean) ?? 'en';
}
