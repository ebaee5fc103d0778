import type {SqlStatement} from '../../../device/Database';
import {getBounds} from '../../../models/geometry';
import {decodePath, type Path} from '../../../models/path';
import {MAX_AREA_SEGMENT_COUNT} from '../../../models/roadArea';
import {listPathCells} from '../../../models/roadGrid';
import type {EncodedSegment} from '../../../models/roadSegment';
import {foldSearchText} from '../../../models/searchText';
import {buildBulkUpserts, type SqlRow} from '../sqlBuilders';

/** Each dataset has its own range of ids, so that it can be deleted by range. */
function getSegmentId(datasetId: number, index: number): number {
  return datasetId * MAX_AREA_SEGMENT_COUNT + index;
}

function buildSegmentRow(
  id: number,
  datasetId: number,
  segment: EncodedSegment,
  path: Path,
): SqlRow {
  const bounds = getBounds(path);
  return {
    id,
    dataset_id: datasetId,
    municipality: segment.municipality,
    road_category: segment.roadCategory,
    road_number: segment.roadNumber,
    section: segment.section,
    subsection: segment.subsection,
    part_json: segment.part && JSON.stringify(segment.part),
    from_metre: segment.fromMetre,
    to_metre: segment.toMetre,
    road_name: segment.roadName,
    search_name: segment.roadName ? foldSearchText(segment.roadName) : null,
    traffic_group: segment.trafficGroup,
    is_tunnel: Number(segment.isTunnel),
    min_lat: bounds.minLat,
    min_lon: bounds.minLon,
    max_lat: bounds.maxLat,
    max_lon: bounds.maxLon,
    geometry: segment.geometry,
  };
}

/** Stores `segments` from `firstIndex` on. Repeating it changes nothing. */
export function buildSaveSegmentsStatements(
  datasetId: number,
  firstIndex: number,
  segments: EncodedSegment[],
): SqlStatement[] {
  const segmentRows: SqlRow[] = [];
  const cellRows: SqlRow[] = [];
  segments.forEach((segment, index) => {
    const id = getSegmentId(datasetId, firstIndex + index);
    const path = decodePath(segment.geometry);
    segmentRows.push(buildSegmentRow(id, datasetId, segment, path));
    for (const {row, column} of listPathCells(path)) {
      cellRows.push({
        dataset_id: datasetId,
        cell_row: row,
        cell_column: column,
        segment_id: id,
      });
    }
  });
  return [
    ...buildBulkUpserts('road_segments', segmentRows),
    ...buildBulkUpserts('road_cells', cellRows),
  ];
}

export function buildDeleteSegmentsStatements(
  datasetId: number,
): SqlStatement[] {
  return [
    {sql: 'DELETE FROM road_cells WHERE dataset_id = ?', params: [datasetId]},
    {
      sql: 'DELETE FROM road_segments WHERE id >= ? AND id < ?',
      params: [getSegmentId(datasetId, 0), getSegmentId(datasetId + 1, 0)],
    },
  ];
}
