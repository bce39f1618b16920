import { sql } from 'kysely';

const ROWS_PER_STEP = 500;

/**
 * Deletes a bounded number of rows whose `expiresAt` has come; true when none are left.
 * Rows that a request holds are passed over, so the two never wait for each other.
 */
export async function purgeExpiredStep(store, { table, key, before }) {
  const expired = store.db.selectFrom(table).select(key).where('expiresAt', '<=', before);
  const { numDeletedRows } = await store.db
    .deleteFrom(table)
    .where(sql`(${sql.join(key.map(sql.ref))})`, 'in', store.claim(expired.limit(ROWS_PER_STEP)))
    .executeTakeFirst();
  return numDeletedRows < ROWS_PER_STEP;
}
