import assert from 'node:assert/strict';
import { test } from 'node:test';
import { API_PREFIX, SERVER_TIME_HEADER } from '#contract';
import { bodyOf } from '../../../testing/api.js';
import { eventually } from '../../../testing/eventually.js';
import { startWorld } from '../../../testing/world.js';
import { routes } from '../../routes/index.js';

/** Starts a request that waits on a command which the cable never confirms. */
async function startWaiting(t) {
  const world = await startWorld(t);
  const { owner, device, hardware } = await world.pairedCable();
  await hardware.set({ behaviour: 'never_confirm' });
  const { id } = bodyOf(
    await owner.post(`/devices/${device.id}/commands`, { type: 'relay_off' }),
    202,
  );
  bodyOf(await owner.get(`/commands/${id}?after=pending&wait=25`));

  const { mock } = t.mock.method(
    routes.find(({ path }) => path === '/commands/:id'),
    'handle',
  );
  const phone = new AbortController();
  const reply = fetch(`${world.url}${API_PREFIX}/commands/${id}?after=sent&wait=25`, {
    headers: { authorization: `Bearer ${owner.accessToken}` },
    signal: phone.signal,
  });
  const { signal } = await eventually(() => mock.calls[0].arguments[0]);
  return { world, phone, reply, signal };
}

test('a waiting request is let go when its phone goes away', async (t) => {
  const { phone, reply, signal } = await startWaiting(t);
  assert.equal(signal.aborted, false);
  phone.abort();
  await assert.rejects(reply);
  await eventually(() => assert.equal(signal.aborted, true));
});

test('a stop answers a waiting request rather than cut it off', async (t) => {
  const { world, reply } = await startWaiting(t);
  await world.backend.stop();
  assert.equal((await (await reply).json()).status, 'sent');
});

test('a reply that waited carries the time at which it left', async (t) => {
  const { world, reply } = await startWaiting(t);
  world.clock.jump(3_600_000);
  const jumpedTo = world.clock.now() - 1000;
  assert.ok(Date.parse((await reply).headers.get(SERVER_TIME_HEADER)) > jumpedTo);
});
