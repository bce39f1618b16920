const ROWS_PER_STEP = 4000;

export const readingRow = (deviceKey, reading) => [
  reading.at,
  deviceKey,
  reading.activePowerW,
  reading.voltageV,
  reading.currentA,
  reading.powerFactor,
  reading.frequencyHz,
  reading.energyKWh,
];

export const createReadingWriter = (store) =>
  store.rowWriter({
    table: 'readings',
    columns: [
      'at',
      'deviceKey',
      'activePowerW',
      'voltageV',
      'currentA',
      'powerFactor',
      'frequencyHz',
      'energyKWh',
    ],
    // A commit whose answer was lost is written again.
    onConflict: (conflict) => conflict.doNothing(),
  });

export async function oldestReadingAt(db) {
  const oldest = db.selectFrom('readings').select('at').orderBy('at').limit(1);
  return (await oldest.executeTakeFirst())?.at ?? null;
}

/** The last millisecond that one small step from `fromMs` covers, `toMs` at the latest. */
export async function stepEnd(db, fromMs, toMs) {
  const edge = await db
    .selectFrom('readings')
    .select('at')
    .where('at', '>=', fromMs)
    .orderBy('at')
    .limit(1)
    .offset(ROWS_PER_STEP)
    .executeTakeFirst();
  return Math.min(edge?.at ?? toMs, toMs);
}

export const deleteReadingsUpTo = (db, toMs) =>
  db.deleteFrom('readings').where('at', '<=', toMs).execute();
