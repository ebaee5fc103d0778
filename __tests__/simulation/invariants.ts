import {PHOTO_VARIANTS} from '../../models/photo';
import {countOutboxRecords} from '../../services/database/repositories/outboxRepository';
import {
  getPhotoDirectory,
  parsePhotoId,
} from '../../services/photos/photoPaths';
import {
  KIND_NAMES,
  listPhoneIds,
  listPhoneRows,
  listServerRows,
  RECORD_KINDS,
  type Row,
} from './recordKinds';
import type {SimulatedPhone} from './SimulatedPhone';
import type {Organisation, Simulation} from './Simulation';

const PORTAL_KINDS = ['workOrder', 'object'];

function listSortedIds(records: {id: string}[]): string[] {
  return records.map(record => record.id).sort();
}

function sortRows(rows: Row[]): Row[] {
  return rows.sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** At any time: no other organisation's record, no colleague's track, none deleted on `phone`. */
export async function assertNoForbiddenRecords(
  {records}: Simulation,
  phone: SimulatedPhone,
): Promise<void> {
  const {database, user} = phone.userServices;
  const forbiddenIds = (await listPhoneIds(database)).filter(id => {
    const record = records.get(id);
    return (
      record?.author.orgId !== user.orgId ||
      (record.kind === 'track' && record.author.id !== user.id) ||
      record.deletingPhones.has(phone)
    );
  });

  expect({forbiddenIds}).toEqual({forbiddenIds: []});
}

/** The server has each saved record once, with its author and last edit, and no other record. */
export async function assertServerRecords(
  simulation: Simulation,
  {supervisor}: Organisation,
): Promise<void> {
  for (const kind of KIND_NAMES) {
    const rows = await listServerRows(supervisor, kind);
    const expectedRecords = simulation.listRecords(kind, supervisor.user);

    expect({[kind]: listSortedIds(rows)}).toEqual({
      [kind]: listSortedIds(expectedRecords),
    });

    const alteredRows = rows.filter(row => {
      const record = simulation.records.get(row.id)!;
      return (
        (!PORTAL_KINDS.includes(kind) && row.createdBy !== record.author.id) ||
        (kind === 'track' && row.state !== 'synced') ||
        !record.allowsValue(row[RECORD_KINDS[kind].valueField])
      );
    });

    expect({alteredRows}).toEqual({alteredRows: []});
  }
}

/** The banner shows 0, and no item that it does not count remains either. */
export async function assertEmptyOutbox({
  userServices: {database},
}: SimulatedPhone): Promise<void> {
  expect(await database.query('SELECT * FROM outbox')).toEqual([]);
  expect(await countOutboxRecords(database)).toEqual({
    pendingCount: 0,
    failedCount: 0,
  });
}

/** The phone has exactly the server's version of what its user may see. */
export async function assertConvergence(
  simulation: Simulation,
  {userServices}: SimulatedPhone,
): Promise<void> {
  const {database, user} = userServices;
  const {supervisor} = simulation.getOrganisation(user);
  for (const kind of KIND_NAMES) {
    const {viewerField} = RECORD_KINDS[kind];
    const serverRows = (await listServerRows(supervisor, kind)).filter(
      row => !viewerField || row[viewerField] === user.id,
    );

    expect(sortRows(serverRows)).toMatchObject(
      sortRows(await listPhoneRows(database, kind)),
    );
  }
}

/** A new session removes the files of photos that were never saved. */
export function assertNoOrphanFiles(
  {records}: Simulation,
  {fileSystem, user}: SimulatedPhone,
): void {
  const orphanPaths = PHOTO_VARIANTS.flatMap(variant =>
    fileSystem.listFilePaths(getPhotoDirectory(user.id, variant)),
  ).filter(path => !records.has(parsePhotoId(path)));

  expect({orphanPaths}).toEqual({orphanPaths: []});
}
