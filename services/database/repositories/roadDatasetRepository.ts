import type {Database} from '../../../device/Database';
import type {RoadArea} from '../../roadData/roadDataApi';
import {buildPlaceholders, buildUpsert} from '../sqlBuilders';
import {buildDeleteSegmentsStatements} from './roadSegmentStatements';

/** Lookups read only `active` datasets; an `obsolete` one awaits deletion. */
export type DatasetState = 'staging' | 'active' | 'obsolete';

/** One version of one county, as far as it is stored. */
export interface RoadDataset {
  id: number;
  area: RoadArea;
  storedPageCount: number;
  storedSegmentCount: number;
  /** 0 until the dataset is active. */
  downloadedAt: number;
}

export async function listDatasets(
  database: Database,
  state: DatasetState,
): Promise<RoadDataset[]> {
  const rows = await database.query<
    Omit<RoadDataset, 'area'> & {areaJson: string}
  >(
    `SELECT id, area_json AS areaJson, stored_page_count AS storedPageCount,
      stored_segment_count AS storedSegmentCount, downloaded_at AS downloadedAt
    FROM road_datasets WHERE state = ?`,
    [state],
  );
  return rows.map(({areaJson, ...row}) => ({
    ...row,
    area: JSON.parse(areaJson),
  }));
}

/** Returns the partial download of this version of `area`, or starts one. */
export async function openStagingDataset(
  database: Database,
  area: RoadArea,
): Promise<RoadDataset> {
  const dataset = (await listDatasets(database, 'staging')).find(
    staged =>
      staged.area.areaCode === area.areaCode &&
      staged.area.version === area.version,
  );
  if (dataset) {
    return dataset;
  }
  await deleteDatasets(database, area.areaCode, ['staging', 'obsolete']);
  await database.executeBatch([
    buildUpsert('road_datasets', {
      area_code: area.areaCode,
      version: area.version,
      state: 'staging',
      area_json: JSON.stringify(area),
    }),
  ]);
  return openStagingDataset(database, area);
}

export function saveDatasetProgress(
  database: Database,
  {id, storedPageCount, storedSegmentCount}: RoadDataset,
): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE road_datasets
        SET stored_page_count = ?, stored_segment_count = ? WHERE id = ?`,
      params: [storedPageCount, storedSegmentCount, id],
    },
  ]);
}

/** Replaces the county's active dataset in one transaction. */
export function activateDataset(
  database: Database,
  {id, area}: RoadDataset,
  downloadedAt: number,
): Promise<void> {
  return database.executeBatch([
    {
      sql: `UPDATE road_datasets SET state = 'obsolete'
        WHERE area_code = ? AND state = 'active'`,
      params: [area.areaCode],
    },
    {
      sql: `UPDATE road_datasets SET state = 'active', downloaded_at = ?
        WHERE id = ?`,
      params: [downloadedAt, id],
    },
  ]);
}

export async function deleteDatasets(
  database: Database,
  areaCode: string,
  states: DatasetState[],
): Promise<void> {
  const rows = await database.query<{id: number}>(
    `SELECT id FROM road_datasets
      WHERE area_code = ? AND state IN (${buildPlaceholders(states.length)})`,
    [areaCode, ...states],
  );
  for (const {id} of rows) {
    await database.executeBatch([
      ...buildDeleteSegmentsStatements(id),
      {sql: 'DELETE FROM road_datasets WHERE id = ?', params: [id]},
    ]);
  }
}
