import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR_MS } from '#contract';
import { accuracyOf, applyReport, emptyLive } from '../../rules/live.js';
import { acceptReading } from '../../rules/readings.js';
import { currentSensorValue, mergeSensor } from '../../rules/sensor.js';

const SANE = {
  voltageV: 230,
  currentA: 5,
  activePowerW: 1127,
  powerFactor: 0.98,
  frequencyHz: 50,
  energyKWh: 12.5,
};
const accept = (changes, relay = 'on') => acceptReading({ ...SANE, ...changes }, relay, 1);

function accuracyAfter(changesPerReading, relay = 'on') {
  const live = emptyLive();
  for (const changes of changesPerReading) {
    applyReport(live, { reading: { ...SANE, ...changes } }, relay, 1);
  }
  return accuracyOf(live, true);
}

test('what was not measured is null, while 0 W and negative power are values', () => {
  const idle = { voltageV: 0, currentA: 0, activePowerW: 0, powerFactor: 0, frequencyHz: 0 };
  assert.deepEqual(accept(idle, 'off'), {
    at: 1,
    voltageV: null,
    currentA: 0,
    activePowerW: 0,
    powerFactor: null,
    frequencyHz: null,
    energyKWh: 12.5,
  });
  assert.equal(accept({ activePowerW: -600 }).activePowerW, -600);
});

test('a missing power factor is worked out from 0.05 A up, within -1 to 1', () => {
  const factorOf = (activePowerW, currentA) =>
    accept({ powerFactor: null, activePowerW, currentA }).powerFactor;
  assert.equal(factorOf(575, 5), 0.5);
  assert.equal(factorOf(-1200, 5), -1);
  assert.equal(factorOf(11.5, 0.05), 1);
  assert.equal(factorOf(8, 0.04), null);
  assert.equal(factorOf(8, null), null);
});

test('a reading that no cable could give is dropped whole', () => {
  const impossible = [
    { voltageV: 501 },
    { voltageV: -1 },
    { voltageV: 0 },
    { currentA: 101 },
    { activePowerW: -25_001 },
    { powerFactor: 80.5 },
    { frequencyHz: 39.9 },
    { frequencyHz: 70.1 },
  ];
  for (const changes of impossible) assert.equal(accept(changes), null, JSON.stringify(changes));
});

test('whatever numbers arrive, what is kept is finite, possible and in order', () => {
  const number = fc.option(
    fc.oneof(fc.integer({ min: -2, max: 300 }), fc.double({ noNaN: true })),
    {
      freq: 2,
    },
  );
  const sent = fc.record(Object.fromEntries(Object.keys(SANE).map((field) => [field, number])));
  const arrival = fc.tuple(sent, fc.constantFrom('on', 'off', 'unknown'), fc.nat(5));
  fc.assert(
    fc.property(fc.array(arrival), (arrivals) => {
      const live = emptyLive();
      const kept = arrivals
        .map(([reading, relay, at]) => applyReport(live, { reading }, relay, at))
        .filter(Boolean);
      kept.forEach((reading, index) => {
        assert.ok(
          Object.values(reading).every((value) => value === null || Number.isFinite(value)),
        );
        assert.ok(Math.abs(reading.powerFactor) <= 1 && reading.voltageV !== 0);
        assert.ok(index === 0 || reading.at > kept[index - 1].at);
      });
    }),
    { seed: 2, numRuns: 500 },
  );
});

test('accuracy is degraded by two doubtful readings among the last six', () => {
  const [fine, low, dropped, mismatch] = [
    {},
    { voltageV: 80, activePowerW: 392 },
    { voltageV: 4000 },
    { activePowerW: 1300 },
  ];
  assert.equal(accuracyAfter([]), 'unknown');
  assert.equal(accuracyAfter([fine, dropped]), 'good');
  assert.equal(accuracyAfter([low, fine, fine, fine, fine, mismatch]), 'degraded');
  assert.equal(accuracyAfter([low, fine, fine, fine, fine, fine, mismatch]), 'good');
  assert.equal(accuracyAfter([dropped, dropped]), 'degraded');
  assert.equal(accuracyAfter([low, low], 'off'), 'good');
});

test('a small load may be far off in percent, as long as it is within 10 W', () => {
  const small = { currentA: 0.04, powerFactor: 0.5, activePowerW: 14 };
  assert.equal(accuracyAfter([small, small]), 'good');
});

test('a sensor value sent as null is hidden, and one left out stays for an hour', () => {
  const first = mergeSensor(undefined, { temperatureC: 0, humidityPct: 40, co2Ppm: 800 }, 0);
  const sensor = mergeSensor(first, { humidityPct: null, batteryPct: 250 }, 10);
  const shown = (field, now) => currentSensorValue(sensor, field, now)?.value;
  assert.equal(shown('temperatureC', HOUR_MS), 0);
  assert.equal(shown('temperatureC', HOUR_MS + 1), undefined);
  assert.equal(shown('humidityPct', 10), undefined);
  assert.equal(shown('batteryPct', 10), undefined);
});
