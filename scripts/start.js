// `npm start`: installs and builds what is missing, then runs the demo with the arguments given.
import { ensureInstalled } from './ensureInstalled.js';
import { ensureWebBuild } from './ensureWebBuild.js';
import { progress, runScript } from './steps.js';

await runScript(async (stopping) => {
  await ensureInstalled(stopping);
  await ensureWebBuild(stopping);
  progress('Starting the demo.');
  const { runProgram } = await import('../cli/program.js');
  await runProgram(['demo', ...process.argv.slice(2)], stopping);
});
