import {
  addToRanges,
  type DrivenRange,
  formatDrivenRange,
} from '../../models/drivenRange';
import {offsetCoordinate} from '../../models/geometry';
import {SECOND_MS} from '../../utils/time';
import cases from '../cases/drivenRanges.json';

test.each(cases)('$name', ({points, expected}) => {
  const trackPoints = points.map(({timeS, northM, roadRef}, seq) => ({
    ...offsetCoordinate({lat: 67, lon: 15}, northM, 0),
    seq,
    roadRef,
    recordedAt: timeS * SECOND_MS,
    accuracyM: 5,
    speedMps: null,
  }));
  const ranges: DrivenRange[] = [];

  trackPoints.forEach((point, index) =>
    addToRanges(ranges, trackPoints[index - 1], point),
  );

  expect(
    ranges.map(range => ({
      label: formatDrivenRange(range),
      timesS: [range.startedAt / SECOND_MS, range.endedAt / SECOND_MS],
      seqs: [range.firstSeq, range.lastSeq],
      isConnected: range.isConnected,
    })),
  ).toEqual(expected);
});
