import type {RegistrationFilter} from '../../../models/registration';
import {listCategories} from '../../../services/database/repositories/categoryRepository';
import {
  countRegistrations,
  findRegistration,
  listRegistrations,
} from '../../../services/database/repositories/registrationRepository';
import {createRegistration} from '../../support/registrationBuilders';
import {launchSignedInApp, type SignedInApp} from '../../support/testApp';

let app: SignedInApp;

beforeEach(async () => {
  app = await launchSignedInApp();
});

async function createRegistrations(count: number) {
  for (let index = 0; index < count; index++) {
    await createRegistration(app);
  }
}

test('lists the newest registration first', async () => {
  const olderId = await createRegistration(app);
  await app.clock.advance(1000);
  const newerId = await createRegistration(app);

  expect(
    await listRegistrations(app.userServices.database, {}, {limit: 10}),
  ).toMatchObject([{id: newerId}, {id: olderId}]);
});

test('pages through registrations with equal times without a gap or a repeat', async () => {
  const {database} = app.userServices;
  await createRegistrations(3);
  await app.clock.advance(1000);
  await createRegistrations(3);

  const firstPage = await listRegistrations(database, {}, {limit: 2});
  const after = {time: firstPage[1].createdAt, id: firstPage[1].id};
  const secondPage = await listRegistrations(database, {}, {limit: 10, after});

  expect(secondPage).toHaveLength(4);
  expect(new Set([...firstPage, ...secondPage].map(({id}) => id)).size).toBe(6);
});

test('stops counting at the limit', async () => {
  await createRegistrations(3);

  expect(await countRegistrations(app.userServices.database, {}, 2)).toBe(2);
});

test.each<RegistrationFilter>([
  {},
  {type: 'damage'},
  {projectId: 'project'},
  {projectId: 'project', type: 'damage', dateRange: {start: 0, end: 1}},
  {objectId: 'object'},
  {createdBy: 'user', dateRange: {start: 0, end: 1}},
])('reads a page for %j in index order, without a table scan', async filter => {
  const {database} = app.userServices;
  const plan: string[] = [];
  const explainingDatabase = {
    ...database,
    async query(sql: string, params?: (string | number)[]) {
      const steps = await database.query<{detail: string}>(
        `EXPLAIN QUERY PLAN ${sql}`,
        params,
      );
      plan.push(...steps.map(step => step.detail));
      return [];
    },
  };

  await listRegistrations(explainingDatabase, filter, {
    limit: 30,
    after: {time: 1, id: 'id'},
  });

  const pageSteps = plan.slice(0, plan.indexOf('SCAN page'));
  expect(pageSteps.join()).toMatch(/SEARCH registrations USING INDEX/);
  expect(pageSteps.join()).not.toMatch(/TEMP B-TREE/);
  expect(plan.filter(step => step.startsWith('SCAN'))).toEqual(['SCAN page']);
});

describe("the organisation's categories", () => {
  async function changeGuardrailCategory(changes: object) {
    const {id} = app.server.categories
      .listRecords()
      .find(({key}) => key === 'damage.guardrail')!;
    app.server.categories.patchRecord(id, changes);
    await app.userServices.sync.syncNow();
  }

  test('replace the default names', async () => {
    const id = await createRegistration(app);

    await changeGuardrailCategory({nameEn: 'Barrier'});

    expect(await findRegistration(app.userServices.database, id)).toMatchObject(
      {categoryNames: {en: 'Barrier'}},
    );
  });

  test('keep the name of a deleted one', async () => {
    await changeGuardrailCategory({nameEn: 'Barrier'});

    await changeGuardrailCategory({deleted: true});

    expect(await listCategories(app.userServices.database)).toContainEqual(
      expect.objectContaining({
        isDeleted: true,
        names: {en: 'Barrier', nb: 'Rekkverk'},
      }),
    );
  });
});
