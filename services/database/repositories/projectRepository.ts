import type {Database} from '../../../device/Database';
import type {Coordinate} from '../../../models/position';
import {type Project, suggestProject} from '../../../models/project';
import {foldSearchText, getSearchWords} from '../../../models/searchText';
import type {SqlRow} from '../sqlBuilders';
import {buildSyncStateSql} from '../syncSql';

async function selectProjects(
  database: Database,
  condition: string,
  params: string[] = [],
): Promise<Project[]> {
  const rows = await database.query<Omit<Project, 'center'> & Coordinate>(
    `SELECT id, name, center_lat AS lat, center_lon AS lon, radius_m AS radiusM,
      created_by AS createdBy, created_by_name AS createdByName,
      created_at AS createdAt, ${buildSyncStateSql('projects.id')} AS syncState
    FROM projects WHERE ${condition} ORDER BY name COLLATE NOCASE`,
    params,
  );
  return rows.map(({lat, lon, ...row}) => ({...row, center: {lat, lon}}));
}

/** Ordered by name. */
export function listProjects(database: Database): Promise<Project[]> {
  return selectProjects(database, '1');
}

export async function findProject(
  database: Database,
  id: string,
): Promise<Project | null> {
  const [project] = await selectProjects(database, 'id = ?', [id]);
  return project ?? null;
}

export async function findSuggestedProject(
  database: Database,
  coordinate: Coordinate,
): Promise<Project | null> {
  return suggestProject(await listProjects(database), coordinate);
}

/** Lists the projects whose name contains every word of `text`. */
export async function searchProjects(
  database: Database,
  text: string,
): Promise<Project[]> {
  const words = getSearchWords(text);
  return (await listProjects(database)).filter(({name}) =>
    words.every(word => foldSearchText(name).includes(word)),
  );
}

export function buildProjectRow(
  project: Omit<Project, 'syncState'>,
): SqlRow & {id: string} {
  return {
    id: project.id,
    name: project.name,
    center_lat: project.center.lat,
    center_lon: project.center.lon,
    radius_m: project.radiusM,
    created_by: project.createdBy,
    created_by_name: project.createdByName,
    created_at: project.createdAt,
  };
}
