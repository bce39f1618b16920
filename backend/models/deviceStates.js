const statesOf = (store, trx, keys) =>
  trx.selectFrom('deviceStates').where(store.among('deviceKey', keys));

/** Locks in key order, so that two processes cannot deadlock. A removed device has no row. */
export const lockStateVersions = (store, trx, keys) =>
  store
    .lock(statesOf(store, trx, keys).select(['deviceKey', 'version']).orderBy('deviceKey'))
    .execute();

export const loadStates = (store, trx, keys) => statesOf(store, trx, keys).selectAll().execute();

const CHANGING = ['version', 'lastSeenAt', 'live', 'history'];

export const createStateWriter = (store) =>
  store.rowWriter({
    table: 'deviceStates',
    columns: ['deviceKey', ...CHANGING],
    onConflict: (conflict) =>
      conflict
        .column('deviceKey')
        .doUpdateSet((row) =>
          Object.fromEntries(CHANGING.map((column) => [column, row.ref(`excluded.${column}`)])),
        ),
  });
