/** Measurements are summed as whole thousandths: exact to add up, and short to store. */
const SCALE = 1000;

// A tally is one metric in one quarter-hour. It is an array, because it is stored with every batch
// of readings: the milliseconds covered, value × milliseconds, the lowest and the highest.
export const TALLY_PARTS = ['Ms', 'Area', 'Min', 'Max'];
const MS = 0;
const AREA = 1;
const MIN = 2;
const MAX = 3;

export const toThousandths = (value) => Math.round(value * SCALE) || 0;

/** Adds a value that stood for `durationMs`, which is 0 for a reading that has only just come. */
export function addToTally(tally, value, durationMs) {
  if (tally === null) return [durationMs, value * durationMs, value, value];
  tally[MS] += durationMs;
  tally[AREA] += value * durationMs;
  if (value < tally[MIN]) tally[MIN] = value;
  if (value > tally[MAX]) tally[MAX] = value;
  return tally;
}

/**
 * A summary is any number of tallies added up. A tally that covers no time holds exactly one
 * reading, so `minSum / quarters` is the plain mean of a slot that has only lone readings.
 */
export function summaryOfTally([ms, area, min, max]) {
  return { ms, area, min, max, minSum: min, quarters: 1 };
}

export const mergeSummaries = (one, other) => ({
  ms: one.ms + other.ms,
  area: one.area + other.area,
  min: Math.min(one.min, other.min),
  max: Math.max(one.max, other.max),
  minSum: one.minSum + other.minSum,
  quarters: one.quarters + other.quarters,
});

/** The mean, lowest and highest of a summary, in the metric's own unit. */
export function spreadOf({ ms, area, min, max, minSum, quarters }) {
  const mean = ms > 0 ? area / ms : minSum / quarters;
  return { value: mean / SCALE, min: min / SCALE, max: max / SCALE };
}
