export async function up(db) {
  const required = (column) => column.notNull();
  const indexOn = (table, column) =>
    db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('userId', 'text', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('previousTokenHash', 'text', (column) => column.unique())
    .addColumn('rotatedAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await indexOn('sessions', 'userId');
  await indexOn('sessions', 'expiresAt');

  // Keyed by a digest of the e-mail address, not by user: unknown addresses get rows too.
  await db.schema
    .createTable('resetCodes')
    .addColumn('subject', 'text', (column) => column.primaryKey())
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await indexOn('resetCodes', 'expiresAt');

  await db.schema
    .createTable('tallies')
    .addColumn('subject', 'text', required)
    .addColumn('rule', 'text', required)
    .addColumn('times', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('tallies_key', ['subject', 'rule'])
    .execute();
  await indexOn('tallies', 'expiresAt');
}
