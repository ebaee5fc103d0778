/** Writes releases/<version>: a phone of this version with pending uploads of every kind. */
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {format} from 'prettier';
import {createFakeServer} from '../../dev/fakeServer/createFakeServer';
import {TEST_PASSWORD} from '../../dev/fakeServer/FakeAccounts';
import {getE6Coordinate, NORDLAND} from '../../dev/fakeServer/roadFixture';
import {runScript} from '../../dev/stack/runScript';
import {launchNodeApp, type NodeApp} from '../../dev/standIns/launchNodeApp';
import {OffsetClock} from '../../dev/standIns/OffsetClock';
import {version} from '../../package.json';
import {SECOND_MS} from '../../utils/time';
import {
  createPhoto,
  createProject,
  createRegistration,
} from '../support/registrationBuilders';
import {
  listUploads,
  type Manifest,
  RELEASES_DIRECTORY,
  writePhone,
} from './storedPhone';

const SPEED_MPS = 20;

async function queueRegistrations(
  app: NodeApp,
  projectId: string,
): Promise<void> {
  const {photos, records} = app.userServices.registrations;
  const id = await createRegistration(app, {
    projectId,
    addedPhotos: [await createPhoto(app)],
  });
  await createRegistration(app, {
    id,
    projectId,
    comment: "Bøyd rekkverk, 2 m; it's loose 🚧",
  });

  const movedPhoto = await createPhoto(app);
  await photos.addToProject(movedPhoto, projectId);
  await photos.addToRegistration(movedPhoto, id);

  await records.deleteRegistration(
    await createRegistration(app, {addedPhotos: [await createPhoto(app)]}),
  );
}

async function driveTrack(
  {clock, phone, userServices}: NodeApp,
  name: string,
): Promise<string> {
  const {recorder} = userServices.tracking;
  const id = await recorder.startTrack({
    name,
    activity: 'ploughing',
    vehicleName: 'Truck 12',
    workOrderId: null,
    maintenanceRouteId: null,
  });
  for (let elapsedS = 0; elapsedS < 6; elapsedS++) {
    clock.offsetMs += SECOND_MS;
    phone.emitFix({
      ...getE6Coordinate(100 + elapsedS * SPEED_MPS),
      speedMps: SPEED_MPS,
    });
  }
  await recorder.drainFixes();
  return id;
}

async function createPendingRecords(
  app: NodeApp,
  {order, object}: Pick<Manifest, 'order' | 'object'>,
): Promise<void> {
  const {registrations, settings, tracking, workOrders} = app.userServices;
  await settings.updateSettings({language: 'nb', gpsIntervalS: 10});
  const projectId = await createProject(app);
  await queueRegistrations(app, projectId);

  await workOrders.orders.startOrder(order.id);
  await workOrders.orders.markDone(order, object, {comment: 'Flushed'});

  const stoppedTrackId = await driveTrack(app, 'Stopped');
  await tracking.recorder.stopTrack();
  await tracking.tracks.changeProject(stoppedTrackId, projectId);
  await driveTrack(app, 'Recording');

  const opened = await registrations.drafts.openDraft({
    coordinate: getE6Coordinate(4219),
  });
  await registrations.drafts.saveDraft({
    ...opened!.draft,
    comment: 'Unfinished',
  });
}

runScript(async () => {
  const server = createFakeServer(new OffsetClock());
  const user = server.accounts.createUser();
  const object = server.supervisor.createObject({orgId: user.orgId});
  const order = server.supervisor.createOrder({
    assigneeId: user.id,
    objectIds: [object.id],
  });
  const {connection} = server;
  const app = await launchNodeApp(
    connection.apiBaseUrl,
    {email: user.email, password: TEST_PASSWORD},
    connection,
  );
  const {clock, phone, services, userServices} = app;
  await services.roads.data.startDownload(
    server.roads.getArea(NORDLAND.areaCode),
  );
  await userServices.sync.syncNow();

  phone.network.setOnline(false);
  await createPendingRecords(app, {order, object});
  const outputDirectory = path.join(RELEASES_DIRECTORY, version);
  await writePhone(phone, outputDirectory);

  phone.network.setOnline(true);
  await userServices.sync.waitUntilIdle();
  const manifest: Manifest = {
    user,
    time: clock.now(),
    keyValues: Object.fromEntries(phone.keyValueStore.entries),
    tokenKey: [...phone.secureStore.entries.keys()][0],
    photoPaths: phone.fileSystem.listFilePaths('photos'),
    order,
    object,
    expectedUploads: listUploads(server),
  };
  writeFileSync(
    path.join(outputDirectory, 'manifest.json'),
    await format(JSON.stringify(manifest, null, 2), {parser: 'json'}),
  );
  phone.terminateApp();
});
