import { MINUTE_MS } from '#contract';

/** How far apart the clocks of processes that share a store may be. */
export const CLOCK_SLACK_MS = MINUTE_MS;

export const systemClock = Object.freeze({ now: () => Date.now() });

export const toIso = (ms) => (ms === null || ms === undefined ? null : new Date(ms).toISOString());
