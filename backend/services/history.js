import { findHistory, listBreaks, sumSlotEnergy, summariseSlots } from '../models/history.js';
import { Refusal } from '../refusal.js';
import { barGraph, lineGraph } from '../rules/graphs.js';
import { openQuarter } from '../rules/history.js';
import { canonicalZone, slotsOf } from '../rules/slots.js';
import { toIso } from '../time.js';

const toKWh = (wh) => wh / 1000;

/** `describe(entry, start)` for each slot that has data. */
const withoutGaps = (entries, starts, describe) =>
  entries.flatMap((entry, slot) => (entry === null ? [] : [describe(entry, starts[slot])]));

export function createHistoryService({ store, clock, devices }) {
  // Bounded: only zones that exist get in, and each in one spelling of each of its names.
  const slotCache = new Map();

  function currentSlots({ period, tz }) {
    const now = clock.now();
    const key = `${period} ${tz.toLowerCase()}`;
    const known = slotCache.get(key);
    if (known && known.edges.at(-2) <= now && now < known.edges.at(-1)) return known;

    const zone = canonicalZone(tz);
    if (zone === null) {
      const message = `tz: "${tz}" is not an IANA time zone such as Europe/Berlin`;
      throw new Refusal('invalid_input', { field: 'tz', message });
    }
    const { unit, edges } = slotsOf(period, zone, now);
    const slots = { unit, edges, starts: edges.slice(0, -1).map(toIso), end: toIso(edges.at(-1)) };
    slotCache.set(key, slots);
    return slots;
  }

  // The open quarter-hour is read first and bounds the reads after it. Should the recorder finish
  // it meanwhile, its new row lies beyond `until`, so nothing is counted twice or left out.
  async function beginRead(userId, deviceId, query) {
    const slots = currentSlots(query);
    const { key: deviceKey } = await devices.requireOwned(userId, deviceId);
    const history = await findHistory(store.db, deviceKey);
    const open = history && openQuarter(history);
    return {
      ...slots,
      history,
      open,
      range: { deviceKey, edges: slots.edges, until: open?.start },
    };
  }

  async function line(userId, deviceId, query) {
    const { edges, starts, end, open, range } = await beginRead(userId, deviceId, query);
    if (!open) return { slots: starts, end, points: [], overall: null };

    const finished = await summariseSlots(store.db, range, query.metric);
    const { spreads, overall } = lineGraph({ edges, metric: query.metric, finished, open });
    const points = withoutGaps(spreads, starts, (spread, start) => ({ start, ...spread }));
    return { slots: starts, end, points, overall };
  }

  async function consumption(userId, deviceId, query) {
    const read = await beginRead(userId, deviceId, query);
    const { unit, edges, starts, end, history, open, range } = read;
    if (!open) return { slots: starts, end, buckets: [], totalKWh: 0, unplacedKWh: 0 };

    const finished = await sumSlotEnergy(store.db, range);
    const breaks = await listBreaks(store.db, {
      deviceKey: range.deviceKey,
      fromAt: edges[0],
      throughAt: Math.min(history.at, edges.at(-1) - 1),
    });
    const { barsWh, totalWh, unplacedWh } = barGraph({ edges, finished, open, breaks });
    return {
      slots: starts,
      end,
      buckets: withoutGaps(barsWh, starts, (wh, start) => ({
        deviceId,
        start,
        period: unit,
        energyKWh: toKWh(wh),
      })),
      totalKWh: toKWh(totalWh),
      unplacedKWh: toKWh(unplacedWh),
    };
  }

  return { line, consumption };
}
