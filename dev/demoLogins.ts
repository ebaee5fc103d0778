import demoAccounts from './demoAccounts.json';
import type {Login} from './stack/fixtures';

export type DemoAccountKey = keyof typeof demoAccounts.accounts;

export const DEMO_PASSWORD = demoAccounts.password;

export function resolveLogin(login: DemoAccountKey | Login): Login {
  return typeof login === 'string'
    ? {email: demoAccounts.accounts[login].email, password: DEMO_PASSWORD}
    : {email: login.email, password: login.password};
}

export function listDemoLogins(): {email: string; description: string}[] {
  return Object.values(demoAccounts.accounts).map(account => ({
    email: account.email,
    description: `${account.role.replace('_', ' ')}, licence ${account.licence}, ${account.organisation}`,
  }));
}
