import { sql } from 'kysely';
import { METRICS } from '../rules/history.js';
import { TALLY_PARTS } from '../rules/summaries.js';

const PURGE_STEP_ROWS = 500;
const TALLY_COLUMNS = METRICS.flatMap((metric) => TALLY_PARTS.map((part) => `${metric}${part}`));
const NO_TALLY = TALLY_PARTS.map(() => null);

/** Makes the function that stores what `advanceHistory` emitted, as `[{ deviceKey, entry }]`. */
export function createHistoryWriter(store) {
  const insertQuarters = store.rowWriter({
    table: 'quarters',
    columns: ['deviceKey', 'start', 'wh', ...TALLY_COLUMNS],
  });
  const insertBreaks = store.rowWriter({
    table: 'breaks',
    columns: ['deviceKey', 'fromAt', 'toAt', 'wh'],
  });

  return async function writeHistory(trx, entries) {
    const ofKind = (kind) => entries.filter(({ entry }) => entry.kind === kind);
    const quarters = ofKind('quarter').map(({ deviceKey, entry }) => [
      deviceKey,
      entry.start,
      entry.wh,
      ...entry.tallies.flatMap((tally) => tally ?? NO_TALLY),
    ]);
    const breaks = ofKind('break').map(({ deviceKey, entry }) => [
      deviceKey,
      entry.fromAt,
      entry.toAt,
      entry.wh,
    ]);
    if (quarters.length > 0) await insertQuarters(trx, quarters);
    if (breaks.length > 0) await insertBreaks(trx, breaks);

    // Last, because the quarter-hour to amend may be in this same batch.
    for (const { deviceKey, entry } of ofKind('amendment')) {
      await trx
        .updateTable('quarters')
        .set((eb) => ({ wh: eb('wh', '+', entry.wh) }))
        .where('deviceKey', '=', deviceKey)
        .where('start', '=', entry.start)
        .execute();
    }
  };
}

async function purgeOldest(trx, deviceKey, table, time) {
  const oldest = trx
    .selectFrom(table)
    .select(time)
    .where('deviceKey', '=', deviceKey)
    .orderBy(time)
    .limit(PURGE_STEP_ROWS);
  const { numDeletedRows } = await trx
    .deleteFrom(table)
    .where('deviceKey', '=', deviceKey)
    .where(time, 'in', oldest)
    .executeTakeFirst();
  return numDeletedRows < PURGE_STEP_ROWS;
}

/** Deletes a bounded part of a device's history; true once nothing is left. */
export async function purgeHistoryStep(trx, deviceKey) {
  return (
    (await purgeOldest(trx, deviceKey, 'quarters', 'start')) &&
    (await purgeOldest(trx, deviceKey, 'breaks', 'toAt'))
  );
}

/** The device's history as `advanceHistory` last returned it, or null before its first reading. */
export async function findHistory(db, deviceKey) {
  const state = await db
    .selectFrom('deviceStates')
    .select('history')
    .where('deviceKey', '=', deviceKey)
    .executeTakeFirst();
  return JSON.parse(state?.history ?? null);
}

// PostgreSQL adds up bigints as `numeric`, which its driver hands over as text.
const total = (column) => sql`cast(sum(${sql.ref(column)}) as double precision)`;

/** One row or null for each slot, from the quarter-hours before `until` that have `column`. */
async function aggregateSlots(db, { deviceKey, edges, until }, column, aggregates) {
  const bounds = edges.map((edge) => Math.min(edge, until));
  const slots = bounds.slice(1).map((end, slot) => `(${slot}, ${bounds[slot]}, ${end})`);
  const { rows } = await sql`
    with "slots" ("slot", "from", "to") as (values ${sql.raw(slots.join())})
    select "slot", ${aggregates}
    from "slots" cross join "quarters"
    where "deviceKey" = ${deviceKey} and "start" >= "from" and "start" < "to"
      and ${sql.ref(column)} is not null
    group by "slot"`.execute(db);

  const bySlot = slots.map(() => null);
  for (const row of rows) bySlot[row.slot] = row;
  return bySlot;
}

/** For each slot, the summary of one metric over its finished quarter-hours. */
export function summariseSlots(db, range, metric) {
  const [ms, area, min, max] = TALLY_PARTS.map((part) => `${metric}${part}`);
  const aggregates = sql`${total(ms)} as "ms", ${total(area)} as "area",
    min(${sql.ref(min)}) as "min", max(${sql.ref(max)}) as "max",
    ${total(min)} as "minSum", count(*) as "quarters"`;
  return aggregateSlots(db, range, ms, aggregates);
}

/** For each slot, the Wh of its finished quarter-hours. */
export async function sumSlotEnergy(db, range) {
  const rows = await aggregateSlots(db, range, 'wh', sql`${total('wh')} as "wh"`);
  return rows.map((row) => row && row.wh);
}

/** The breaks that ended at `from` or later, and before `until`. */
export function listBreaks(db, { deviceKey, from, until }) {
  return db
    .selectFrom('breaks')
    .select(['fromAt', 'toAt', 'wh'])
    .where('deviceKey', '=', deviceKey)
    .where('toAt', '>=', from)
    .where('toAt', '<', until)
    .execute();
}
