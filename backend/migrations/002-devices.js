const required = (column) => column.notNull();
const unique = (column) => column.notNull().unique();

export async function up(db, engine) {
  await db.schema
    .createTable('secrets')
    .addColumn('name', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', required)
    .execute();

  // A cable is the hardware, and outlives its owners.
  await db.schema
    .createTable('cables')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('kind', 'text', required)
    .addColumn('pairingCode', 'text', unique)
    .addColumn('secretHash', 'text', required)
    .addColumn('secretReplacedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('cablesBySecretAge')
    .on('cables')
    .column('secretReplacedAt')
    .execute();

  // A device is one pairing of a cable. Its short key is never reused, so history cannot be inherited.
  await db.schema
    .createTable('devices')
    .addColumn('key', ...engine.serialKey)
    .addColumn('id', 'text', unique)
    .addColumn('cableId', 'text', (column) => unique(column).references('cables.id'))
    .addColumn('ownerId', 'text', (column) => required(column).references('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('description', 'text')
    .addColumn('addedAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('devicesByOwner').on('devices').columns(['ownerId', 'key']).execute();

  await db.schema
    .createTable('deviceStates')
    .addColumn('deviceKey', 'integer', (column) =>
      column.primaryKey().references('devices.key').onDelete('cascade'),
    )
    .addColumn('version', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('live', 'text')
    .addColumn('history', 'text')
    .execute();

  // Keyed by time first, so that every commit appends to the same few pages.
  await engine
    .clustered(
      db.schema
        .createTable('readings')
        .addColumn('at', 'bigint', required)
        .addColumn('deviceKey', 'integer', required)
        .addColumn('activePowerW', 'double precision')
        .addColumn('voltageV', 'double precision')
        .addColumn('currentA', 'double precision')
        .addColumn('powerFactor', 'double precision')
        .addColumn('frequencyHz', 'double precision')
        .addColumn('energyKWh', 'double precision')
        .addPrimaryKeyConstraint('readingsKey', ['at', 'deviceKey']),
    )
    .execute();

  // The stretch of time in which a removed device may still have raw readings.
  await db.schema
    .createTable('removedDevices')
    .addColumn('deviceKey', 'integer', (column) => column.primaryKey())
    .addColumn('purgeFrom', 'bigint', required)
    .addColumn('purgeTo', 'bigint', required)
    .execute();
}
