import {StorageFullError} from '../../device/StorageFullError';
import {
  EMPTY_ROAD_DATA,
  MAX_AREA_SEGMENT_COUNT,
  getPagesSizeBytes,
  type AreaDownload,
  type AreaSummary,
  type DownloadFailure,
  type RoadDataState,
} from '../../models/roadArea';
import {ObservableValue} from '../../utils/ObservableValue';
import {ApiError} from '../api/ApiError';
import type {ChangeEmitter} from '../changes';
import {
  deleteDatasets,
  listDatasets,
  type DatasetState,
} from '../database/repositories/roadDatasetRepository';
import type {RoadDatabase} from '../database/RoadDatabase';
import {downloadArea, type DownloadContext} from './downloadArea';
import {fetchRoadAreas} from './roadDataApi';

interface RoadDataContext extends DownloadContext {
  database: RoadDatabase;
  changes: ChangeEmitter;
}

interface DownloadTask {
  controller: AbortController;
  /** Null while the task is queued. */
  execution: Promise<void> | null;
}

function classifyFailure(error: unknown): DownloadFailure {
  if (error instanceof ApiError) {
    return error.status === null ? 'connectionLost' : 'serverError';
  }
  return error instanceof StorageFullError ? 'storageFull' : 'interrupted';
}

/** Downloads and removes counties. One download runs at a time. */
export class RoadDataService {
  readonly state = new ObservableValue(EMPTY_ROAD_DATA);
  private readonly tasks = new Map<string, DownloadTask>();
  private queue: Promise<void> = Promise.resolve();

  constructor(private readonly context: RoadDataContext) {
    context.database.corruptionDetected.subscribe(() => this.markUnreadable());
  }

  /** Never rejects: unreadable road data must not stop uploads or a recording. */
  openStorage(): Promise<void> {
    return this.runExclusively(() => this.loadState());
  }

  /** Deletes every county with its database file, which may be unreadable. */
  resetStorage(): Promise<void> {
    return this.runExclusively(async () => {
      await this.context.database.deleteFile();
      await this.context.tiles.removeAllOverviews();
      await this.loadState();
    });
  }

  /** Starts, resumes or updates a county. A failure is reported in `state`. */
  startDownload(area: AreaSummary): Promise<void> {
    if (!this.tasks.has(area.areaCode)) {
      const controller = new AbortController();
      const task: DownloadTask = {controller, execution: null};
      this.tasks.set(area.areaCode, task);
      this.updateDownload(area, {status: 'queued'});
      this.queue = this.queue.then(async () => {
        if (!controller.signal.aborted) {
          task.execution = this.runDownload(area, controller.signal);
          await task.execution;
        }
      });
    }
    return this.queue;
  }

  /** Discards the partial download. A stored version stays usable. */
  async cancelDownload(areaCode: string): Promise<void> {
    await this.discardDatasets(areaCode, ['staging']);
  }

  async removeArea(areaCode: string): Promise<void> {
    await this.discardDatasets(areaCode, ['staging', 'active', 'obsolete']);
  }

  /** Aborts all downloads first. A failure is reported in `state`. */
  private runExclusively(operation: () => Promise<void>): Promise<void> {
    this.tasks.forEach(({controller}) => controller.abort());
    this.tasks.clear();
    this.queue = this.queue.then(operation).catch(() => this.markUnreadable());
    return this.queue;
  }

  private async loadState(): Promise<void> {
    const {database} = this.context;
    await database.open();
    const datasets = await listDatasets(database, 'staging');
    await this.loadStoredAreas();
    this.updateState({
      isUnreadable: false,
      downloads: datasets.map(({area, storedPageCount}) => ({
        area,
        status: 'interrupted',
        storedBytes: getPagesSizeBytes(area, storedPageCount),
      })),
    });
  }

  private async runDownload(
    area: AreaSummary,
    signal: AbortSignal,
  ): Promise<void> {
    this.updateDownload(area, {status: 'downloading'});
    const failure = await this.storeNewestVersion(area, signal).catch(
      classifyFailure,
    );
    if (signal.aborted) {
      return;
    }
    this.tasks.delete(area.areaCode);
    if (failure) {
      this.updateDownload(area, {status: failure});
    } else {
      this.setDownload(area.areaCode, null);
    }
  }

  /** The listed version may have been replaced since the list was loaded. */
  private async storeNewestVersion(
    {areaCode}: AreaSummary,
    signal: AbortSignal,
  ): Promise<DownloadFailure | null> {
    const areas = await fetchRoadAreas(this.context.api, signal);
    const area = areas.find(listedArea => listedArea.areaCode === areaCode);
    if (!area) {
      return 'serverError';
    }
    if (area.segmentCount > MAX_AREA_SEGMENT_COUNT) {
      return 'tooLarge';
    }
    await downloadArea(this.context, area, {
      signal,
      onProgress: storedBytes => this.updateDownload(area, {area, storedBytes}),
    });
    await this.loadStoredAreas();
    await deleteDatasets(this.context.database, areaCode, ['obsolete']);
    return null;
  }

  private async discardDatasets(
    areaCode: string,
    states: DatasetState[],
  ): Promise<void> {
    const {database, tiles} = this.context;
    const task = this.tasks.get(areaCode);
    task?.controller.abort();
    try {
      await task?.execution;
      await deleteDatasets(database, areaCode, states);
      await this.loadStoredAreas();
      const {storedAreas} = this.state.get();
      if (!storedAreas.some(({area}) => area.areaCode === areaCode)) {
        await tiles.removeOverview(areaCode);
      }
    } finally {
      this.tasks.delete(areaCode);
      this.setDownload(areaCode, null);
    }
  }

  private async loadStoredAreas(): Promise<void> {
    const datasets = await listDatasets(this.context.database, 'active');
    const storedAreas = datasets.map(({area, downloadedAt}) => ({
      area,
      downloadedAt,
    }));
    this.updateState({storedAreas});
    this.context.changes.emit(['roadData']);
  }

  private updateDownload(
    area: AreaSummary,
    changes: Partial<AreaDownload>,
  ): void {
    const {downloads} = this.state.get();
    this.setDownload(area.areaCode, {
      area,
      status: 'queued',
      storedBytes: 0,
      ...downloads.find(download => download.area.areaCode === area.areaCode),
      ...changes,
    });
  }

  private setDownload(areaCode: string, download: AreaDownload | null): void {
    const others = this.state
      .get()
      .downloads.filter(({area}) => area.areaCode !== areaCode);
    this.updateState({downloads: download ? [...others, download] : others});
  }

  private markUnreadable(): void {
    this.updateState({isUnreadable: true});
  }

  private updateState(fields: Partial<RoadDataState>): void {
    this.state.set({...this.state.get(), ...fields});
  }
}
