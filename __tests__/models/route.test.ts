import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import {
  buildRouteLine,
  getCompassDirection,
  getRouteProgress,
  isAtDestination,
  isRouteRequestDue,
  type ActiveRoute,
} from '../../models/route';

const line = buildRouteLine(
  [0, 400, 1000].map(metre => getE6Coordinate(metre)),
);
const route: ActiveRoute = {
  destination: {...getE6Coordinate(1000, 200), label: 'Depot'},
  plan: null,
  lastRequest: {origin: getE6Coordinate(0, 300), requestedAt: 0},
  isLoading: false,
  failure: null,
  hasArrived: false,
};

function buildFix(metre: number, eastM = 0, accuracyM = 5) {
  return {
    ...getE6Coordinate(metre, eastM),
    accuracyM,
    speedMps: null,
    headingDeg: null,
    recordedAt: 0,
  };
}

test('measures the remaining part of the line', () => {
  const {remainingFraction} = getRouteProgress(line, buildFix(750, 4));

  expect(remainingFraction).toBeCloseTo(0.25, 3);
});

test('an inaccurate fix is not off the route', () => {
  expect(getRouteProgress(line, buildFix(500, 80, 60)).isOffRoute).toBe(false);
});

test('a destination away from the road is reached at the end of the line', () => {
  expect(isAtDestination(route.destination, line, buildFix(990))).toBe(true);
});

test.each([
  ['on the route', null, buildFix(500), 60_000, false],
  ['after leaving the route', null, buildFix(500, 100), 10_000, true],
  ['within 10 s of the last request', null, buildFix(500, 100), 9000, false],
  ['at the origin of the last request', null, buildFix(0, 290), 60_000, false],
  ['after a lost request', 'unreachable', buildFix(0, 300), 10_000, true],
  ['near a refused origin', 'noRoute', buildFix(200, 300), 60_000, false],
  ['far from a refused origin', 'noRoute', buildFix(600, 300), 60_000, true],
] as const)(
  'decides whether to request a route %s',
  (_name, failure, fix, now, expected) => {
    expect(isRouteRequestDue({...route, failure}, line, fix, now)).toBe(
      expected,
    );
  },
);

test.each([
  [350, 'north'],
  [30, 'northEast'],
  [265, 'west'],
])('a bearing of %d degrees is %s', (bearingDeg, expected) => {
  expect(getCompassDirection(bearingDeg)).toBe(expected);
});
