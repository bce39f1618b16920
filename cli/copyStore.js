import { once } from 'node:events';
import { open, rename, rm } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { reasonOf } from './text.js';

const FLUSH_EVERY_MS = 20;

export function requireSqlite({ databaseUrl }) {
  if (databaseUrl) throw new Error('This store is PostgreSQL: use pg_dump and pg_restore for it.');
}

/** Flushes as it goes: one large flush at the end would hold up the running backend's commits. */
async function writeSnapshot(source, target, file) {
  const workerData = { source, target };
  const worker = new Worker(new URL('snapshotWorker.js', import.meta.url), { workerData });
  const finished = once(worker, 'exit');
  const stillWriting = () =>
    Promise.race([finished.then(() => false), pause(FLUSH_EVERY_MS, true)]);
  while (await stillWriting()) await file.datasync();
}

/** `target` appears whole, on disk and owner-only, or not at all. */
export async function copyStore(source, target) {
  const partial = `${target}.${process.pid}.partial`;
  let file;
  try {
    file = await open(partial, 'wx', 0o600);
    await writeSnapshot(source, partial, file);
    await file.sync();
    await file.close();
    await rename(partial, target);
  } catch (error) {
    await file?.close();
    if (file) await rm(partial);
    throw new Error(`Cannot copy ${source} to ${target}: ${reasonOf(error)}.`);
  }
}
