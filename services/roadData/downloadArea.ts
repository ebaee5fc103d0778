import type {Database} from '../../device/Database';
import {StorageFullError} from '../../device/StorageFullError';
import {getPagesSizeBytes, getStorageSizeBytes} from '../../models/roadArea';
import type {EncodedSegment} from '../../models/roadSegment';
import {splitIntoChunks} from '../../utils/collections';
import {ApiError} from '../api/ApiError';
import type {AppContext} from '../contexts';
import {
  activateDataset,
  openStagingDataset,
  saveDatasetProgress,
  type RoadDataset,
} from '../database/repositories/roadDatasetRepository';
import {buildSaveSegmentsStatements} from '../database/repositories/roadSegmentStatements';
import type {DownloadOptions, MapTileService} from '../map/MapTileService';
import {fetchSegmentPage, type RoadArea} from './roadDataApi';

/** Small transactions let rendering and road lookups run between them. */
const SEGMENTS_PER_TRANSACTION = 250;

export interface DownloadContext extends Pick<AppContext, 'api' | 'device'> {
  database: Database;
  tiles: MapTileService;
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new ApiError('cancelled');
  }
}

async function assertFreeSpace(
  {device}: DownloadContext,
  {area, storedSegmentCount}: RoadDataset,
): Promise<void> {
  const missingCount = area.segmentCount - storedSegmentCount;
  const requiredBytes = getStorageSizeBytes(area, missingCount);
  const freeBytes = await device.fileSystem.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new StorageFullError(
      `requiredBytes=${requiredBytes} exceeds freeBytes=${freeBytes}`,
    );
  }
}

async function storePage(
  database: Database,
  dataset: RoadDataset,
  segments: EncodedSegment[],
): Promise<RoadDataset> {
  const {id, storedPageCount, storedSegmentCount} = dataset;
  let segmentCount = storedSegmentCount;
  for (const chunk of splitIntoChunks(segments, SEGMENTS_PER_TRANSACTION)) {
    await database.executeBatch(
      buildSaveSegmentsStatements(id, segmentCount, chunk),
    );
    segmentCount += chunk.length;
  }
  const updatedDataset = {
    ...dataset,
    storedPageCount: storedPageCount + 1,
    storedSegmentCount: segmentCount,
  };
  await saveDatasetProgress(database, updatedDataset);
  return updatedDataset;
}

/**
 * Stages the pages of `area` that are not stored yet, then its overview tiles,
 * and activates it. A failure leaves the active version untouched.
 */
export async function downloadArea(
  context: DownloadContext,
  area: RoadArea,
  {signal, onProgress}: DownloadOptions,
): Promise<void> {
  const {api, database, device, tiles} = context;
  let dataset = await openStagingDataset(database, area);
  onProgress(getPagesSizeBytes(area, dataset.storedPageCount));
  await assertFreeSpace(context, dataset);
  for (let page = dataset.storedPageCount + 1; page <= area.pageCount; page++) {
    const {segments} = await fetchSegmentPage(api, area, page, signal);
    dataset = await storePage(database, dataset, segments);
    onProgress(getPagesSizeBytes(area, page));
  }
  const pagesSizeBytes = getPagesSizeBytes(area, area.pageCount);
  await tiles.downloadOverview(area.areaCode, {
    signal,
    onProgress: tileBytes => onProgress(pagesSizeBytes + tileBytes),
  });
  throwIfAborted(signal);
  await activateDataset(database, dataset, device.clock.now());
}
