/** An expression for the number of done objects in the order `idColumn`. */
export function buildDoneCountSql(idColumn: string): string {
  return `(SELECT COUNT(DISTINCT object_id)
    FROM done_entries CROSS JOIN work_order_items USING (work_order_id, object_id)
    WHERE work_order_id = ${idColumn})`;
}

/**
 * An expression for when the finding in `table` was resolved. For an order on
 * this phone it replaces the server's value, so that it follows offline work.
 */
export function buildResolvedAtSql(table: string): string {
  const orderId = `${table}.follow_up_order_id`;
  const isSameItem = `work_order_id = ${orderId} AND object_id = ${table}.object_id`;
  return `CASE
    WHEN NOT EXISTS (SELECT 1 FROM work_orders WHERE id = ${orderId})
      THEN ${table}.follow_up_resolved_at
    WHEN EXISTS (SELECT 1 FROM work_order_items WHERE ${isSameItem})
      THEN (SELECT MAX(created_at) FROM done_entries WHERE ${isSameItem})
    ELSE (SELECT completed_at FROM work_orders JOIN work_order_states USING (id)
      WHERE id = ${orderId} AND object_count = ${buildDoneCountSql(orderId)})
  END`;
}
