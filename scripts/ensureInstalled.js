import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { progress, readJson, ROOT, runStep } from './steps.js';

// npm writes this last, so an install that was cut short has none.
const INSTALL_RECORD = 'node_modules/.package-lock.json';
const OPEN_SQLITE = "new (require('better-sqlite3'))(':memory:')";

function matchesLockFile() {
  if (!existsSync(join(ROOT, INSTALL_RECORD))) return false;
  const installed = readJson(INSTALL_RECORD).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional, devOptional }]) =>
      !path.includes('node_modules/') ||
      (installed[path] ? installed[path].version === version : optional || devOptional),
  );
}

// It is missing after --ignore-scripts, and does not load after a change of Node.
const sqliteLoads = () =>
  spawnSync(process.execPath, ['--eval', OPEN_SQLITE], { cwd: ROOT }).status === 0;

async function npm(args, stopping) {
  const options = { stopping, stdout: process.stderr, env: { SKIP_WEB_BUILD: '1' } };
  if (await runStep('npm', args, options)) return;
  throw new Error(
    `npm ${args[0]} failed, as it says above. Where SQLite's prebuilt binary cannot be ` +
      'downloaded, it needs Python and a C++ compiler.',
  );
}

export async function ensureInstalled(stopping) {
  if (!matchesLockFile()) {
    progress('Installing packages. The first time takes a few minutes.');
    await npm(['install', '--no-save', '--include=dev', '--no-audit', '--no-fund'], stopping);
  }
  if (!sqliteLoads()) {
    progress('Building SQLite for this Node.');
    await npm(['rebuild', 'better-sqlite3', '--ignore-scripts=false'], stopping);
  }
}
