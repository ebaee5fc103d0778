import {
  getBounds,
  getBoundsAround,
  getBoundsCenter,
} from '../../models/geometry';
import {decodePath, encodePath} from '../../models/path';
import type {BoundingBox} from '../../models/position';
import {decodeSegment, type RoadSegment} from '../../models/roadSegment';
import type {Schemas} from '../../services/api/types';
import {splitIntoChunks} from '../../utils/collections';
import {HttpError, createNotFoundError} from './HttpError';
import type {AreaFixture} from './roadFixture';

const PAGE_SEGMENT_COUNT = 6;
const PAGE_SIZE_BYTES = 1_600_000;
const COVERAGE_RADIUS_M = 40_000;

interface AreaVersion {
  area: Schemas['RoadArea'];
  pages: Schemas['RoadSegment'][][];
}

function buildCoverageRing(bounds: BoundingBox): string {
  const box = getBoundsAround(getBoundsCenter(bounds), COVERAGE_RADIUS_M);
  return encodePath([
    {lat: box.minLat, lon: box.minLon},
    {lat: box.minLat, lon: box.maxLon},
    {lat: box.maxLat, lon: box.maxLon},
    {lat: box.maxLat, lon: box.minLon},
    {lat: box.minLat, lon: box.minLon},
  ]);
}

/** The mirrored counties. The pages of a replaced version stay available. */
export class FakeRoadData {
  private readonly versions: AreaVersion[] = [];
  private readonly activeVersions = new Map<string, AreaVersion>();

  constructor(private readonly getTimestamp: () => string) {}

  /** Publishes `fixture` as the county's new version. */
  publishArea(
    {segments, ...fixture}: AreaFixture,
    overrides?: Partial<Schemas['RoadArea']>,
  ): Schemas['RoadArea'] {
    const pages = splitIntoChunks(segments, PAGE_SEGMENT_COUNT);
    const bounds = getBounds(
      segments.flatMap(({geometry}) => decodePath(geometry)),
    );
    const area = {
      ...fixture,
      version: String(this.versions.length + 1).padStart(16, '0'),
      publishedAt: this.getTimestamp(),
      sizeBytes: pages.length * PAGE_SIZE_BYTES,
      tileSizeBytes: 0,
      segmentCount: segments.length,
      pageCount: pages.length,
      bounds,
      coverage: [buildCoverageRing(bounds)],
      ...overrides,
    };
    this.versions.push({area, pages});
    this.activeVersions.set(area.areaCode, {area, pages});
    return area;
  }

  listAreas(): Schemas['RoadArea'][] {
    return [...this.activeVersions.values()].map(({area}) => area);
  }

  listSegments(): RoadSegment[] {
    return [...this.activeVersions.values()].flatMap(({area, pages}) =>
      pages.flat().map(segment => decodeSegment(segment, area.version)),
    );
  }

  getArea(areaCode: string): Schemas['RoadArea'] {
    const activeVersion = this.activeVersions.get(areaCode);
    if (!activeVersion) {
      throw createNotFoundError();
    }
    return activeVersion.area;
  }

  getPage(
    areaCode: string,
    page: number,
    version = this.getArea(areaCode).version,
  ): Schemas['SegmentPage'] {
    const pages = this.versions.find(
      ({area}) => area.areaCode === areaCode && area.version === version,
    )?.pages;
    if (!pages) {
      throw new HttpError(410, 'version_gone');
    }
    const segments = pages[page - 1];
    if (!segments) {
      throw createNotFoundError();
    }
    return {areaCode, version, page, pageCount: pages.length, segments};
  }
}
