import { existsSync, realpathSync, statSync } from 'node:fs';
import { basename, dirname, resolve } from 'node:path';
import { databaseFile } from '../../backend/store/sqlite.js';
import { copyStore, requireSqlite } from '../copyStore.js';
import { requireStore } from '../storage.js';

const LIVE_FILE = /^(smart-cable\.db(-wal|-shm|-journal)?|serve\.lock|token-secret)$/i;

const isSameFile = (one, other) =>
  existsSync(one) && realpathSync.native(one) === realpathSync.native(other);

const isLive = (target, dataDir) =>
  isSameFile(target, databaseFile(dataDir)) ||
  (isSameFile(dirname(target), dataDir) && LIVE_FILE.test(basename(target)));

export async function run(settings, { argument }) {
  requireSqlite(settings);
  requireStore(settings);
  const target = resolve(argument);
  if (isLive(target, settings.dataDir)) {
    throw new Error(`${target} is part of the live store. Choose another file.`);
  }
  const existing = statSync(target, { throwIfNoEntry: false });
  if (existing && !existing.isFile()) throw new Error(`${target} is not a file. Name one.`);
  if (existing?.size > 0 && !settings.overwrite) {
    throw new Error(`${target} exists. Choose another name, or give --overwrite.`);
  }
  await copyStore(resolve(databaseFile(settings.dataDir)), target);
  console.log(`The backup is in ${target}.`);
}
