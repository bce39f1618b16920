export const systemClock = Object.freeze({ now: () => Date.now() });

export const toIso = (ms) => (ms === null || ms === undefined ? null : new Date(ms).toISOString());
