import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import {flushPromises} from '../../dev/standIns/FakeClock';
import {offsetCoordinate} from '../../models/geometry';
import {LIMITS} from '../../models/limits';
import type {Track, TrackPoint, TrackSetup} from '../../models/track';
import {listPoints} from '../../services/database/repositories/trackPointRepository';
import {findTrack} from '../../services/database/repositories/trackRepository';
import {SECOND_MS} from '../../utils/time';
import {launchAppWithRoadData} from './roadData';
import {
  emitFixes,
  type SignedInApp,
  type TestApp,
  type TestEnvironment,
} from './testApp';

/** The distance between the fixes of `driveOnE6`, each of which becomes a point. */
export const STEP_M = 12;

export const TRACK_UPLOAD = {path: '/tracks', method: 'post'} as const;

export const TRACK_SETUP: TrackSetup = {
  name: 'E6 north',
  activity: 'ploughing',
  vehicleName: 'Truck 12',
  workOrderId: null,
  maintenanceRouteId: null,
};

export async function startTrack(
  {services}: TestApp,
  overrides?: Partial<TrackSetup>,
): Promise<string> {
  const {recorder} = services.getUserServices().tracking;
  const id = await recorder.startTrack({...TRACK_SETUP, ...overrides});
  await flushPromises();
  return id;
}

export async function stopTrack({services}: TestApp): Promise<void> {
  await services.getUserServices().tracking.recorder.stopTrack();
  await flushPromises();
}

/** One fix per second, from `fromMetre` up to and including `toMetre`. */
export function driveOnE6(
  environment: TestEnvironment,
  fromMetre: number,
  toMetre: number,
): Promise<void> {
  const length = Math.floor((toMetre - fromMetre) / STEP_M) + 1;
  return emitFixes(
    environment,
    Array.from({length}, (_, index) => ({
      ...getE6Coordinate(fromMetre + index * STEP_M),
      speedMps: STEP_M,
      headingDeg: 0,
    })),
  );
}

/** Records and stops a track from m0 to m240. */
export async function recordTrack(
  app: TestApp,
  overrides?: Partial<TrackSetup>,
): Promise<string> {
  const id = await startTrack(app, overrides);
  await driveOnE6(app, 0, 240);
  await stopTrack(app);
  return id;
}

export async function syncOnline(app: SignedInApp): Promise<void> {
  app.phone.network.setOnline(true);
  await app.userServices.sync.run();
}

/** Leaves the phone offline with a stopped track of 2,499 points. */
export async function recordLongTrack(app: TestApp): Promise<string> {
  app.phone.network.setOnline(false);
  const id = await startTrack(app);
  for (let index = 0; index < 2500; index++) {
    app.clock.setTime(app.clock.now() + SECOND_MS);
    app.phone.emitFix(offsetCoordinate(getE6Coordinate(0), index * 12, 0));
  }
  await stopTrack(app);
  return id;
}

export function readTrack(
  {services}: TestApp,
  id: string,
): Promise<Track | null> {
  return findTrack(services.getUserServices().database, id);
}

export function readPoints(
  {services}: TestApp,
  id: string,
): Promise<TrackPoint[]> {
  return listPoints(services.getUserServices().database, id, {
    firstSeq: 0,
    limit: LIMITS.pointsPerTrack,
  });
}

/** The labels of a drive from m0. Its second fix is still within the drift radius. */
export function listExpectedLabels(toMetre: number): string[] {
  return Array.from(
    {length: toMetre / STEP_M + 1},
    (_, index) => index * STEP_M,
  )
    .filter(metre => metre !== STEP_M)
    .map(metre => `EV6 S141D1 m${metre}`);
}

/** A track that has recorded from m0 to m120. */
export async function launchRecordingApp() {
  const app = await launchAppWithRoadData();
  const id = await startTrack(app);
  await driveOnE6(app, 0, 120);
  return {app, id};
}

export async function readLabels(...args: Parameters<typeof readPoints>) {
  return (await readPoints(...args)).map(point => point.roadRef);
}
