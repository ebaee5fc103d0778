import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import type {Fix} from '../../models/position';
import {MAX_MATCH_DISTANCE_M, findCandidates} from '../../models/roadMatching';
import type {RoadSegment} from '../../models/roadSegment';
import {selectRoad, type RoadSelection} from '../../models/roadSelection';
import {buildSegment} from '../support/roadBuilders';

const mainRoad = buildSegment({id: 'mainRoad'});
const cyclePath = buildSegment({
  id: 'cyclePath',
  subsection: 100,
  trafficGroup: 'G',
  path: [getE6Coordinate(0, 9), getE6Coordinate(500, 9)],
});
const sideRoad = buildSegment({
  id: 'sideRoad',
  roadCategory: 'K',
  path: [getE6Coordinate(100), getE6Coordinate(100, 500)],
});

function buildFix(
  northM: number,
  eastM: number,
  overrides?: Partial<Fix>,
): Fix {
  return {
    ...getE6Coordinate(northM, eastM),
    accuracyM: 5,
    speedMps: 11,
    headingDeg: 0,
    recordedAt: 0,
    ...overrides,
  };
}

/** One fix per second northwards, at each of `offsetsM` east of the main road. */
function buildDrive(offsetsM: number[], speedMps: number): Fix[] {
  return offsetsM.map((eastM, index) =>
    buildFix(index * speedMps, eastM, {speedMps}),
  );
}

function selectRoadIds(segments: RoadSegment[], fixes: Fix[]) {
  let selection: RoadSelection | null = null;
  return fixes.map(fix => {
    selection = selectRoad(
      selection,
      findCandidates(segments, fix, MAX_MATCH_DISTANCE_M),
      fix,
    );
    return selection.segment?.id;
  });
}

test('the first fix gets the strictly nearest road', () => {
  const roadIds = selectRoadIds([mainRoad, sideRoad], [buildFix(101, 5)]);

  expect(roadIds).toEqual(['sideRoad']);
});

test('passing a side road keeps the main road', () => {
  const fixes = [buildFix(89, 5), buildFix(100, 8), buildFix(111, 5)];

  const roadIds = selectRoadIds([mainRoad, sideRoad], fixes);

  expect(roadIds).toEqual(['mainRoad', 'mainRoad', 'mainRoad']);
});

test('a turn selects the side road at its first fix', () => {
  const fixes = [buildFix(94, 0), buildFix(100, 5, {headingDeg: 90})];

  const roadIds = selectRoadIds([mainRoad, sideRoad], fixes);

  expect(roadIds).toEqual(['mainRoad', 'sideRoad']);
});

test('driving against the metre direction keeps the road', () => {
  const fixes = [111, 100].map(northM =>
    buildFix(northM, 8, {headingDeg: 180}),
  );

  const roadIds = selectRoadIds([mainRoad, sideRoad], fixes);

  expect(roadIds).toEqual(['mainRoad', 'mainRoad']);
});

test('drift onto a cycle path keeps a vehicle on the carriageway', () => {
  const fixes = buildDrive([1, 3, 6, 8, 9, 9, 8, 6, 3], 11);

  const roadIds = selectRoadIds([mainRoad, cyclePath], fixes);

  expect(new Set(roadIds)).toEqual(new Set(['mainRoad']));
});

test.each(
  [3, 5, 8].flatMap(speedMps => [
    {speedMps, approachM: [0, 0, 0]},
    {speedMps, approachM: [0, 3, 6]},
  ]),
)(
  'a plough that moves onto a cycle path by $approachM at $speedMps m/s gets it within 10 s',
  ({speedMps, approachM}) => {
    const fixes = buildDrive([...approachM, ...Array(40).fill(9)], speedMps);

    const roadIds = selectRoadIds([mainRoad, cyclePath], fixes);

    expect(new Set(roadIds.slice(3 + 9))).toEqual(new Set(['cyclePath']));
  },
);

test('a plough that starts on a cycle path keeps it through drift', () => {
  const fixes = buildDrive([9, 8, 9, 10, 7, 4, 3, 4, 7, 9], 6);

  const roadIds = selectRoadIds([mainRoad, cyclePath], fixes);

  expect(new Set(roadIds)).toEqual(new Set(['cyclePath']));
});

test('a vehicle that stays on a cycle path at 40 km/h gets it within 20 s', () => {
  const fixes = buildDrive([0, 3, 6, ...Array(40).fill(9)], 11);

  const roadIds = selectRoadIds([mainRoad, cyclePath], fixes);

  expect(new Set(roadIds.slice(3 + 19))).toEqual(new Set(['cyclePath']));
});

test('a lasting GPS error towards a cycle path keeps the carriageway at 40 km/h', () => {
  const fixes = buildDrive([0, 2, 4, ...Array(40).fill(6)], 11);

  const roadIds = selectRoadIds([mainRoad, cyclePath], fixes);

  expect(new Set(roadIds)).toEqual(new Set(['mainRoad']));
});

test('a constant GPS error does not select a road that forks towards it', () => {
  const forkingRoad = buildSegment({
    id: 'forkingRoad',
    roadCategory: 'K',
    path: [getE6Coordinate(100), getE6Coordinate(500, 40)],
  });
  const fixes = buildDrive(Array(25).fill(8), 11);

  const roadIds = selectRoadIds([mainRoad, forkingRoad], fixes);

  expect(new Set(roadIds)).toEqual(new Set(['mainRoad']));
});

test('a plough that leaves the cycle path returns to the carriageway', () => {
  const fixes = buildDrive([...Array(30).fill(9), 0, 0, 0, 0], 6);

  const roadIds = selectRoadIds([mainRoad, cyclePath], fixes);

  expect(roadIds.at(-1)).toBe('mainRoad');
});

test('standing still keeps the current road, also when driving resumes', () => {
  const parkedFixes = Array(600).fill(buildFix(50, 9, {speedMps: 0}));
  const fixes = [
    ...buildDrive([0, 0, 0, 0], 11),
    ...parkedFixes,
    buildFix(55, 7, {speedMps: 4}),
  ];

  const roadIds = selectRoadIds([mainRoad, cyclePath], fixes);

  expect(new Set(roadIds)).toEqual(new Set(['mainRoad']));
});

test('the current road is released beyond 30 m', () => {
  const fixes = [buildFix(50, 0), buildFix(100, 35, {speedMps: 0})];

  const roadIds = selectRoadIds([mainRoad, sideRoad], fixes);

  expect(roadIds).toEqual(['mainRoad', 'sideRoad']);
});

test('the next section of the same road is selected without delay', () => {
  const nextSection = buildSegment({
    id: 'nextSection',
    section: 142,
    path: [getE6Coordinate(500), getE6Coordinate(900)],
  });

  const roadIds = selectRoadIds(
    [mainRoad, nextSection],
    [buildFix(490, 2), buildFix(501, 2)],
  );

  expect(roadIds).toEqual(['mainRoad', 'nextSection']);
});
