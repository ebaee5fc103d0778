import {getBoundsAround, getDistanceM} from '../../models/geometry';
import type {Coordinate, Fix} from '../../models/position';
import {
  MAX_MATCH_DISTANCE_M,
  findCandidates,
  matchSegment,
  type RoadMatch,
} from '../../models/roadMatching';
import type {RoadSegment} from '../../models/roadSegment';
import {selectRoad, type RoadSelection} from '../../models/roadSelection';
import type {RoadNetwork} from './RoadNetwork';

const CACHE_RADIUS_M = 150;

interface SegmentCache {
  center: Coordinate;
  revision: number;
  segments: RoadSegment[];
}

/** Matches one sequence of fixes. Await each call before the next. */
export class RoadMatcher {
  private selection: RoadSelection | null = null;
  private cache: SegmentCache | null = null;

  constructor(private readonly network: RoadNetwork) {}

  /** Never rejects: with unreadable road data, a record still gets its coordinates. */
  matchFix(fix: Fix): Promise<RoadMatch> {
    return this.selectMatch(fix).catch(() => ({status: 'noData'}));
  }

  private async selectMatch(fix: Fix): Promise<RoadMatch> {
    const segments = await this.loadSegmentsAround(fix);
    const candidates = findCandidates(segments, fix, MAX_MATCH_DISTANCE_M);
    this.selection = selectRoad(this.selection, candidates, fix);
    const {segment} = this.selection;
    return segment ? matchSegment(segment, fix) : this.network.findNearest(fix);
  }

  private async loadSegmentsAround(center: Coordinate): Promise<RoadSegment[]> {
    const {revision} = this.network;
    if (
      this.cache?.revision !== revision ||
      getDistanceM(this.cache.center, center) >
        CACHE_RADIUS_M - MAX_MATCH_DISTANCE_M
    ) {
      const bounds = getBoundsAround(center, CACHE_RADIUS_M);
      const segments = await this.network.findSegmentsInBounds(bounds);
      this.cache = {center, revision, segments};
    }
    return this.cache.segments;
  }
}
