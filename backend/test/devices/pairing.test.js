import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf } from '../../../testing/api.js';
import { HEATER, startWithPlug, storedReadings } from '../../../testing/handPlayed.js';
import { startWorld } from '../../../testing/world.js';

const claim = (owner, pairingCode) => owner.post('/devices', { pairingCode, name: 'Freezer' });

test('a code typed with spaces and in lower case pairs its cable', async (t) => {
  const world = await startWorld(t);
  const owner = await world.signUp();
  const { pairingCode } = await world.addCable();
  assert.match(pairingCode, /^[A-HJ-NP-Z2-9]{12}$/);

  bodyOf(await claim(owner, ` ${pairingCode.toLowerCase().replace(/.{4}/g, '$& ')}`), 201);
  await world.settle();
  const [device] = bodyOf(await owner.get('/devices')).devices;
  assert.deepEqual(
    [device.name, device.pairingCode, device.online, device.relayState, device.accuracyClass],
    ['Freezer', pairingCode, true, 'on', 'good'],
  );
});

test('an unknown code and a claimed one are refused alike, and your own is already added', async (t) => {
  const world = await startWorld(t);
  const { owner, cable } = await world.pairedCable({ simulated: false });
  const stranger = await world.signUp();
  const refusalOf = async (who, code) => bodyOf(await claim(who, code), 409).error;

  const claimed = await refusalOf(stranger, cable.pairingCode);
  assert.equal(claimed.message, 'Code not valid or already in use');
  assert.deepEqual(await refusalOf(stranger, 'ABC123DEF456'), claimed);
  assert.equal((await refusalOf(owner, cable.pairingCode)).message, 'Already added');
});

test('of several claims at once, one wins', async (t) => {
  const world = await startWorld(t);
  const { pairingCode } = await world.addCable({ simulated: false });
  const rivals = await Promise.all([1, 2, 3, 4].map(() => world.signUp()));
  const replies = await Promise.all(rivals.map((rival) => claim(rival, pairingCode)));
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [201, 409, 409, 409]);
});

test('an edit changes only what it names, and text stays text', async (t) => {
  const { owner, device } = await startWithPlug(t);
  const edit = async (changes) => {
    const { name, description } = bodyOf(await owner.patch(`/devices/${device.id}`, changes));
    return [name, description];
  };
  const odd = `<b>'); drop table devices;-- 🔌`;
  assert.deepEqual(await edit({ description: ' Cellar ' }), ['Kitchen heater', 'Cellar']);
  assert.deepEqual(await edit({ name: odd }), [odd, 'Cellar']);
  assert.deepEqual(await edit({}), [odd, 'Cellar']);
  assert.deepEqual(await edit({ description: '' }), [odd, null]);

  const { error } = bodyOf(await owner.patch(`/devices/${device.id}`, { name: ' ' }), 400);
  assert.equal(error.field, 'name');
});

test('the next owner sees nothing of a removed device', async (t) => {
  const { world, owner, cable, device, plug } = await startWithPlug(t);
  await plug.tell('tele', 'SENSOR', { ENERGY: HEATER, DS18B20: { Temperature: 21 } });
  bodyOf(await owner.post(`/devices/${device.id}/commands`, { type: 'relay_on' }), 202);
  await plug.tell('stat', 'RESULT', { POWER: 'ON' });
  bodyOf(await owner.delete(`/devices/${device.id}`), 204);
  bodyOf(await owner.get(`/devices/${device.id}`), 404);

  const heir = await world.signUp();
  const { id, latest, sensor, command } = await heir.pair(cable);
  assert.notEqual(id, device.id);
  assert.deepEqual([latest, sensor, command], [null, null, null]);
  const history = bodyOf(await heir.get(`/devices/${id}/history?period=24h&metric=power`));
  assert.deepEqual(history.points, []);
  assert.deepEqual(bodyOf(await heir.get(`/devices/${id}/commands`)).commands, []);
});

test("removing devices purges all their readings and none of a neighbour's", async (t) => {
  const world = await startWorld(t);
  const paired = [];
  for (const count of [5000, 3000, 4000]) {
    const { owner, device } = await world.pairedCable({ simulated: false });
    const readings = Array.from({ length: count }, (_, index) => ({
      at: new Date(world.clock.now() - (count - index) * 10_000).toISOString(),
      activePowerW: count,
    }));
    bodyOf(await world.control.post(`/devices/${device.id}/readings`, readings), 204);
    paired.push({ owner, device });
  }
  for (const { owner, device } of paired.slice(0, 2)) await owner.delete(`/devices/${device.id}`);
  await world.advance(0);

  const left = await storedReadings(world);
  assert.equal(left.length, 4000);
  assert.ok(left.every((row) => row.activePowerW === 4000));
});

test('a sensor is there once a room sensor reports, with only what it reported', async (t) => {
  const { owner, device, plug } = await startWithPlug(t);
  await plug.tell('tele', 'SENSOR', { ENERGY: HEATER, ESP32: { Temperature: 55 } });
  bodyOf(await owner.get(`/devices/${device.id}/sensor`), 404);

  await plug.tell('tele', 'SENSOR', { AM2301: { Temperature: 0, Humidity: null } });
  const sensor = bodyOf(await owner.get(`/devices/${device.id}/sensor`));
  assert.deepEqual([sensor.accepted, sensor.temperatureC, sensor.humidityPct], [true, 0, null]);
  assert.equal(sensor.reportedAt.temperatureC, sensor.updatedAt);
});
