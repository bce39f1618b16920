import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf } from '../../../testing/api.js';
import { healthOf } from '../../../testing/serve.js';
import { startWorld } from '../../../testing/world.js';

test('the stand-in starts its clock where it is told, and jumps it', async (t) => {
  const { control } = await startWorld(t, { now: '2026-03-29T00:00:00Z' });
  const { now } = bodyOf(await control.post('/clock', { advanceSeconds: 86_400 }));
  assert.match(now, /^2026-03-30T00:00/);
  assert.equal(
    bodyOf(await control.post('/clock', { advanceSeconds: -1 }), 400).error.field,
    'advanceSeconds',
  );
});

test('a simulated cable reports what it is set to, and stays online across a jump', async (t) => {
  const world = await startWorld(t);
  const owner = await world.signUp();
  const cable = bodyOf(await world.control.post('/cables'), 201);
  const { id } = await owner.pair(cable);
  const set = async (changes) =>
    bodyOf(await world.control.patch(`/cables/${cable.pairingCode}`, changes), 204);

  await set({ loadW: 750, sensor: { batteryPct: 10, temperatureC: 4 } });
  await world.advance(3600);
  const { online, latest, sensor } = await owner.device(id);
  assert.deepEqual([online, latest.activePowerW, sensor.batteryPct], [true, 750, 10]);

  await set({ behaviour: 'offline' });
  await world.advance(180);
  assert.equal((await owner.device(id)).online, false);
});

test('imported readings set the latest one but not last seen, and never go back', async (t) => {
  const world = await startWorld(t);
  const { owner, device } = await world.pairedCable({ simulated: false });
  const send = (at) =>
    world.control.post(`/devices/${device.id}/readings`, [{ at, activePowerW: 5 }]);
  bodyOf(await send('2026-01-02T00:00:00.000Z'), 204);
  bodyOf(await send('2026-01-01T00:00:00.000Z'), 409);

  const { latest, lastSeenAt } = await owner.device(device.id);
  assert.deepEqual(
    [latest.at, latest.voltageV, lastSeenAt],
    ['2026-01-02T00:00:00.000Z', null, null],
  );
});

test('while the network is off, calls to the API get no reply', async (t) => {
  const world = await startWorld(t);
  const owner = await world.signUp();
  await world.control.post('/network', { offline: true });
  await assert.rejects(owner.get('/devices'), /fetch failed/);
  await world.control.post('/network', { offline: false });
  assert.deepEqual(bodyOf(await owner.get('/devices')).devices, []);
});

test('a call that is waiting when the network goes off gets no reply either', async (t) => {
  const world = await startWorld(t);
  const { owner, device, hardware } = await world.pairedCable();
  await hardware.set({ behaviour: 'never_confirm' });
  const posted = await owner.post(`/devices/${device.id}/commands`, { type: 'relay_off' });
  await world.settle();

  const waiting = owner.get(`/commands/${bodyOf(posted, 202).id}?after=sent&wait=25`);
  const dropped = assert.rejects(waiting, /fetch failed/);
  await owner.get('/devices');
  await world.control.post('/network', { offline: true });
  await dropped;
});

test('a load that would overflow the simulated counter is refused', async (t) => {
  const world = await startWorld(t);
  const { pairingCode } = await world.addCable();
  const reply = await world.control.patch(`/cables/${pairingCode}`, { loadW: 1e308 });
  assert.equal(bodyOf(reply, 400).error.field, 'loadW');
});

test("across jumps made at once, a cable's own timer runs before the backend restores", async (t) => {
  const world = await startWorld(t);
  const { owner, device } = await world.pairedCable();
  await owner.post(`/devices/${device.id}/commands`, { type: 'timed_cutoff', durationMin: 60 });
  await Promise.all([world.advance(1800), world.advance(1900)]);
  const { relayState, command } = await owner.device(device.id);
  assert.deepEqual([relayState, command.origin], ['on', 'user']);
});

test('many quick calls do not make a simulated cable look like a flood', async (t) => {
  const world = await startWorld(t, { messageBurst: 20, messagesPerSecond: 1 });
  await world.pairedCable();
  for (let call = 0; call < 10; call += 1) await world.advance(0);
  assert.equal((await healthOf(world)).counters.floods, 0);
});
