import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '#contract';
import { forEachKind, startScene } from './scene.js';

function assertTimerEnds(plug, { restoreAt }) {
  assert.equal(plug.timer?.to, 'on');
  assert.ok(plug.timer.dueAt >= Date.parse(restoreAt) - 1000);
  assert.ok(plug.timer.dueAt < Date.parse(restoreAt) + MINUTE_MS / 2);
}

forEachKind('timed cut-off', (kind) => {
  test("power goes off, and comes back by the cable's own timer", async (t) => {
    const { world, cutOff, shows, restores, plug } = await startScene(t, { kind });
    const command = await cutOff(5);
    assert.equal(Date.parse(command.restoreAt) - Date.parse(command.createdAt), 5 * MINUTE_MS);
    assertTimerEnds(plug, command);
    await world.advance(240);
    const { cutoff } = await shows('off', 'running');
    assert.deepEqual([cutoff.restoreAt, cutoff.durationMin], [command.restoreAt, 5]);

    await world.advance(60);
    await shows('on');
    assert.deepEqual(await restores(), []);
  });

  test('a relay that is off already comes on at the end of 24 hours', async (t) => {
    const { world, run, cutOff, shows } = await startScene(t, { kind });
    await run('relay_off');
    await cutOff(1440);
    await world.advance(1439 * 60);
    await shows('off', 'running');
    await world.advance(60);
    await shows('on');
  });

  test('a cable that feeds its own router comes back by itself', async (t) => {
    const scene = await startScene(t, { kind, habits: { feedsRouter: true } });
    const command = await scene.start('timed_cutoff', 5);
    await scene.world.advance(30);
    assert.equal((await scene.read(command)).status, 'timed_out');
    assert.equal((await scene.device()).cutoff.state, 'running');
    assert.equal(scene.plug.relay, 'off');

    await scene.world.advance(270);
    await scene.shows('on');
    assert.equal(scene.plug.relay, 'on');
  });

  test('a cut-off that never arrived ends once the cable reports on', async (t) => {
    const { loseCommand, shows, plug } = await startScene(t, { kind });
    await loseCommand('timed_cutoff', { minutes: 5 });
    await shows('on');
    assert.equal(plug.timer, null);
  });

  test('a cut-off that never arrived at a relay that is off is still owed', async (t) => {
    const { world, run, loseCommand, shows } = await startScene(t, { kind });
    await run('relay_off');
    await world.advance(5);
    await loseCommand('timed_cutoff', { minutes: 5 });
    await shows('off', 'running');
    await world.advance(270);
    await shows('on');
  });

  test('a refused cut-off owes nothing, and leaves no timer behind', async (t) => {
    const scene = await startScene(t, { kind, habits: { locked: true } });
    await scene.run('timed_cutoff', { minutes: 5, ends: 'refused_by_device' });
    await scene.shows('on');
    await scene.hardware.set({ locked: false });
    await scene.world.advance(31);
    await scene.press();
    await scene.world.advance(600);
    await scene.shows('off');
  });

  test('after a reboot the timer is set again for the time left', async (t) => {
    const { world, cutOff, reboot, shows, restores, plug } = await startScene(t, { kind });
    const command = await cutOff(30);
    await world.advance(600);
    await reboot({ powerCut: true });
    await shows('off', 'running');
    assertTimerEnds(plug, command);

    await world.advance(1201);
    await shows('on');
    assert.deepEqual(await restores(), []);
  });

  test('a cable that rebooted and is away is "restore pending" until it is back', async (t) => {
    const scene = await startScene(t, { kind });
    await scene.cutOff(30);
    await scene.world.advance(600);
    await scene.leave();
    await scene.reboot({ powerCut: true });
    await scene.world.advance(1200);
    await scene.shows('off', 'restore_pending');

    await scene.world.restart();
    await scene.world.advance(7200);
    await scene.comeBack();
    const { command } = await scene.shows('on');
    assert.deepEqual(
      [command.origin, command.type, command.status],
      ['restore', 'relay_on', 'confirmed'],
    );
  });

  test('a cable that never rebooted, and was switched off since, is left off', async (t) => {
    const scene = await startScene(t, { kind });
    await scene.cutOff(5);
    await scene.leave();
    await scene.world.advance(400);
    await scene.shows('off', 'restore_pending');
    await scene.press();
    await scene.comeBack();
    await scene.shows('off');
    await scene.world.advance(60);
    assert.deepEqual([scene.plug.relay, await scene.restores()], ['off', []]);
  });

  test('a restore is tried three times on each connection', async (t) => {
    const { world, hardware, cutOff, leave, reboot, shows, restores } = await startScene(t, {
      kind,
    });
    await cutOff(5);
    await leave();
    await reboot();
    await world.advance(300);
    await hardware.set({ behaviour: 'refuse' });
    for (let minute = 0; minute < 5; minute += 1) await world.advance(60);
    await shows('off', 'restore_pending');
    const errorCodes = (await restores()).map(({ errorCode }) => errorCode);
    assert.deepEqual(errorCodes, Array(3).fill('refused_by_device'));

    await leave();
    await hardware.set({ behaviour: 'normal' });
    await shows('on');
    assert.equal((await restores()).length, 4);
  });
});

test('firmware with no timer fails a cut-off, switches nothing, and still switches', async (t) => {
  const { world, run, shows, plug } = await startScene(t, { habits: { oldFirmware: true } });
  await run('timed_cutoff', { minutes: 5, ends: 'firmware_too_old' });
  await shows('on');
  assert.equal(plug.relay, 'on');
  await run('relay_off');
  await world.advance(600);
  await shows('off');
});

test('a Shelly whose timer outlives a reboot is left to it', async (t) => {
  const scene = await startScene(t, { kind: 'shelly', habits: { timerSurvivesReboot: true } });
  await scene.cutOff(30);
  const { timer } = scene.plug;
  await scene.world.advance(600);
  await scene.reboot();
  assert.deepEqual(scene.plug.timer, timer);
});
