import type {Database} from '../../device/Database';
import {UNDELETED_TRACKS_SQL} from '../../services/database/repositories/trackRepository';
import type {ContractAccount} from '../support/backend';

export type RecordKind =
  'project' | 'registration' | 'photo' | 'track' | 'workOrder' | 'object';

/** A record with the field names of the API. */
export type Row = {id: string} & Record<string, unknown>;

interface KindDescription {
  path: string;
  table: string;
  /** The columns that must equal the server's fields in the end. */
  columns: string;
  /** The field that the operations write, and that `ExpectedRecord` predicts. */
  valueField: string;
  /** The field that names the only field worker who may see the record. */
  viewerField?: string;
}

export const RECORD_KINDS: Record<RecordKind, KindDescription> = {
  project: {
    path: '/projects',
    table: 'projects',
    columns: 'name, created_by AS createdBy',
    valueField: 'name',
  },
  registration: {
    path: '/registrations',
    table: 'registrations',
    columns: `type, comment, lat, lon, project_id AS projectId,
      object_id AS objectId, work_order_id AS workOrderId, created_by AS createdBy`,
    valueField: 'comment',
  },
  photo: {
    path: '/photos',
    table: 'photos',
    columns: `registration_id AS registrationId, project_id AS projectId,
      remote_key AS remoteKey, width, height, created_by AS createdBy`,
    valueField: 'registrationId',
  },
  track: {
    path: '/tracks',
    table: UNDELETED_TRACKS_SQL,
    columns: `name, state, point_count AS pointCount, project_id AS projectId,
      work_order_id AS workOrderId, created_by AS createdBy`,
    valueField: 'pointCount',
    viewerField: 'createdBy',
  },
  workOrder: {
    path: '/workorders',
    table: 'work_orders JOIN work_order_states USING (id)',
    columns: `title, status, assignee_id AS assigneeId,
      completion_comment AS completionComment`,
    valueField: 'status',
    viewerField: 'assigneeId',
  },
  object: {
    path: '/objects',
    table: 'objects',
    columns: 'name',
    valueField: 'name',
  },
};

export const KIND_NAMES = Object.keys(RECORD_KINDS) as RecordKind[];

export function listPhoneRows(
  database: Database,
  kind: RecordKind,
): Promise<Row[]> {
  const {table, columns} = RECORD_KINDS[kind];
  return database.query(`SELECT id, ${columns} FROM ${table}`);
}

export async function listPhoneIds(
  database: Database,
  kinds = KIND_NAMES,
): Promise<string[]> {
  const rows = await database.query<Row>(
    kinds
      .map(kind => `SELECT id FROM ${RECORD_KINDS[kind].table}`)
      .join(' UNION ALL '),
  );
  return rows.map(row => row.id);
}

/** The undeleted records that `account` may see. */
export async function listServerRows(
  {client}: ContractAccount,
  kind: RecordKind,
): Promise<Row[]> {
  const rows: Row[] = [];
  let page = {items: [], cursor: undefined, hasMore: true};
  while (page.hasMore) {
    page = (
      await client.get(RECORD_KINDS[kind].path, {params: {since: page.cursor}})
    ).data;
    rows.push(...page.items);
  }
  return rows.filter(row => !row.deleted);
}
