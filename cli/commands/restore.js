import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { databaseFile } from '../../backend/store/sqlite.js';
import { copyStore, requireSqlite } from '../copyStore.js';
import { namingStore } from '../storage.js';

export async function run(settings, { argument }) {
  requireSqlite(settings);
  const [source, folder] = [resolve(argument), resolve(settings.dataDir)];
  const target = databaseFile(folder);
  if (!existsSync(source)) throw new Error(`There is no backup at ${source}.`);
  // SQLite would play a log that was left behind into the restored file.
  if ([target, `${target}-wal`].some(existsSync)) {
    throw new Error(`${folder} holds a store. Stop serve and move that folder aside first.`);
  }
  await namingStore(settings, () => mkdir(folder, { recursive: true, mode: 0o700 }));
  await copyStore(source, target);
  console.log(`Restored into ${folder}.`);
}
