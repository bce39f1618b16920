import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf } from '../../../testing/api.js';
import { startWithPlug } from '../../../testing/handPlayed.js';

test('a cable that stops reading gets its command timed out and its connection reset', async (t) => {
  const { world, owner, device, plug } = await startWithPlug(t);
  await plug.tellRelay('ON');
  plug.stream.unpipe().pause();
  const { id } = bodyOf(
    await owner.post(`/devices/${device.id}/commands`, { type: 'relay_off' }),
    202,
  );
  const statusAfter = async (status) =>
    bodyOf(await owner.get(`/commands/${id}?after=${status}&wait=20`)).status;
  assert.equal(await statusAfter('pending'), 'sent');

  await world.advance(31);
  assert.equal(await statusAfter('sent'), 'timed_out');
  plug.stream.resume();
  await plug.closed;

  const healthy = await world.pairedCable();
  assert.equal((await healthy.owner.device(healthy.device.id)).relayState, 'on');
});
