import {readReferenceDrives} from '../../dev/replay/readReferenceDrives';
import {replayTrack} from '../../dev/replay/replayTrack';

const METRES_PER_ROW = 11;

test('the distance of every reference drive is within 2%', () => {
  const relativeErrors = readReferenceDrives().map(rows => {
    const {distanceM} = replayTrack(rows.map(({fix}) => fix));
    return Math.abs(distanceM / (METRES_PER_ROW * (rows.length - 1)) - 1);
  });

  const maxDistanceErrorPercent = 100 * Math.max(...relativeErrors);
  console.info({maxDistanceErrorPercent});
  expect(relativeErrors).toHaveLength(10);
  expect(maxDistanceErrorPercent).toBeLessThan(2);
});
