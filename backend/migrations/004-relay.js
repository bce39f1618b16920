import { sql } from 'kysely';

const required = (column) => column.notNull();

export async function up(db) {
  // Keyed by cable, so that a restore stays owed when the device or its account is gone.
  await db.schema
    .createTable('relays')
    .addColumn('cableId', 'text', (column) =>
      column.primaryKey().references('cables.id').onDelete('cascade'),
    )
    .addColumn('state', 'text', required)
    .addColumn('dueAt', 'bigint')
    .execute();
  await db.schema
    .createIndex('relaysDue')
    .on('relays')
    .column('dueAt')
    .where('dueAt', 'is not', null)
    .execute();

  await db.schema
    .createTable('commands')
    .addColumn('deviceKey', 'integer', (column) =>
      column.notNull().references('devices.key').onDelete('cascade'),
    )
    .addColumn('number', 'integer', required)
    .addColumn('id', 'text', (column) => column.notNull().unique())
    .addColumn('idempotencyKey', 'text')
    .addColumn('type', 'text', required)
    .addColumn('durationMin', 'integer')
    .addColumn('restoreAt', 'bigint')
    .addColumn('origin', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('errorCode', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('sentAt', 'bigint')
    .addColumn('updatedAt', 'bigint', required)
    .addPrimaryKeyConstraint('commandsPk', ['deviceKey', 'number'])
    .addUniqueConstraint('commandsIdempotent', ['deviceKey', 'idempotencyKey'])
    .execute();
  await db.schema
    .createIndex('commandsOneUnfinished')
    .on('commands')
    .column('deviceKey')
    .unique()
    .where(sql`status in ('pending', 'sent')`)
    .execute();
}
