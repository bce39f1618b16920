import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CABLE_KINDS } from '#contract';
import { startApp } from './support/app.js';
import { doCoreJob } from './support/coreJob.js';

for (const kind of CABLE_KINDS) {
  test(`a new user signs up, adds a ${kind} cable, watches it and switches it off`, async (t) => {
    const { world, page } = await startApp(t);
    const { pairingCode } = await world.addCable({ kind });
    await doCoreJob(page, world.url, pairingCode);
    assert.equal(world.simulated.get(pairingCode).firmware.relay, 'off');
  });
}
