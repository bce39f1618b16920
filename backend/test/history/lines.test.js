import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byHour, on5January, startMeter } from './meter.js';

const EVENING = on5January('20:30');

const watts = (byTime) =>
  Object.entries(byTime).map(([time, activePowerW]) => ({ at: on5January(time), activePowerW }));

const hourlySpreads = ({ points }) => byHour(points, ({ min, value, max }) => [min, value, max]);

test('a reading is not stretched over an outage', async (t) => {
  const meter = await startMeter(t, EVENING);
  await meter.record([
    { at: on5January('10:00'), activePowerW: 80, energyKWh: 3 },
    { at: on5January('10:50'), activePowerW: 2400, energyKWh: 3 },
    { at: on5January('10:51'), activePowerW: 2400, energyKWh: 3.04 },
  ]);
  assert.deepEqual(hourlySpreads(await meter.line('power', '24h')), { '10:00': [80, 2400, 2400] });
  assert.equal((await meter.energy('24h')).totalKWh, 0.04);
});

test('a mean is weighted by time, not by how often the cable reports', async (t) => {
  const meter = await startMeter(t, EVENING);
  await meter.record(
    watts({ '10:00': 100, '10:09': 1100, '10:09:20': 1100, '10:09:40': 1100, '10:10': -50 }),
  );
  assert.deepEqual(hourlySpreads(await meter.line('power', '24h')), { '10:00': [-50, 200, 1100] });
});

test('a reading before an edge stands in the next slot until the next reading', async (t) => {
  const meter = await startMeter(t, EVENING);
  await meter.record(watts({ '10:58': 100, '11:02': 400, '11:06': 400 }));
  const day = await meter.line('power', '24h');
  assert.deepEqual(hourlySpreads(day), { '10:00': [100, 100, 100], '11:00': [100, 300, 400] });
  assert.deepEqual(day.overall, { value: 250, min: 100, max: 400 });
});

test('a slot with only lone readings has their plain mean', async (t) => {
  const meter = await startMeter(t, EVENING);
  await meter.record(watts({ '10:00': 100, '10:20': 200, '10:59': 600 }));
  assert.deepEqual(hourlySpreads(await meter.line('power', '24h')), { '10:00': [100, 300, 600] });
});

test('no reading is a gap, and 0 W is a point', async (t) => {
  const meter = await startMeter(t, EVENING);
  await meter.record(watts({ '11:30': 100, '14:30': 400, '15:30': 0 }));
  const { points, slots } = await meter.line('power', '24h');
  assert.equal(slots.length, 24);
  assert.deepEqual(
    byHour(points, ({ value }) => value),
    { '11:00': 100, '14:00': 400, '15:00': 0 },
  );
});

test('each metric has its own gaps, and 0 V stays out of the graph', async (t) => {
  const meter = await startMeter(t, EVENING);
  const on = { voltageV: 230.4, currentA: 5.123, activePowerW: 1145.2, powerFactor: 0.97 };
  const off = { voltageV: 0, currentA: 0, activePowerW: 0, powerFactor: 0 };
  await meter.record([
    { at: on5January('10:50'), ...on },
    { at: on5January('10:55'), ...off },
    { at: on5January('11:00'), ...off },
  ]);
  const means = async (metric) =>
    byHour((await meter.line(metric, '24h')).points, ({ value }) => value);

  assert.deepEqual(await means('power'), { '10:00': 572.6, '11:00': 0 });
  assert.deepEqual(await means('current'), { '10:00': 2.5615, '11:00': 0 });
  assert.deepEqual(await means('voltage'), { '10:00': 230.4 });
  assert.deepEqual(await means('powerFactor'), { '10:00': 0.97 });
  assert.deepEqual(await means('frequency'), {});
});
