import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { progress, ROOT, runStep } from './steps.js';

const BUILD_SCRIPT = 'scripts/buildWeb.js';
const SOURCES = ['mobile', 'contract', 'package-lock.json', BUILD_SCRIPT];
const NOT_A_SOURCE = /^(\..*|node_modules|test|dist|coverage|android|ios)$/;
const STAMP = join(ROOT, 'web', '.sources');

function filesUnder(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  const names = readdirSync(join(ROOT, path)).filter((name) => !NOT_A_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(`${path}/${name}`));
}

/** By content, since a checkout changes the times of files that it has not changed. */
function fingerprint() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap(filesUnder)) {
    hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
  }
  return hash.digest('hex');
}

export async function ensureWebBuild(stopping) {
  const sources = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;

  progress('Building the web app. This takes about a minute.');
  const options = { stopping, stdout: process.stderr };
  if (!(await runStep(process.execPath, [BUILD_SCRIPT], options))) {
    throw new Error('The web app could not be built, as it says above.');
  }
  writeFileSync(STAMP, sources);
}
