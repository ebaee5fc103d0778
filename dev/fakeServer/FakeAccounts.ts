import type {Clock} from '../../device/Clock';
import type {Schemas, User} from '../../services/api/types';
import {DAY_MS, formatIsoTime} from '../../utils/time';
import {HttpError} from './HttpError';

export const TEST_PASSWORD = 'test-password';

/**
 * `authenticated` needs a token; `licensed` also an active licence and a role
 * with field data; `upload` a field worker, with or without a licence.
 */
export type AccessLevel = 'public' | 'authenticated' | 'licensed' | 'upload';

export interface UserOptions extends Partial<User> {
  licenceStatus?: Schemas['LicenceStatus'];
}

type StoredLicence = Pick<
  Schemas['Licence'],
  'status' | 'validUntil' | 'reason'
>;

const DEFAULT_REASONS = {
  active: '',
  expired: 'licence expired',
  revoked: 'licence revoked',
  missing: 'no licence',
};

export class FakeAccounts {
  private readonly defaultOrgId: string = crypto.randomUUID();
  private readonly users = new Map<string, User>();
  private readonly licences = new Map<string, StoredLicence>();
  private readonly userIdsByToken = new Map<string, string>();

  constructor(private readonly clock: Clock) {}

  /** By default a licensed field worker; users without `orgId` are colleagues. */
  createUser({licenceStatus = 'active', ...fields}: UserOptions = {}): User {
    const userNumber = this.users.size + 1;
    const user: User = {
      id: crypto.randomUUID(),
      email: `truck${userNumber}@example.com`,
      displayName: `Truck ${userNumber}`,
      orgId: this.defaultOrgId,
      orgName: 'Test Contractor',
      role: 'field_worker',
      ...fields,
    };
    this.users.set(user.id, user);
    this.setLicence(user.id, {status: licenceStatus});
    return user;
  }

  setLicence(
    userId: string,
    {status = 'active', ...fields}: Partial<StoredLicence>,
  ): void {
    const validityMs = (status === 'expired' ? -1 : 365) * DAY_MS;
    const validUntil = formatIsoTime(this.clock.now() + validityMs);
    this.licences.set(userId, {
      status,
      validUntil: status === 'missing' ? null : validUntil,
      reason: '',
      ...fields,
    });
  }

  checkLicence(userId: string): Schemas['Licence'] {
    const {
      status: storedStatus,
      validUntil,
      reason,
    } = this.licences.get(userId)!;
    const now = this.clock.now();
    const hasExpired =
      storedStatus === 'active' && Date.parse(validUntil ?? '') <= now;
    const status = hasExpired ? 'expired' : storedStatus;
    return {
      userId,
      status,
      validUntil,
      reason: reason || DEFAULT_REASONS[status],
      lastCheckedAt: formatIsoTime(now),
    };
  }

  signIn({email, password}: Schemas['LoginRequest']): Schemas['Session'] {
    const user = [...this.users.values()].find(
      candidate => candidate.email === email.trim().toLowerCase(),
    );
    if (!user || password !== TEST_PASSWORD) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return {token: this.issueToken(user.id), user};
  }

  issueToken(userId: string): string {
    const token = crypto.randomUUID();
    this.userIdsByToken.set(token, userId);
    return token;
  }

  revokeToken(token: string | null): void {
    this.userIdsByToken.delete(token ?? '');
  }

  /** Makes every request of the user answer 401 until the next sign-in. */
  revokeUserTokens(userId: string): void {
    [...this.userIdsByToken]
      .filter(([, tokenUserId]) => tokenUserId === userId)
      .forEach(([token]) => this.revokeToken(token));
  }

  findUser(userId: string): User | undefined {
    return this.users.get(userId);
  }

  findUserByToken(token: string | null): User | undefined {
    return this.findUser(this.userIdsByToken.get(token ?? '') ?? '');
  }

  assertAccess(token: string | null, level: AccessLevel): void {
    if (level === 'public') {
      return;
    }
    const user = this.findUserByToken(token);
    if (!user) {
      throw new HttpError(401, token ? 'invalid_token' : 'not_authenticated');
    }
    if (
      (level === 'upload' && user.role !== 'field_worker') ||
      (level === 'licensed' && user.role === 'licence_admin')
    ) {
      throw new HttpError(403, 'role_not_allowed');
    }
    if (
      level === 'licensed' &&
      this.checkLicence(user.id).status !== 'active'
    ) {
      throw new HttpError(403, 'licence_required');
    }
  }
}
