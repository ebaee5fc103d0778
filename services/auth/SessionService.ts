import {ObservableValue} from '../../utils/ObservableValue';
import type {Schemas, User} from '../api/types';
import type {AppContext} from '../contexts';
import type {UserServices} from '../createUserServices';
import {readJson, writeJson} from '../storedJson';
import {fetchLicenceCheck, saveLicenceCheck} from './licenceChecks';

const USER_KEY = 'user';
const TOKEN_KEY = 'token';

export interface Session {
  user: User;
  /** The server refused the token. Local work continues and sync is paused. */
  needsSignIn: boolean;
  services: UserServices;
}

/** Signs users in and out, and owns the services of the signed-in user. */
export class SessionService {
  readonly current = new ObservableValue<Session | null>(null);

  constructor(
    private readonly context: AppContext,
    private readonly startUserServices: (user: User) => Promise<UserServices>,
  ) {
    context.api.errors.subscribe(error => {
      if (error.status === 401) {
        this.expireToken();
      }
    });
  }

  /** Rejects, and keeps the stored session, while the secure store is locked. */
  async restoreSession(): Promise<void> {
    const {keyValueStore, secureStore} = this.context.device;
    const user = await readJson<User>(keyValueStore, USER_KEY);
    if (user) {
      await this.openSession(user, await secureStore.getItem(TOKEN_KEY));
    }
  }

  async signIn(email: string, password: string): Promise<void> {
    const {api, device} = this.context;
    const {token, user} = await api.post<Schemas['Session']>('/auth/login', {
      email,
      password,
    });
    const check = await fetchLicenceCheck(this.context, {
      headers: {Authorization: `Bearer ${token}`},
    });
    await saveLicenceCheck(this.context, user.id, check);
    // Running services keep the role that they were started with.
    const previousUser = this.current.get()?.user;
    if (previousUser?.id !== user.id || previousUser.role !== user.role) {
      await this.closeSession();
    }
    await device.secureStore.setItem(TOKEN_KEY, token);
    await writeJson(device.keyValueStore, USER_KEY, user);
    try {
      await this.openSession(user, token);
    } catch (error) {
      // A stored user whose database does not open would fail the next start.
      await this.signOut();
      throw error;
    }
  }

  /** The user's database and photos stay on the phone for the next sign-in. */
  async signOut(): Promise<void> {
    const {api, device} = this.context;
    const {token} = api;
    await this.closeSession();
    if (token && device.network.isOnline()) {
      // The phone has deleted the token, so a failed revocation needs no retry.
      api
        .post('/auth/logout', {}, {headers: {Authorization: `Bearer ${token}`}})
        .catch(() => {});
    }
  }

  private async openSession(user: User, token: string | null): Promise<void> {
    const {api} = this.context;
    const runningServices = this.current.get()?.services;
    api.token = token;
    runningServices?.resume();
    const services = runningServices ?? (await this.startUserServices(user));
    this.current.set({user, needsSignIn: api.token === null, services});
  }

  private async closeSession(): Promise<void> {
    const {api, device} = this.context;
    const session = this.current.get();
    await device.keyValueStore.removeItem(USER_KEY);
    await device.secureStore.removeItem(TOKEN_KEY);
    this.current.set(null);
    api.token = null;
    await session?.services.stop();
  }

  private expireToken(): void {
    const session = this.current.get();
    this.context.api.token = null;
    if (session) {
      this.current.set({...session, needsSignIn: true});
    }
  }
}
