import type {Schemas} from '../../services/api/types';
import {TEST_PASSWORD, type UserOptions} from '../fakeServer/FakeAccounts';

interface FixtureHost {
  fixtureUrl: string;
}

export type AccountOptions = Pick<
  UserOptions,
  'orgId' | 'role' | 'displayName' | 'licenceStatus'
>;

export interface Login {
  email: string;
  password: string;
}

export type Account = Schemas['Session'] & Login;

/** Calls the function `name`, as `module.function` in dev/server/fixtures. */
export async function callFixture<Result>(
  {fixtureUrl}: FixtureHost,
  name: string,
  args: object = {},
): Promise<Result> {
  const response = await fetch(`${fixtureUrl}/${name}`, {
    method: 'POST',
    body: JSON.stringify(args),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`Fixture ${name} failed:\n${text}`);
  }
  return JSON.parse(text);
}

/** By default a licensed field worker in a new organisation. */
export async function createAccount(
  host: FixtureHost,
  options: AccountOptions = {},
): Promise<Account> {
  const session = await callFixture<Schemas['Session']>(
    host,
    'accounts.create_user',
    {...options, password: TEST_PASSWORD},
  );
  return {...session, email: session.user.email, password: TEST_PASSWORD};
}
