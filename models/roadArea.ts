import type {BoundingBox} from './position';

/** One version of a county's road data. */
export interface AreaSummary {
  areaCode: string;
  name: string;
  version: string;
  /** The transfer size of the segments and the overview tiles. */
  sizeBytes: number;
  tileSizeBytes: number;
  segmentCount: number;
  pageCount: number;
  bounds: BoundingBox;
}

interface StoredArea {
  area: AreaSummary;
  downloadedAt: number;
}

export type DownloadFailure =
  | 'connectionLost'
  | 'serverError'
  | 'storageFull'
  | 'tooLarge'
  /** The app was terminated during the download. */
  | 'interrupted';

export interface AreaDownload {
  area: AreaSummary;
  status: 'queued' | 'downloading' | DownloadFailure;
  storedBytes: number;
}

export interface RoadDataState {
  storedAreas: StoredArea[];
  downloads: AreaDownload[];
  /** The database failed to open or to migrate, or is corrupt. */
  isUnreadable: boolean;
}

export const EMPTY_ROAD_DATA: RoadDataState = {
  storedAreas: [],
  downloads: [],
  isUnreadable: false,
};

/** Everything that is known about one county. */
export interface AreaItem {
  /** The newest known version. */
  area: AreaSummary;
  /** Null unless a complete version is stored. */
  downloadedAt: number | null;
  hasUpdate: boolean;
  download: AreaDownload | null;
}

export const MAX_AREA_SEGMENT_COUNT = 1_000_000;

/** A row with its index entries, with a margin over the measured average. */
const STORED_SEGMENT_SIZE_BYTES = 300;

export function getStorageSizeBytes(
  area: AreaSummary,
  segmentCount = area.segmentCount,
): number {
  return segmentCount * STORED_SEGMENT_SIZE_BYTES + area.tileSizeBytes;
}

export function getPagesSizeBytes(
  area: AreaSummary,
  pageCount: number,
): number {
  const fraction = pageCount / (area.pageCount || 1);
  return Math.round(fraction * (area.sizeBytes - area.tileSizeBytes));
}

export function getDownloadFraction({area, storedBytes}: AreaDownload): number {
  return Math.min(storedBytes / (area.sizeBytes || 1), 1);
}

export function isDownloadActive({status}: AreaDownload): boolean {
  return status === 'queued' || status === 'downloading';
}

export function isOnPhone({download, downloadedAt}: AreaItem): boolean {
  return download !== null || downloadedAt !== null;
}

/** Merges the server's list with the phone's state, ordered by name. */
export function buildAreaItems(
  serverAreas: AreaSummary[],
  {storedAreas, downloads}: RoadDataState,
): AreaItem[] {
  const localAreas = [...storedAreas, ...downloads].map(({area}) => area);
  const newestAreas = new Map(
    [...localAreas, ...serverAreas].map(area => [area.areaCode, area]),
  );
  return [...newestAreas.values()]
    .sort((first, second) => first.name.localeCompare(second.name, 'nb'))
    .map(area => {
      const isSameArea = (other: {area: AreaSummary}): boolean =>
        other.area.areaCode === area.areaCode;
      const stored = storedAreas.find(isSameArea);
      return {
        area,
        downloadedAt: stored?.downloadedAt ?? null,
        hasUpdate: stored !== undefined && stored.area.version !== area.version,
        download: downloads.find(isSameArea) ?? null,
      };
    });
}
