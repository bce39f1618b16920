const ROWS_PER_STEP = 500;

/** Deletes a bounded number of rows whose `expiresAt` has come; true when none are left. */
export async function purgeExpiredStep(db, { table, key, before }) {
  const expired = db.selectFrom(table).select(key).where('expiresAt', '<=', before);
  const { numDeletedRows } = await db
    .deleteFrom(table)
    .where(key, 'in', expired.limit(ROWS_PER_STEP))
    .where('expiresAt', '<=', before)
    .executeTakeFirst();
  return numDeletedRows < ROWS_PER_STEP;
}
