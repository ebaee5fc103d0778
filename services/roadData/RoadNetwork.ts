import type {Database} from '../../device/Database';
import {getBoundsAround, sortByDistance} from '../../models/geometry';
import {decodePath, isInsideRing} from '../../models/path';
import type {BoundingBox, Coordinate} from '../../models/position';
import {
  locateReference,
  type ReferencePosition,
} from '../../models/referencePosition';
import {parseReferenceQuery} from '../../models/referenceQuery';
import {matchNearest, type RoadMatch} from '../../models/roadMatching';
import type {RoadSegment} from '../../models/roadSegment';
import type {ChangeEmitter} from '../changes';
import {listDatasets} from '../database/repositories/roadDatasetRepository';
import {
  findSectionSegments,
  findSegmentsInBounds,
  type SegmentFilter,
} from '../database/repositories/roadSegmentRepository';
import {RoadMatcher} from './RoadMatcher';

/** The wider boxes only measure the distance to the network. */
const SEARCH_RADII_M = [50, 250, 1000];

/** Read access to the stored counties. */
export class RoadNetwork {
  /** Increases when the stored data changes, which invalidates caches. */
  revision = 0;

  constructor(
    private readonly database: Database,
    changes: ChangeEmitter,
  ) {
    changes.subscribe(topics => {
      if (topics.includes('roadData')) {
        this.revision++;
      }
    });
  }

  createMatcher(): RoadMatcher {
    return new RoadMatcher(this);
  }

  async findNearest(coordinate: Coordinate): Promise<RoadMatch> {
    for (const radiusM of SEARCH_RADII_M) {
      const bounds = getBoundsAround(coordinate, radiusM);
      const segments = await this.findSegmentsInBounds(bounds);
      const match = matchNearest(segments, coordinate, radiusM);
      if (match.status !== 'offNetwork' || match.distanceM !== null) {
        return match;
      }
    }
    return (await this.isInStoredArea(coordinate))
      ? {status: 'offNetwork', distanceM: null}
      : {status: 'noData'};
  }

  findSegmentsInBounds(
    bounds: BoundingBox,
    filter?: SegmentFilter,
  ): Promise<RoadSegment[]> {
    return findSegmentsInBounds(this.database, bounds, filter);
  }

  /** The positions that a reference with a section can mean, nearest first. */
  async resolveReference(
    text: string,
    origin: Coordinate | null,
  ): Promise<ReferencePosition[]> {
    const query = parseReferenceQuery(text);
    if (!query || query.section === null) {
      return [];
    }
    const segments = await findSectionSegments(
      this.database,
      query,
      query.section,
    );
    const positions = locateReference(segments, query);
    return sortByDistance(positions, origin, ({coordinate}) => coordinate);
  }

  private async isInStoredArea(coordinate: Coordinate): Promise<boolean> {
    const datasets = await listDatasets(this.database, 'active');
    return datasets
      .flatMap(({area}) => area.coverage)
      .some(ring => isInsideRing(decodePath(ring), coordinate));
  }
}
