import { once } from 'node:events';

const PATIENCE_MS = 30_000;

function giveUp() {
  console.error('error: The work under way did not finish in time, and was left.');
  process.exit(1);
}

/** Aborts at SIGINT or SIGTERM. Repeats are ignored, because npm doubles every Ctrl-C. */
export function listenForStop() {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => controller.abort());
  controller.signal.addEventListener('abort', () => setTimeout(giveUp, PATIENCE_MS).unref());
  return controller.signal;
}

/** Keeps `running` up until `stopping` aborts. `whenUp` may do further start-up work. */
export async function runUntilStopped(running, stopping, whenUp) {
  try {
    if (!stopping.aborted) await whenUp();
    if (!stopping.aborted) await once(stopping, 'abort');
  } finally {
    await running.stop();
  }
}
