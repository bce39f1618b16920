import { open, rename, rm } from 'node:fs/promises';
import Database from 'better-sqlite3';
import { reasonOf } from './text.js';

export function requireSqlite({ databaseUrl }) {
  if (databaseUrl) throw new Error('This store is PostgreSQL: use pg_dump and pg_restore for it.');
}

function writeSnapshot(source, target) {
  const database = new Database(source, { readonly: true, fileMustExist: true });
  try {
    const isOurs = database.pragma('table_info(cables)').length > 0;
    if (!isOurs) throw new Error('it is not a Smart Cable store');
    // One read transaction, so writers go on; and deleted rows are left behind.
    database.prepare('vacuum into ?').run(target);
  } finally {
    database.close();
  }
}

/** `target` appears whole, on disk and owner-only, or not at all. */
export async function copyStore(source, target) {
  const partial = `${target}.${process.pid}.partial`;
  let file;
  try {
    file = await open(partial, 'wx', 0o600);
    writeSnapshot(source, partial);
    await file.sync();
    await file.close();
    await rename(partial, target);
  } catch (error) {
    await file?.close();
    if (file) await rm(partial);
    throw new Error(`Cannot copy ${source} to ${target}: ${reasonOf(error)}.`);
  }
}
