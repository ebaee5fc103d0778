import type {RequestFilter} from '../../../dev/fakeServer/Faults';
import {flushPromises} from '../../../dev/standIns/FakeClock';
import type {OutboxItem} from '../../../models/outbox';
import type {Schemas} from '../../../services/api/types';
import {getOutboxCounts} from '../../support/outboxItems';
import {
  createPhoto,
  createProject,
  createRegistration,
} from '../../support/registrationBuilders';
import {launchSignedInApp, type SignedInApp} from '../../support/testApp';
import {readTrack, recordTrack} from '../../support/tracking';

let app: SignedInApp;

beforeEach(async () => {
  app = await launchSignedInApp();
});

function rejectUploads(filter: RequestFilter) {
  return app.server.faults.add({
    method: 'post',
    type: 'status',
    status: 400,
    ...filter,
  });
}

test('a registration is uploaded when its rejected project is deleted', async () => {
  rejectUploads({
    matches({body}) {
      const {entity, op} = body as OutboxItem;
      return entity === 'project' && op === 'create';
    },
  });
  const projectId = await createProject(app);
  const id = await createRegistration(app, {projectId});

  await app.userServices.registrations.projects.deleteProject(projectId);
  await flushPromises();

  expect(app.server.registrations.listRecords()).toMatchObject([{id}]);
});

test('a change of project does not replace the rejected points of a track', async () => {
  rejectUploads({
    path: '/tracks',
    matches: ({body}) =>
      (body as Schemas['TrackBatchRequest']).points.length > 0,
  });
  const id = await recordTrack(app);

  await app.userServices.tracking.tracks.changeProject(
    id,
    await createProject(app),
  );
  await flushPromises();

  expect(await readTrack(app, id)).toMatchObject({syncState: 'failed'});
});

test('a move does not replace the rejected upload of a photo', async () => {
  const {registrations, sync} = app.userServices;
  const removeFault = rejectUploads({path: '/photos'});
  const photo = await createPhoto(app);
  const registrationId = await createRegistration(app);
  await registrations.photos.addToProject(photo, null);
  await registrations.photos.addToRegistration(photo, registrationId);
  await sync.run();

  removeFault();
  await app.userServices.outbox.retryRecords([
    {entity: 'photo', entityId: photo.id},
  ]);
  await sync.run();

  expect(app.server.photos.listRecords()).toMatchObject([{registrationId}]);
});

test('a later move replaces the rejected move of a photo', async () => {
  const {registrations, sync} = app.userServices;
  const photo = await createPhoto(app);
  await registrations.photos.addToProject(photo, null);
  await registrations.photos.addToProject(photo, 'unknown-project');

  await registrations.photos.addToRegistration(
    photo,
    await createRegistration(app),
  );
  await sync.run();

  expect(await getOutboxCounts(app)).toEqual({pendingCount: 0, failedCount: 0});
});
