// npm runs this after an install in a clone and before a pack, so both have the web app.
import { ensureInstalled } from './ensureInstalled.js';
import { ensureWebBuild } from './ensureWebBuild.js';
import { runScript } from './steps.js';

await runScript(async (stopping) => {
  if (process.env.SKIP_WEB_BUILD) return;
  // Only a pack can come before any install.
  if (process.env.npm_command === 'pack') await ensureInstalled(stopping);
  await ensureWebBuild(stopping);
});
