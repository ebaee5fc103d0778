import {getE6Coordinate} from '../../../dev/fakeServer/roadFixture';
import {flushPromises} from '../../../dev/standIns/FakeClock';
import {DEFAULT_SETTINGS} from '../../../models/settings';
import {findTrack} from '../../../services/database/repositories/trackRepository';
import {SECOND_MS} from '../../../utils/time';
import {TRACK_SETUP} from '../../support/tracking';
import type {WeightedItems} from '../Random';
import type {Operation} from '../Simulation';

const SPEED_MPS = 12;

/** A long drive needs several batches once failed attempts have reduced their size. */
const FIX_COUNTS: WeightedItems<number> = [
  [10, 2],
  [10, 8],
  [1, 150],
];

const startOrStopTrack: Operation = async (simulation, phone) => {
  const {recorder} = phone.userServices.tracking;
  if (recorder.state.get().recording) {
    await phone.stopTrack();
    return;
  }
  const order = simulation.random.getBoolean(0.5)
    ? await simulation.pickRecord(phone, 'workOrder')
    : undefined;
  const id = await recorder.startTrack({
    ...TRACK_SETUP,
    workOrderId: order?.id ?? null,
  });
  phone.activeTrack = {
    record: simulation.addRecord('track', id, phone.user, 0),
    startedAt: simulation.network.clock.now(),
    fixCount: 0,
  };
};

/** The fixes are one GPS interval apart, so each must become a point. The app need not run. */
export const driveVehicle: Operation = ({random}, phone) => {
  const track = phone.activeTrack;
  if (!track) {
    return;
  }
  const finalFixCount = track.fixCount + random.pickWeighted(FIX_COUNTS);
  while (track.fixCount < finalFixCount) {
    track.fixCount += 1;
    const elapsedS = track.fixCount * DEFAULT_SETTINGS.gpsIntervalS;
    phone.emitFix({
      ...getE6Coordinate(elapsedS * SPEED_MPS),
      speedMps: SPEED_MPS,
      recordedAt: track.startedAt + elapsedS * SECOND_MS,
    });
  }
  track.record.setValue(phone, track.fixCount);
};

/** Leaves stored fixes in the native buffer too. */
const killAfterStoringFixes: Operation = async (simulation, phone) => {
  const unsubscribe = phone.databases.commits.subscribe(() =>
    phone.terminateApp(),
  );
  driveVehicle(simulation, phone);
  await flushPromises();
  unsubscribe();
};

const changeTrackProject: Operation = async (simulation, phone) => {
  const record = await simulation.pickOwnRecord(phone, 'track');
  const projectId = await simulation.pickProjectId(phone);
  if (record) {
    await phone.userServices.tracking.tracks.changeProject(
      record.id,
      projectId,
    );
  }
};

const deleteTrack: Operation = async (simulation, phone) => {
  const {database, tracking} = phone.userServices;
  const record = await simulation.pickOwnRecord(phone, 'track');
  const track = record && (await findTrack(database, record.id));
  if (track && track.state !== 'recording') {
    await tracking.tracks.deleteTrack(track.id);
    record.deletingPhones.add(phone);
  }
};

export const TRACK_OPERATIONS: WeightedItems<Operation> = [
  [10, startOrStopTrack],
  [2, killAfterStoringFixes],
  [3, changeTrackProject],
  [2, deleteTrack],
];
