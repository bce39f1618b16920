const METRICS = ['power', 'voltage', 'current', 'powerFactor', 'frequency'];
const PARTS = { Ms: 'integer', Area: 'bigint', Min: 'integer', Max: 'integer' };

const required = (column) => column.notNull();

// Neither table refers to `devices`: a removed device's rows are purged in the background.
export async function up(db, engine) {
  const byDeviceAndTime = (name, time) =>
    engine.clustered(
      db.schema
        .createTable(name)
        .addColumn('deviceKey', 'integer', required)
        .addColumn(time, 'bigint', required)
        .addPrimaryKeyConstraint(`${name}Key`, ['deviceKey', time]),
    );

  let quarters = byDeviceAndTime('quarters', 'start').addColumn('wh', 'integer');
  for (const metric of METRICS) {
    for (const [part, type] of Object.entries(PARTS)) {
      quarters = quarters.addColumn(`${metric}${part}`, type);
    }
  }
  await quarters.execute();

  await byDeviceAndTime('breaks', 'toAt')
    .addColumn('fromAt', 'bigint', required)
    .addColumn('wh', 'bigint', required)
    .execute();
}
