import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { refusalSchema, SERVER_TIME_HEADER } from '#contract';
import { bodyOf } from '../../../testing/api.js';
import { startWorld } from '../../../testing/world.js';
import { routes } from '../../routes/index.js';
import { outcome, signOut } from '../accounts/steps.js';
import { addScene, call, nameOf, sampleFor, startScene } from './samples.js';

const routesWithId = routes.filter(({ path }) => path.includes(':'));
const everyId = (id) => ({ devices: id, commands: id });

test('every route outside /auth refuses a missing token and an ended session', async (t) => {
  const { world, owner, ids } = await startScene(t);
  await signOut(world, owner);
  for (const route of routes.filter(({ path }) => !path.startsWith('/auth/'))) {
    for (const accessToken of [undefined, owner.accessToken]) {
      const reply = await call(route, { world, ids, accessToken });
      assert.equal(outcome(reply), '401 invalid_token', nameOf(route));
      assert.equal(reply.headers.get('www-authenticate'), 'Bearer');
    }
  }
});

test("another account's device or command is refused exactly as one that does not exist", async (t) => {
  const scene = await startScene(t);
  const { world, owner, hardware, ids } = scene;
  const stranger = (await world.pairedCable()).owner;
  const lasting = async () => {
    const { name, description, command, cutoff } = await owner.device(ids.devices);
    return { name, description, command, cutoff, relay: hardware.firmware.relay };
  };
  const before = await lasting();

  for (const route of routesWithId) {
    const input = await sampleFor(route, scene);
    const request = { world, accessToken: stranger.accessToken, input };
    const foreign = bodyOf(await call(route, { ...request, ids }), 404);
    const absent = bodyOf(await call(route, { ...request, ids: everyId(randomUUID()) }), 404);
    assert.deepEqual(foreign, absent, nameOf(route));
  }
  const listed = JSON.stringify(bodyOf(await stranger.get('/devices')));
  for (const id of Object.values(ids)) assert.ok(!listed.includes(id));
  await world.settle();
  assert.deepEqual(await lasting(), before);
});

test('every route answers good input with its status and exactly its reply schema', async (t) => {
  const world = await startWorld(t, { now: '2026-03-01T10:00:00Z' });
  // Each route that changes something gets an owner of its own.
  const shared = await addScene(world);
  const [reads, writes] = [true, false].map((isRead) =>
    routes.filter(({ method }) => (method === 'get') === isRead),
  );

  for (const route of [...reads, ...writes]) {
    const scene = reads.includes(route) ? shared : await addScene(world);
    const input = await sampleFor(route, scene);
    const reply = await call(route, { ...scene, accessToken: scene.owner.accessToken, input });
    const body = bodyOf(reply, route.status ?? 200);

    assert.deepEqual(body || {}, route.reply?.parse(body) ?? {}, nameOf(route));
    assert.match(reply.headers.get(SERVER_TIME_HEADER), /^2026-03-01T.*Z$/);
    assert.equal(reply.headers.get('cache-control'), 'no-store');
    assert.equal(reply.headers.get('etag'), null);
  }
});

test('an id that no device could have is not found', async (t) => {
  const scene = await startScene(t);
  const { world, owner } = scene;
  for (const route of routesWithId) {
    const input = await sampleFor(route, scene);
    for (const id of ['%00', '1', "'", '%F0%9F%94%8C', '__proto__', 'a'.repeat(5000)]) {
      const request = { world, ids: everyId(id), accessToken: owner.accessToken, input };
      assert.equal(outcome(await call(route, request)), '404 not_found', nameOf(route));
    }
  }
});

test('no odd value in any field makes a route fail', async (t) => {
  const scene = await startScene(t);
  const odd = [null, true, -1, 1e21, '', 'a\0b', '\ud800', 'x'.repeat(5000), [], { a: [1] }];
  for (const route of routes.filter(({ body, query }) => body || query)) {
    const good = await sampleFor(route, scene);
    for (const field of Object.keys(good)) {
      for (const value of odd) {
        const input = { ...good, [field]: value };
        const reply = await call(route, { ...scene, accessToken: scene.owner.accessToken, input });
        const what = `${nameOf(route)} with ${field} ${JSON.stringify(value).slice(0, 20)}`;
        assert.ok(reply.status < 500, what);
        if (reply.status < 400) continue;
        const { error } = refusalSchema.parse(reply.body);
        if (error.code === 'invalid_input') assert.equal(error.field, field, what);
      }
    }
  }
});
