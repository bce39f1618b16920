import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf, PASSWORD } from '../../../testing/api.js';
import { forEachKind, remoteFor, startScene } from './scene.js';

const PARTINGS = {
  'the device is removed': ({ owner, deviceId }) => owner.delete(`/devices/${deviceId}`),
  'the account is deleted': ({ owner }) => owner.post('/account/delete', { password: PASSWORD }),
};

forEachKind('an owed restore', (kind) => {
  for (const [parting, part] of Object.entries(PARTINGS)) {
    test(`is carried out after ${parting}, with nothing personal kept`, async (t) => {
      const scene = await startScene(t, { kind });
      const { world, plug } = scene;
      const command = await scene.cutOff(30);
      await scene.leave();
      await scene.reboot({ powerCut: true });
      bodyOf(await part(scene), 204);
      await world.restart();
      await world.advance(1800);
      assert.equal(plug.relay, 'off');

      await scene.comeBack();
      assert.equal(plug.relay, 'on');
      const { db } = world.backend.store;
      assert.deepEqual(await db.selectFrom('commands').selectAll().execute(), []);
      const kept = JSON.stringify(await db.selectFrom('relays').selectAll().execute());
      for (const id of [scene.owner.user.id, scene.deviceId, command.id]) {
        assert.ok(!kept.includes(id));
      }
    });
  }

  test('ends with a new pairing, and the next owner sees nothing of it', async (t) => {
    const { world, owner, cable, deviceId, cutOff, plug } = await startScene(t, { kind });
    await cutOff(30);
    await owner.delete(`/devices/${deviceId}`);
    const next = await world.signUp();
    const paired = await next.pair(cable);
    assert.deepEqual([paired.cutoff, paired.command, paired.relayChangedAt], [null, null, null]);

    const remote = remoteFor(next, paired.id);
    await remote.shows('off');
    await world.advance(1900);
    assert.deepEqual([plug.relay, await remote.commands()], ['off', []]);
    await remote.run('relay_on');
  });
});
