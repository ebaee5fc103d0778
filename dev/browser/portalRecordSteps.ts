import type {Page} from '@playwright/test';
import {callFixture, createAccount} from '../stack/fixtures';
import type {TestStack} from '../stack/testStack';
import {signInToPortal} from './browserTest';

/** Signs in as the supervisor of a new organisation, and returns its field worker's id. */
export async function signInToNewOrganisation(
  portal: Page,
  stack: TestStack,
): Promise<string> {
  const {user} = await createAccount(stack, {displayName: 'Truck 14'});
  const supervisor = await createAccount(stack, {
    role: 'supervisor',
    orgId: user.orgId,
    displayName: 'Supervisor East',
  });
  await signInToPortal(portal, supervisor);
  return user.id;
}

export function createRegistration(
  stack: TestStack,
  userId: string,
  fields: object = {},
): Promise<{id: string; label: string}> {
  return callFixture(stack, 'registrations.create_registration', {
    userId,
    ...fields,
  });
}
