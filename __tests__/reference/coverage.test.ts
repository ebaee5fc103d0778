import {downloadAreas} from '../../dev/replay/downloadAreas';
import type {FixRow} from '../../dev/replay/readFixFile';
import {readReferenceDrives} from '../../dev/replay/readReferenceDrives';
import {callFixture} from '../../dev/stack/fixtures';
import {getTestStack} from '../../dev/stack/testStack';
import {launchNodeApp, type NodeApp} from '../../dev/standIns/launchNodeApp';
import {
  addToRanges,
  type DrivenRange,
  formatDrivenRange,
  getRangeLengthM,
} from '../../models/drivenRange';
import {parseLabel} from '../../models/referenceQuery';
import {getMatchedReference} from '../../models/roadMatching';
import {formatLabel} from '../../models/roadReference';
import {DAY_MS} from '../../utils/time';
import {backend} from '../support/backend';
import {TRACK_SETUP} from '../support/tracking';

let app: NodeApp;

beforeAll(async () => {
  app = await launchNodeApp(
    getTestStack().serverUrl,
    await backend.createAccount(),
  );
  await downloadAreas(app.services, ['18']);
  // Each drive moves the clock on, and coverage ignores what lies in the future.
  app.clock.offsetMs = -DAY_MS;
});

afterAll(() => app.phone.terminateApp());

/** The labels lack their municipality, which the nearest road supplies. */
async function listExpectedRanges(rows: FixRow[]): Promise<string[]> {
  const ranges: DrivenRange[] = [];
  let previous;
  for (const [seq, {fix, expectedLabel}] of rows.entries()) {
    const {municipality} = getMatchedReference(
      await app.services.roads.network.findNearest(fix),
    )!;
    const reference = parseLabel(expectedLabel)!;
    const point = {
      ...fix,
      seq,
      roadRef: formatLabel({...reference, municipality}, reference.metre),
    };
    addToRanges(ranges, previous, point);
    previous = point;
  }
  return ranges.filter(getRangeLengthM).map(formatDrivenRange);
}

async function recordAndUpload(rows: FixRow[]): Promise<string> {
  const {tracking, sync} = app.userServices;
  const trackId = await tracking.recorder.startTrack(TRACK_SETUP);
  const startedAt = app.clock.now();
  app.clock.offsetMs += rows[rows.length - 1].fix.recordedAt;
  for (const {fix} of rows) {
    app.phone.emitFix({...fix, recordedAt: startedAt + fix.recordedAt});
  }
  await tracking.recorder.stopTrack();
  await sync.syncNow();
  return trackId;
}

test.each(readReferenceDrives().map(rows => [rows]))(
  'simulated drive %# covers 99%% of the route of its expected labels',
  async rows => {
    const rangeLabels = await listExpectedRanges(rows);

    const trackId = await recordAndUpload(rows);

    const coveredPercent = await callFixture<number>(
      getTestStack(),
      'route_coverage.measure_track',
      {trackId, rangeLabels},
    );
    console.info({coveredPercent});
    expect(coveredPercent).toBeGreaterThanOrEqual(99);
  },
);
