import {getE6Coordinate} from '../../dev/fakeServer/roadFixture';
import {type DrivenRange, formatDrivenRange} from '../../models/drivenRange';
import {
  getRouteLengthM,
  getRoutePosition,
  type RouteLayout,
} from '../../models/maintenanceRoute';
import {getPathLengthM} from '../../models/path';
import {
  buildProgressLines,
  calculateRouteProgress,
} from '../../models/routeProgress';
import {SECOND_MS} from '../../utils/time';
import cases from '../cases/routeProgress.json';

type Case = (typeof cases)[number];

function splitLabel(label: string) {
  const [, stretchLabel, from, to] = label.match(/^(.*) m(\d+)–(\d+)$/)!;
  return {stretchLabel, fromMetre: Number(from), toMetre: Number(to)};
}

function buildLayout({
  route,
  tunnels,
  directionRule,
}: Pick<Case, 'route' | 'tunnels' | 'directionRule'>): RouteLayout {
  const ranges: RouteLayout['ranges'] = [];
  for (const label of route) {
    const startM = ranges.length > 0 ? getRouteLengthM(ranges) : 0;
    const isJunction = label.includes('KD');
    ranges.push({
      ...splitLabel(label),
      startM,
      isJunction,
      isOneWay: false,
      path: '',
    });
  }
  return {
    directionRule: directionRule as RouteLayout['directionRule'],
    ranges,
    tunnels: tunnels
      .map(splitLabel)
      .map(({stretchLabel, fromMetre, toMetre}) => {
        const range = ranges.find(item => item.stretchLabel === stretchLabel)!;
        return {
          startM: getRoutePosition(range, fromMetre),
          endM: getRoutePosition(range, toMetre),
        };
      }),
  };
}

/** Each range has one point per second. */
function buildDrivenRanges(entries: Case['driven']): DrivenRange[] {
  let lastSeq = -1;
  return entries.map(({label, seconds: [startS, endS], isConnected}) => {
    const firstSeq = lastSeq + 1;
    lastSeq = firstSeq + endS - startS;
    const times = {startedAt: startS * SECOND_MS, endedAt: endS * SECOND_MS};
    return {...splitLabel(label), ...times, firstSeq, lastSeq, isConnected};
  });
}

test.each(cases)('$name', testCase => {
  const {missed} = calculateRouteProgress(
    buildLayout(testCase),
    buildDrivenRanges(testCase.driven),
  );

  expect(
    missed.map(part => ({
      label: formatDrivenRange(part),
      direction: part.direction,
    })),
  ).toEqual(testCase.expected);
});

describe('after 600 m of a 1,000 m route that requires each direction', () => {
  const layout = buildLayout({
    route: ['EV6 S141D1 m0–1000'],
    tunnels: [],
    directionRule: 'each',
  });
  const driven = buildDrivenRanges([
    {label: 'EV6 S141D1 m0–590', seconds: [0, 60], isConnected: false},
  ]);
  const progress = calculateRouteProgress(layout, driven);

  test('the share and the remainder count both lanes', () => {
    expect(progress).toMatchObject({coveredPercent: 30, remainingM: 1400});
  });

  test('the lines divide the path into covered, remaining and one lane remaining', () => {
    const path = [0, 250, 800, 1000].map(metre => getE6Coordinate(metre));

    const lines = buildProgressLines(layout.ranges, [path], progress.missed);

    expect(
      lines.map(({id, coordinates}) => [
        id,
        Math.round(getPathLengthM([...coordinates])),
      ]),
    ).toEqual([
      ['covered-0', 600],
      ['remaining-600', 400],
      ['remaining-lane-0', 600],
    ]);
  });
});
