import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { apiClient, bodyOf, ownerClient, PASSWORD } from '../../../testing/api.js';
import { eventually } from '../../../testing/eventually.js';
import { createFolder } from '../../../testing/storage.js';
import { startWorld } from '../../../testing/world.js';
import { databaseFile } from '../../store/sqlite.js';

// What the sample's phone and plug were given when it was made.
const REFRESH_TOKEN = 'bEilX46d8bfgml-n44yj5TnDO7HT-iVW1dr-hC4-Hw4';
const CABLE = {
  mqtt: {
    username: 'sccdfd2wwt48hx',
    password: '29L8ARLPWUF8ZQ863LUVXZFYKF',
    clientId: 'c_sccdfd2wwt48hx',
    topic: 'sccdfd2wwt48hx',
  },
};

async function openSample(t) {
  const folder = await createFolder();
  const { dataDir } = folder.settings;
  const dump = await readFile(new URL('release-1.0.0.sql', import.meta.url), 'utf8');
  new Database(databaseFile(dataDir)).exec(dump).close();
  const world = await startWorld(t, { dataDir, databaseUrl: null, now: '2026-01-06T12:05:00Z' });
  t.after(folder.remove);

  const owner = ownerClient(world.url, { accessToken: 'expired', refreshToken: REFRESH_TOKEN });
  const [device] = bodyOf(await owner.get('/devices')).devices;
  return { world, owner, device };
}

test('a store of release 1.0.0 opens with its account, session, device and history', async (t) => {
  const { world, owner, device } = await openSample(t);
  const signIn = { email: 'owner@example.com', password: PASSWORD };
  bodyOf(await apiClient(world.url).post('/auth/sign-in', signIn));

  const { name, description, firmware, latest, sensor, relayState, command, cutoff } = device;
  assert.deepEqual([name, description, firmware], ['Kitchen heater', 'Under the window', '14.2.0']);
  assert.deepEqual([latest.energyKWh, sensor.temperatureC, sensor.humidityPct], [7.4, 21.4, 48]);
  assert.deepEqual([relayState, command.status, cutoff.state], ['off', 'confirmed', 'running']);

  const graph = async (query) =>
    bodyOf(await owner.get(`/devices/${device.id}/${query}&period=7d`));
  const { buckets, unplacedKWh } = await graph('consumption?tz=UTC');
  assert.deepEqual([buckets.map((bucket) => bucket.energyKWh), unplacedKWh], [[0.1, 0.4], 1.9]);
  const { points } = await graph('history?metric=power');
  assert.deepEqual(
    points.map((point) => point.value),
    [600, 1200],
  );
});

test('its cable still logs in, counts on from its counter, and gets the restore that it is owed', async (t) => {
  const { world, owner, device } = await openSample(t);
  const plug = await world.playTasmota(CABLE);
  await plug.tellEnergy({ Total: 7.45, Power: 0 });
  const { totalKWh } = bodyOf(await owner.get(`/devices/${device.id}/consumption?period=7d`));
  assert.equal(totalKWh, 0.55);

  await plug.tellRelay('OFF');
  await world.advance(56 * 60);
  await plug.tellRelay('OFF');
  await eventually(async () =>
    assert.equal((await owner.device(device.id)).command.origin, 'restore'),
  );
});
