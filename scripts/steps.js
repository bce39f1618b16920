// These scripts run on a fresh clone, so they import nothing but Node until the install is done.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { listenForStop } from '../cli/stopping.js';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
const IS_WINDOWS = process.platform === 'win32';

export const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8'));

/** Standard output is left to test reports, `npm pack` and `--json`. */
export const progress = (text) => console.error(`\n== ${text}`);

/** Runs `program` in the project's root, and resolves to whether it succeeded. */
export async function runStep(program, args, { stopping, env, stdout = 'inherit' }) {
  stopping.throwIfAborted();
  const child = spawn(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: ['ignore', stdout, 'inherit'],
    // On Windows npm is a batch file.
    shell: IS_WINDOWS && program === 'npm',
    // A group of its own, so that a stop also reaches the compiler or bundler that it started.
    detached: !IS_WINDOWS,
  });
  const stop = () => (IS_WINDOWS ? child.kill() : process.kill(-child.pid, 'SIGTERM'));
  stopping.addEventListener('abort', stop);
  const [code] = await once(child, 'exit');
  stopping.removeEventListener('abort', stop);
  stopping.throwIfAborted();
  return code === 0;
}

function requireRecentNode() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) >= 0) return;
  throw new Error(`This needs Node ${oldest} or later, and this is Node ${process.versions.node}.`);
}

/** Runs a script's `work(stopping)`, and turns a failure into one line and a non-zero exit. */
export async function runScript(work) {
  const stopping = listenForStop();
  // Steps are in groups of their own, so a terminal that closes would not end them.
  process.on('SIGHUP', () => process.emit('SIGTERM'));
  try {
    requireRecentNode();
    await work(stopping);
  } catch (error) {
    console.error(stopping.aborted ? 'Stopped.' : `error: ${error.message}`);
    process.exitCode = 1;
  }
}
