import {NORDLAND} from '../../dev/fakeServer/roadFixture';
import type {RoadReference} from '../../models/roadReference';
import {
  buildRoadReference,
  decodeSegment,
  type RoadSegment,
} from '../../models/roadSegment';

/** By default metre 0 to 500 of the fixture's `EV6 S141D1`. */
export function buildSegment(overrides?: Partial<RoadSegment>): RoadSegment {
  return {...decodeSegment(NORDLAND.segments[0], 'test-version'), ...overrides};
}

export function buildReference(
  metre = 4219,
  overrides?: Partial<RoadSegment>,
): RoadReference {
  return buildRoadReference(buildSegment(overrides), metre, 2);
}
