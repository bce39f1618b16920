import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createFolder() {
  const dataDir = await mkdtemp(join(tmpdir(), 'smart-cable-'));
  return { settings: { dataDir }, remove: () => rm(dataDir, { recursive: true, force: true }) };
}

async function createDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(POSTGRES_URL), { pathname: name });
  return {
    settings: { databaseUrl: url.href },
    remove: () => administer(`drop database ${name} with (force)`),
  };
}

/** An empty store that outlives a restart: PostgreSQL where one is given, else a SQLite folder. */
export const createStorage = () => (POSTGRES_URL ? createDatabase() : createFolder());
