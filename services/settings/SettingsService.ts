import type {i18n as Translator} from 'i18next';
import type {Device} from '../../device/Dependencies';
import {
  DEFAULT_SETTINGS,
  resolveLanguage,
  type Settings,
} from '../../models/settings';
import {ObservableValue} from '../../utils/ObservableValue';
import {readJson, writeJson} from '../storedJson';

const STORAGE_KEY = 'settings';

/** The phone's settings, shared by all its users. */
export class SettingsService {
  readonly values = new ObservableValue(DEFAULT_SETTINGS);

  constructor(
    private readonly device: Device,
    private readonly translator: Translator,
  ) {
    this.applySettings(DEFAULT_SETTINGS);
    // Android keeps the process alive when the phone's language changes.
    device.lifecycle.subscribe(() => this.applySettings(this.values.get()));
  }

  async loadSettings(): Promise<void> {
    const stored = await readJson<Settings>(
      this.device.keyValueStore,
      STORAGE_KEY,
    );
    this.applySettings({...DEFAULT_SETTINGS, ...stored});
  }

  async updateSettings(fields: Partial<Settings>): Promise<void> {
    this.applySettings({...this.values.get(), ...fields});
    await writeJson(this.device.keyValueStore, STORAGE_KEY, this.values.get());
  }

  private applySettings(settings: Settings): void {
    const language = resolveLanguage(
      settings.language,
      this.device.system.getLanguageCodes(),
    );
    if (language !== this.translator.language) {
      this.translator.changeLanguage(language);
    }
    this.values.set(settings);
  }
}
