import { METRICS } from './history.js';
import { slotIndex } from './slots.js';
import { mergeSummaries, spreadOf, summaryOfTally } from './summaries.js';

/**
 * A line graph from the summaries of finished quarter-hours, one or null for each slot, and the
 * open quarter-hour. `spreads` has one entry for each slot, null for a gap.
 */
export function lineGraph({ edges, metric, finished, open }) {
  const summaries = [...finished];
  const openSlot = slotIndex(edges, open.start);
  const tally = open.tallies[METRICS.indexOf(metric)];
  if (openSlot >= 0 && tally) {
    const parts = [summaries[openSlot], summaryOfTally(tally)];
    summaries[openSlot] = parts.filter(Boolean).reduce(mergeSummaries);
  }

  const recorded = summaries.filter(Boolean);
  return {
    spreads: summaries.map((summary) => summary && spreadOf(summary)),
    overall: recorded.length > 0 ? spreadOf(recorded.reduce(mergeSummaries)) : null,
  };
}

/**
 * A bar graph in whole Wh, null for a gap. `breaks` are those that ended in the period: whether one
 * lies inside a bar depends on the period and the zone, so it is decided here, not when recording.
 */
export function barGraph({ edges, finished, open, breaks }) {
  const barsWh = [...finished];
  const addToBar = (slot, wh) => (barsWh[slot] = (barsWh[slot] ?? 0) + wh);

  const openSlot = slotIndex(edges, open.start);
  if (openSlot >= 0 && open.wh !== null) addToBar(openSlot, open.wh);

  let unplacedWh = 0;
  for (const { fromAt, toAt, wh } of breaks) {
    const slot = slotIndex(edges, toAt);
    if (fromAt >= edges[slot]) addToBar(slot, wh);
    else unplacedWh += wh;
  }
  return { barsWh, totalWh: barsWh.reduce((sum, wh) => sum + (wh ?? 0), 0), unplacedWh };
}
