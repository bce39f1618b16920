import { startWorld } from '../../../testing/world.js';
import { EMAIL } from './steps.js';

export const MINUTE_S = 60;
export const DAY_S = 24 * 60 * MINUTE_S;

/** A world with one account, whose clock moves only by jumps, so deadlines hold to the second. */
export async function startStillWorld(t, settings) {
  let now = Date.parse('2026-03-01T10:00:00Z');
  const clock = { now: () => now, jump: (ms) => (now += ms) };
  const world = await startWorld(t, { clock, ...settings });
  return { world, owner: await world.signUp(EMAIL) };
}
