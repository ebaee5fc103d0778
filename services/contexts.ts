import type {i18n as Translator} from 'i18next';
import type {Database} from '../device/Database';
import type {Device} from '../device/Dependencies';
import type {ApiClient} from './api/ApiClient';
import type {User} from './api/types';
import type {ChangeEmitter} from './changes';
import type {RoadServices} from './roadData/createRoadServices';
import type {SettingsService} from './settings/SettingsService';
import type {Outbox} from './sync/Outbox';

/** What every service may use, whoever is signed in. */
export interface AppContext {
  device: Device;
  api: ApiClient;
  changes: ChangeEmitter;
  settings: SettingsService;
  translator: Translator;
}

/** What the services of the signed-in user may use. */
export interface UserContext extends AppContext {
  user: User;
  /** The user's own database. */
  database: Database;
  outbox: Outbox;
  roads: RoadServices;
}
