import type {Database} from '../../../device/Database';
import {getLongitudeScale} from '../../../models/geometry';
import {decodePath} from '../../../models/path';
import type {BoundingBox, Coordinate} from '../../../models/position';
import {getGridRange} from '../../../models/roadGrid';
import {
  ROAD_CATEGORIES,
  isNumberedPerMunicipality,
  type Road,
  type RoadCategory,
} from '../../../models/roadReference';
import type {RoadSegment, TrafficGroup} from '../../../models/roadSegment';
import type {SqlCondition} from '../sqlConditions';

interface SegmentRow {
  id: number;
  municipality: number;
  road_category: RoadCategory;
  road_number: number;
  section: number;
  subsection: number;
  part_json: string | null;
  from_metre: number;
  to_metre: number;
  road_name: string;
  traffic_group: TrafficGroup;
  is_tunnel: number;
  geometry: string;
  version: string;
}

export interface SegmentFilter {
  /** Main roads are kept when the result is truncated. */
  limit: number;
  categories?: readonly RoadCategory[];
}

export interface NearestSegmentOptions {
  origin: Coordinate;
  limit: number;
}

/** Matches a name that contains `word`, or any road in `municipalities`. */
export interface NameTerm {
  word: string;
  municipalities: number[];
}

const IS_ACTIVE_SQL = `dataset_id IN (SELECT id FROM road_datasets WHERE state = 'active')`;

// CROSS JOIN fixes the join order, so that the segment indexes drive the query.
const SELECT_SEGMENTS_SQL = `SELECT segment.id AS id, municipality, road_category,
    road_number, section, subsection, part_json, from_metre, to_metre,
    road_name, traffic_group, is_tunnel, geometry, version
  FROM road_segments segment
  CROSS JOIN road_datasets dataset ON dataset.id = segment.dataset_id`;

function parseRow(row: SegmentRow): RoadSegment {
  return {
    id: String(row.id),
    municipality: row.municipality,
    roadCategory: row.road_category,
    roadNumber: row.road_number,
    section: row.section,
    subsection: row.subsection,
    part: row.part_json === null ? null : JSON.parse(row.part_json),
    fromMetre: row.from_metre,
    toMetre: row.to_metre,
    roadName: row.road_name,
    trafficGroup: row.traffic_group,
    isTunnel: row.is_tunnel === 1,
    path: decodePath(row.geometry),
    dataVersion: row.version,
  };
}

async function selectSegments(
  database: Database,
  clauses: string,
  params: (string | number)[],
): Promise<RoadSegment[]> {
  const sql = `${SELECT_SEGMENTS_SQL} ${clauses}`;
  return (await database.query<SegmentRow>(sql, params)).map(parseRow);
}

export function findSegmentsInBounds(
  database: Database,
  bounds: BoundingBox,
  filter?: SegmentFilter,
): Promise<RoadSegment[]> {
  const {minRow, maxRow, minColumn, maxColumn} = getGridRange(bounds);
  // With a range of rows instead of a list, SQLite would scan all their columns.
  const rows = Array.from(
    {length: maxRow - minRow + 1},
    (_, index) => minRow + index,
  );
  const condition = `WHERE segment.id IN (
      SELECT segment_id FROM road_cells
      WHERE ${IS_ACTIVE_SQL} AND cell_row IN (${rows.join()})
        AND cell_column BETWEEN ? AND ?)
    AND max_lat >= ? AND min_lat <= ? AND max_lon >= ? AND min_lon <= ?`;
  const {minLat, maxLat, minLon, maxLon} = bounds;
  const params = [minColumn, maxColumn, minLat, maxLat, minLon, maxLon];
  if (!filter) {
    return selectSegments(database, condition, params);
  }
  const {limit, categories = ROAD_CATEGORIES} = filter;
  return selectSegments(
    database,
    `${condition} AND instr(?, road_category) > 0
      ORDER BY traffic_group = 'G', instr(?, road_category) LIMIT ?`,
    [...params, categories.join(''), ROAD_CATEGORIES.join(''), limit],
  );
}

function buildRoadCondition(road: Road): SqlCondition {
  const sql = `${IS_ACTIVE_SQL} AND road_category = ? AND road_number = ?`;
  const params = [road.roadCategory, road.roadNumber];
  return isNumberedPerMunicipality(road.roadCategory) && road.municipality
    ? {
        sql: `${sql} AND municipality = ?`,
        params: [...params, road.municipality],
      }
    : {sql, params};
}

export function findSectionSegments(
  database: Database,
  road: Road,
  section: number,
): Promise<RoadSegment[]> {
  const {sql, params} = buildRoadCondition(road);
  return selectSegments(database, `WHERE ${sql} AND section = ?`, [
    ...params,
    section,
  ]);
}

/** Of the matching segments in each group, selects the nearest one. */
function findNearestPerGroup(
  database: Database,
  condition: SqlCondition,
  groupColumns: string,
  {origin: {lat, lon}, limit}: NearestSegmentOptions,
): Promise<RoadSegment[]> {
  const squaredScale = getLongitudeScale(lat) ** 2;
  // With MIN(), SQLite takes the bare column `id` from the minimal row.
  // Driveways carry their street's name, so a private road counts as twice as far.
  return selectSegments(
    database,
    `WHERE segment.id IN (SELECT id FROM (
      SELECT id, MIN(
        ((min_lat - ?) * (min_lat - ?) + (min_lon - ?) * (min_lon - ?) * ?)
        * CASE road_category WHEN 'P' THEN 4 ELSE 1 END) AS squared_distance
      FROM road_segments WHERE ${condition.sql}
      GROUP BY ${groupColumns} ORDER BY squared_distance LIMIT ?))`,
    [lat, lat, lon, lon, squaredScale, ...condition.params, limit],
  );
}

/** One segment of `road`, per municipality if its number repeats. */
export function findNearestRoadSegments(
  database: Database,
  road: Road,
  options: NearestSegmentOptions,
): Promise<RoadSegment[]> {
  const {sql, params} = buildRoadCondition(road);
  return isNumberedPerMunicipality(road.roadCategory)
    ? findNearestPerGroup(database, {sql, params}, 'municipality', options)
    : findNearestPerGroup(
        database,
        {sql: `${sql} AND traffic_group = 'K' AND part_json IS NULL`, params},
        'road_number',
        options,
      );
}

/** One segment per road name and municipality that matches all `terms`. */
export function findNearestNamedSegments(
  database: Database,
  terms: NameTerm[],
  options: NearestSegmentOptions,
): Promise<RoadSegment[]> {
  const termConditions = terms.map(
    ({municipalities}) =>
      `(instr(search_name, ?) > 0 OR municipality IN (${municipalities.join()}))`,
  );
  const condition = {
    sql: [IS_ACTIVE_SQL, 'search_name IS NOT NULL', ...termConditions].join(
      ' AND ',
    ),
    params: terms.map(({word}) => word),
  };
  return findNearestPerGroup(
    database,
    condition,
    'dataset_id, search_name, municipality',
    options,
  );
}
