import type {Database, SqlStatement} from '../../../device/Database';
import type {StoredDraft} from '../../../models/registrationDraft';
import {buildUpsert} from '../sqlBuilders';

/** Newest first. */
export async function listDrafts(database: Database): Promise<StoredDraft[]> {
  const rows = await database.query<{content: string; savedAt: number}>(
    `SELECT content, saved_at AS savedAt FROM registration_drafts
    ORDER BY saved_at DESC`,
  );
  return rows.map(({content, savedAt}) => ({
    draft: JSON.parse(content),
    savedAt,
  }));
}

export function buildDraftUpsert({draft, savedAt}: StoredDraft): SqlStatement {
  return buildUpsert('registration_drafts', {
    id: draft.id,
    content: JSON.stringify(draft),
    saved_at: savedAt,
  });
}

export function buildDraftDelete(id: string): SqlStatement {
  return {sql: 'DELETE FROM registration_drafts WHERE id = ?', params: [id]};
}
