import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 20_000;
const POLL_MS = 15;

/** Runs `check` until it stops throwing, and returns what it then returns. */
export async function eventually(check) {
  const giveUpAt = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await pause(POLL_MS);
    }
  }
}
