export const createRemovalWriter = (store) =>
  store.rowWriter({ table: 'removedDevices', columns: ['deviceKey', 'purgeFrom', 'purgeTo'] });

export const earliestRemoval = (db) =>
  db.selectFrom('removedDevices').selectAll().orderBy('purgeFrom').limit(1);

/** One pass over a stretch of raw readings serves every removed device that is waiting. */
export async function purgeRemovedReadings(trx, fromMs, toMs) {
  await trx
    .deleteFrom('readings')
    .where('at', '>=', fromMs)
    .where('at', '<=', toMs)
    .where('deviceKey', 'in', trx.selectFrom('removedDevices').select('deviceKey'))
    .execute();
}

export const listRemovalsUpTo = (db, toMs) =>
  db.selectFrom('removedDevices').select('deviceKey').where('purgeFrom', '<=', toMs);

export const advanceRemovals = (store, trx, keys, purgeFrom) =>
  trx
    .updateTable('removedDevices')
    .set({ purgeFrom })
    .where(store.among('deviceKey', keys))
    .execute();

export const finishRemoval = (trx, deviceKey) =>
  trx.deleteFrom('removedDevices').where('deviceKey', '=', deviceKey).execute();
