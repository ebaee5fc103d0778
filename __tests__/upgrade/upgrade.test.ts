import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import {createServices} from '../../services/createServices';
import type {Migration} from '../../services/database/migrateDatabase';
import {ROAD_MIGRATIONS} from '../../services/database/migrations/roads';
import {USER_MIGRATIONS} from '../../services/database/migrations/user';
import {listDrafts} from '../../services/database/repositories/draftRepository';
import {locatePin} from '../../services/registrations/locatePin';
import {getOutboxCounts} from '../support/outboxItems';
import {
  createEnvironment,
  restartApp,
  type SignedInApp,
  type TestEnvironment,
} from '../support/testApp';
import {
  dumpDatabases,
  listUploads,
  type Manifest,
  RELEASES_DIRECTORY,
  restorePhone,
} from './storedPhone';

async function uploadPendingItems({
  phone,
  userServices,
}: Pick<SignedInApp, 'phone' | 'userServices'>) {
  phone.network.setOnline(true);
  await userServices.sync.waitUntilIdle();
}

describe.each(readdirSync(RELEASES_DIRECTORY))(
  'a phone from release %s',
  version => {
    const directory = path.join(RELEASES_DIRECTORY, version);
    const manifest: Manifest = JSON.parse(
      readFileSync(path.join(directory, 'manifest.json'), 'utf8'),
    );
    let environment: TestEnvironment;

    beforeEach(async () => {
      environment = createEnvironment(manifest.user);
      const {clock, phone, server, user} = environment;
      clock.setTime(manifest.time);
      server.objects.upsertRecord(user.orgId, manifest.object);
      server.workOrders.upsertRecord(user.orgId, manifest.order);
      await restorePhone(phone, directory, manifest);
      await phone.secureStore.setItem(
        manifest.tokenKey,
        server.accounts.issueToken(user.id),
      );
      phone.fileSystem.moveDocumentsDirectory();
      phone.network.setOnline(false);
    });

    test('uploads every pending record whole', async () => {
      const app = await restartApp(environment);

      await uploadPendingItems(app);

      expect(listUploads(app.server)).toMatchObject(manifest.expectedUploads);
    });

    test('uploads the stored photo files', async () => {
      const app = await restartApp(environment);

      await uploadPendingItems(app);

      const expectedFiles = manifest.photoPaths
        .filter(photoPath => photoPath.includes('/image/'))
        .map(photoPath => [
          path.parse(photoPath).name,
          Uint8Array.from(readFileSync(path.join(directory, photoPath))),
        ]);
      expect([...app.server.photoFiles]).toEqual(expectedFiles);
    });

    test('empties its outbox', async () => {
      const app = await restartApp(environment);

      await uploadPendingItems(app);

      expect(await getOutboxCounts(app)).toEqual({
        pendingCount: 0,
        failedCount: 0,
      });
    });

    test('keeps its settings', async () => {
      const {services} = await restartApp(environment);

      expect(services.settings.values.get()).toMatchObject({
        language: 'nb',
        gpsIntervalS: 10,
      });
    });

    test('keeps its road data', async () => {
      const {services} = await restartApp(environment);

      const {roadRef} = await locatePin(
        services.roads.network,
        getE6Coordinate(4219),
      );

      expect(roadRef?.label).toBe('EV6 S141D1 m4219');
    });

    test('keeps its draft', async () => {
      const {userServices} = await restartApp(environment);

      expect(await listDrafts(userServices.database)).toMatchObject([
        {draft: {comment: 'Unfinished'}},
      ]);
    });

    test('resumes its recording track', async () => {
      const {userServices} = await restartApp(environment);

      expect(
        userServices.tracking.recorder.state.get().recording?.track.name,
      ).toBe('Recording');
    });

    describe.each([
      ['user', USER_MIGRATIONS, 'outbox'],
      ['road', ROAD_MIGRATIONS, 'road_segments'],
    ])(
      'with a new migration of the %s database',
      (_name, migrations, table) => {
        const initialCount = migrations.length;

        afterEach(() => {
          migrations.splice(initialCount);
        });

        test('keeps all data if the migration fails', async () => {
          await restartApp(environment);
          const expectedDumps = await dumpDatabases(environment.phone);
          migrations.push([
            `DROP TABLE ${table}`,
            'ALTER TABLE missing ADD note TEXT',
          ]);

          await restartApp(environment).catch(() => {});

          expect(await dumpDatabases(environment.phone)).toEqual(expectedDumps);
        });
      },
    );

    describe('with a new migration on a full disk', () => {
      let migrations: Migration[];

      function addMigration(target: Migration[], table: string): void {
        migrations = target;
        migrations.push([`ALTER TABLE ${table} ADD note TEXT`]);
        environment.phone.disk.setFull(true);
      }

      afterEach(() => {
        migrations.pop();
      });

      test('uploads everything when the failed start is repeated', async () => {
        const {phone, server} = environment;
        addMigration(USER_MIGRATIONS, 'outbox');
        const services = createServices(phone.launchApp());
        await expect(services.start()).rejects.toThrow('exceeds freeBytes');

        phone.disk.setFull(false);
        await services.start();
        await uploadPendingItems({
          phone,
          userServices: services.getUserServices(),
        });

        expect(listUploads(server)).toMatchObject(manifest.expectedUploads);
      });

      test('starts with unreadable road data if only its migration fails', async () => {
        addMigration(ROAD_MIGRATIONS, 'road_segments');

        const {services} = await restartApp(environment);

        expect(services.roads.data.state.get().isUnreadable).toBe(true);
      });
    });
  },
);
