// Usage: node scripts/test.js SUITE…
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ensureInstalled } from './ensureInstalled.js';
import { ensureWebBuild } from './ensureWebBuild.js';
import { progress, ROOT, runScript, runStep } from './steps.js';

// For a whole file, of which the slowest compiles SQLite several times.
const HUNG_AFTER_MS = 40 * 60 * 1000;

const isPackaging = (file) => /packaging[^/\\]*$/.test(file);

// Node 20 takes no patterns after --test, and given a folder it would also run the helpers in it.
const testsIn = (folder, options) =>
  readdirSync(join(ROOT, folder), options)
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join(folder, name));

const nodeTests = (files, atOnce = 1) => [
  process.execPath,
  [
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${atOnce}`,
    `--test-timeout=${HUNG_AFTER_MS}`,
    ...files,
  ],
];

/** Each suite is the program that runs it, with its arguments. */
const SUITES = {
  backend: () =>
    nodeTests(
      ['backend', 'simulator', 'contract', 'cli'].flatMap((part) =>
        testsIn(join(part, 'test'), { recursive: true }),
      ),
      availableParallelism(),
    ),
  app: () => ['npm', ['test', '--workspace', 'mobile']],
  // A browser and its backend keep two cores busy.
  browser: () =>
    nodeTests(
      testsIn('e2e').filter((file) => !isPackaging(file)),
      Math.ceil(availableParallelism() / 2),
    ),
  system: () => nodeTests(testsIn('e2e/system')),
  package: () => nodeTests(testsIn('e2e').filter(isPackaging)),
};

await runScript(async (stopping) => {
  const names = process.argv.slice(2);
  if (names.length === 0 || !names.every((name) => Object.hasOwn(SUITES, name))) {
    throw new Error(`Name suites from: ${Object.keys(SUITES).join(', ')}.`);
  }
  await ensureInstalled(stopping);
  if (names.includes('browser') && !process.env.WEB_DIR) await ensureWebBuild(stopping);

  const failed = [];
  for (const name of names) {
    progress(`Running the ${name} tests.`);
    if (!(await runStep(...SUITES[name](), { stopping }))) failed.push(name);
  }
  if (failed.length > 0) throw new Error(`Some ${failed.join(' and ')} tests failed.`);
});
