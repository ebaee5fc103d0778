import type {Database, SqlStatement} from '../../../device/Database';
import {type Category, DEFAULT_CATEGORIES} from '../../../models/category';
import type {Schemas} from '../../api/types';
import {buildUpsert} from '../sqlBuilders';

type CategoryRow = Omit<Category, 'names' | 'isDeleted'> & {
  names: string;
  isDeleted: number;
};

/** Lists the organisation's categories: the defaults until the first pull. */
export async function listCategories(database: Database): Promise<Category[]> {
  const rows = await database.query<CategoryRow>(
    `SELECT key, type, names, is_deleted AS isDeleted
    FROM categories ORDER BY sort_order, key`,
  );
  if (rows.length === 0) {
    return DEFAULT_CATEGORIES;
  }
  return rows.map(row => ({
    ...row,
    names: JSON.parse(row.names),
    isDeleted: !!row.isDeleted,
  }));
}

export function buildCategoryUpsert(
  category: Schemas['Category'],
): SqlStatement {
  return buildUpsert('categories', {
    id: category.id,
    key: category.key,
    type: category.type,
    names: JSON.stringify({en: category.nameEn, nb: category.nameNb}),
    sort_order: category.sortOrder,
  });
}

export function buildCategoryDelete(id: string): SqlStatement {
  return {
    sql: 'UPDATE categories SET is_deleted = 1 WHERE id = ?',
    params: [id],
  };
}
