import { CompiledQuery } from 'kysely';

// Few statement sizes, so that each is compiled and prepared once.
const CHUNK_SIZES = [256, 64, 16, 4, 1];

/**
 * Makes a function that inserts many rows, each an array in the order of `columns`.
 * `onConflict` is the callback that Kysely's method of that name takes, and may bind no values.
 */
export function createRowWriter(db, { table, columns, onConflict }) {
  const blankRow = Object.fromEntries(columns.map((column) => [column, 0]));
  const statements = CHUNK_SIZES.map((size) => {
    const insert = db.insertInto(table).values(Array(size).fill(blankRow));
    return { size, text: (onConflict ? insert.onConflict(onConflict) : insert).compile().sql };
  });

  return async function writeRows(trx, rows) {
    let next = 0;
    for (const { size, text } of statements) {
      while (rows.length - next >= size) {
        const values = [];
        for (const end = next + size; next < end; next += 1) values.push(...rows[next]);
        await trx.executeQuery(CompiledQuery.raw(text, values));
      }
    }
  };
}
